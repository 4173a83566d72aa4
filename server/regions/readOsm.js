// Reads the blocks of an .osm.pbf file. The parser's own stream throws where no caller can catch it, and takes no
// uncompressed blocks, so only its block decoder is used.
import fs from "node:fs/promises";
import path from "node:path";
import { inflateSync } from "node:zlib";
import { parse } from "osm-pbf-parser-node";
import { PbfReader } from "pbf";
import { UserError } from "../UserError.js";

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];

const fieldsOf = (bytes, readField) => new PbfReader(bytes).readFields(readField, {});

function headerField(tag, header, pbf) {
  if (tag === 1) header.type = pbf.readString();
  if (tag === 3) header.size = pbf.readVarint();
}

function blobField(tag, blob, pbf) {
  if (tag === 1) blob.content = pbf.readBytes();
  if (tag === 3) blob.content = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
  if (tag > 3) throw new UserError("uses a compression other than zlib. Save it again with zlib.");
}

function requireKnownFeature(tag, _result, pbf) {
  const feature = (tag === 4 || tag === 5) && pbf.readString();
  // Other optional features are harmless, but this one moves the nodes' positions to where the parser does not look.
  const isUnreadable = tag === 4 ? !KNOWN_FEATURES.includes(feature) : feature === "LocationsOnWays";
  if (isUnreadable) throw new UserError(`uses the feature "${feature.slice(0, 40)}". Add a plain extract instead.`);
}

/** Yields `{ elements, share }` for each block, where `share` is how much of the file has been read. */
export async function* readOsm(file) {
  const handle = await fs.open(file);
  const { size } = await handle.stat();
  let position = 0;
  let hasHeader = false;

  async function take(length, maxLength) {
    if (!(length > 0 && length <= maxLength)) throw new RangeError("Impossible length");
    const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, position);
    if (bytesRead < length) throw new UserError("ends too soon, as an unfinished download does. Download it again.");
    position += length;
    return buffer;
  }

  try {
    if (size === 0) throw new UserError("is empty.");
    while (position < size) {
      const header = fieldsOf(await take((await take(4, 4)).readUInt32BE(), MAX_HEADER_BYTES), headerField);
      if (!hasHeader && header.type !== "OSMHeader") throw new RangeError("No header");
      hasHeader = true;
      const { content } = fieldsOf(await take(header.size, MAX_BLOCK_BYTES), blobField);
      if (header.type === "OSMHeader") fieldsOf(content, requireKnownFeature);
      else if (header.type === "OSMData") yield { elements: parse(content, true), share: position / size };
      else throw new RangeError("Unknown block");
    }
  } catch (error) {
    if (error.syscall) throw error;
    const fault = hasHeader
      ? `is damaged before byte ${position}. Download it again.`
      : "is not an OpenStreetMap PBF file.";
    throw new UserError(`${path.basename(file)} ${error instanceof UserError ? error.message : fault}`);
  } finally {
    await handle.close();
  }
}
