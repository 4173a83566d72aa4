// What people type around a place's name, in the app's languages: "live webcams in Zermatt", "東京 ライブカメラ".
const CAMERAS = String.raw`(live|web)?[ -]?(cams?|c[aáâ]m[aeé]ra'?s?|kamer(a|as|y|ki|ası|aları))( web| internetow[ae])?|telecamer[ae]|
(веб[ -]?)?камер[аыи]|वेबकैम|कैमरा`;
const LIVE = `live( ?stream)?|online|now|today|weather|wetter|météo|meteo|en vivo|en directo?|ao vivo|dal vivo|in diretta|
na żywo|canlı|trực tiếp|онлайн|погода|लाइव`;
const UNSPACED = "の?(ライブ|ウェブ)(カメラ|映像)|웹캠|실시간";
const LINKS = "the|in|near|at|of|on|de|del|di|du|a|à|au|en|em|am|im|an der|bei|von|van|te|sul|w|na|в|у|на";

const FILLER = new RegExp(
  String.raw`(?<![\p{L}\p{M}])(${CAMERAS}|${LIVE})(?![\p{L}\p{M}])|${UNSPACED}`.replaceAll("\n", ""),
  "giu",
);
const LINK = new RegExp(String.raw`^\s*(${LINKS})\s`, "iu");
const MAX_WORDS = 4;

/** `text`, and then what is left as each such word goes, the last first, since "Cam Ranh" and "Live Oak" are towns. */
export function barerForms(text) {
  const forms = [text];
  for (const { index, 0: word } of [...text.matchAll(FILLER)].reverse().slice(0, MAX_WORDS))
    forms.push(forms.at(-1).slice(0, index) + forms.at(-1).slice(index + word.length));
  // The word that links them to the name is at the start only now.
  const unlinked = forms.at(-1).replace(LINK, "");
  return unlinked === forms.at(-1) ? forms : [...forms, unlinked];
}
