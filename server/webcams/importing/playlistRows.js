import playlistParser from "iptv-playlist-parser";
import { UserError } from "../../UserError.js";
import { rowOf } from "./fields.js";

// Kodi's markup, and iptv-org's notes on quality and hours.
const TITLE_MARKUP = /\[\/?(COLOR[^\]]*|B|I)\]|\(\d{3,4}[pi]\)|\[(Not 24\/7|Geo-blocked)\]/gi;

/** M3U has no standard place for a position, so it is read from attributes: `lat="46.02" lng="7.75"`. */
export function playlistRows(text) {
  if (/^#EXT-X-(TARGETDURATION|STREAM-INF)/m.test(text)) {
    throw new UserError("This is one camera's HLS stream, not a list. Put its address in a CSV with its position.");
  }
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  return playlistParser.parse(["#EXTM3U", ...lines].join("\n")).items.map((item) => {
    const attributes = [...item.raw.matchAll(/\s([\w-]+)="([^"]*)"/g)].map(([, name, value]) => [name, value]);
    return {
      ...rowOf({ ...Object.fromEntries(attributes), "group-title": item.group.title }),
      title: item.name.replace(TITLE_MARKUP, ""),
      // Kodi writes request headers after a bar.
      url: item.url?.split("|")[0],
    };
  });
}
