import { TextDecoder } from "@exodus/bytes/encoding.js";
import { FileRefusal } from "../../refusal.js";

// The upper halves of the DOS code pages that dBASE files are often in, and that no TextDecoder has.
const DOS_PAGES = {
  437: "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\xa0",
  850: "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\xad±‗¾¶§÷¸°¨·¹³²■\xa0",
  852: "ÇüéâäůćçłëŐőîŹÄĆÉĹĺôöĽľŚśÖÜŤťŁ×čáíóúĄąŽžĘę¬źČş«»░▒▓│┤ÁÂĚŞ╣║╗╝Żż┐└┴┬├─┼Ăă╚╔╩╦╠═╬¤đĐĎËďŇÍÎě┘┌█▄ŢŮ▀ÓßÔŃńňŠšŔÚŕŰýÝţ´\xad˝˛ˇ˘§÷¸°¨˙űŘř■\xa0",
};

const LABELS = {
  866: "ibm866",
  932: "shift_jis",
  936: "gbk",
  949: "euc-kr",
  950: "big5",
  20866: "koi8-r",
  65001: "utf-8",
};

// The language bytes of a .dbf that stand for each code page.
const LANGUAGES = {
  437: [1, 9, 11, 13, 15, 17, 21, 24, 25, 27],
  850: [2, 10, 14, 16, 18, 20, 22, 26, 29, 37, 55],
  852: [31, 34, 35, 64, 100, 135],
  866: [38, 101],
  874: [80, 124],
  932: [19, 123],
  936: [77, 122],
  949: [78, 121],
  950: [79, 120],
  1250: [200],
  1251: [201],
  1252: [3, 87, 88, 89],
  1253: [203],
  1254: [202],
  1255: [125],
  1256: [126],
  1257: [204],
};

/** The encoding that a .cpg names, or else the language byte. Undefined where neither names one. */
export function declaredEncoding(cpg, language) {
  const named = cpg?.replace(/^\W+|\W+$/g, "");
  if (named && !/^(system|ansi|oem)$/i.test(named)) return named;
  return Object.keys(LANGUAGES).find((page) => LANGUAGES[page].includes(language));
}

/** A function from bytes to text, for names such as "UTF-8", "ANSI 1250", "CP949" and "88598". */
export function decoderOf(encoding) {
  const page = /^(?:ansi|oem|cp|ms|ibm|windows)?[ _-]*(\d+)$/i.exec(encoding)?.[1];
  const isoPart = /^(?:iso)?[ _-]*(?:8859[ _-]*|2859)(\d+)$/i.exec(encoding)?.[1];
  if (DOS_PAGES[page]) {
    return (bytes) => Array.from(bytes, (byte) => DOS_PAGES[page][byte - 128] ?? String.fromCharCode(byte)).join("");
  }
  try {
    const label = isoPart ? `iso-8859-${isoPart}` : page ? (LABELS[page] ?? `windows-${page}`) : encoding;
    const decoder = new TextDecoder(label.replace(/^utf[ _]8$/i, "utf-8"));
    // A writer cuts text at a field's width, even within a letter.
    return (bytes) => decoder.decode(bytes).replace(/\ufffd$/, "");
  } catch {
    throw new FileRefusal("encoding");
  }
}
