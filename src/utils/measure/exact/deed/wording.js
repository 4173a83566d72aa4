// Brings a deed's wording down to digits and marks.
import { tidy } from "../../../geo/position/tidy.js";

const SMALL =
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const PARTS = { half: 2, third: 3, quarter: 4, fourth: 4, tenth: 10, hundredth: 100 };

const WORD = `(?:${[...SMALL, ...TENS, "hundred", "thousand"].join("|")})\\b`;
const IN_WORDS = new RegExp(`\\b${WORD}(?:[ -]${WORD})*`, "g");
const PART = new RegExp(String.raw`\b(\d+|a)[ -](${Object.keys(PARTS).join("|")})s?\b`, "g");

function numberOf(words) {
  let [thousands, rest] = [0, 0];
  for (const word of words.split(/[ -]/)) {
    if (word === "thousand") [thousands, rest] = [(rest || 1) * 1000, 0];
    else if (word === "hundred") rest = (rest || 1) * 100;
    else rest += SMALL.includes(word) ? SMALL.indexOf(word) : 20 + 10 * TENS.indexOf(word);
  }
  return thousands + rest;
}

const withDigits = (text) =>
  text
    .replace(/\bone[ -](?=hundredths)/g, "")
    .replace(
      /\b(hundred|thousand) and (?=[a-z]+(?:[ -][a-z]+)?)(?!(?:[a-z]+[ -]){1,2}(?:half|third|quarter|fourth|tenth|hundredth))/g,
      "$1 ",
    )
    .replace(IN_WORDS, numberOf)
    .replace(PART, (_all, count, part) => `${count === "a" ? 1 : count}/${PARTS[part]}`)
    .replace(
      /(?<!\d |and )\b(\d)\/(\d) (?:of )?(?:a )?(?=mile|chain|rod\b)/g,
      (_all, over, under) => `${over / under} `,
    )
    .replace(/\b(\d+)(?: and |[ -])(\d+)\/(\d+)(?:ths?)?/g, (all, whole, over, under) =>
      Number(over) < Number(under) ? Number((Number(whole) + over / under).toFixed(6)) : all,
    );

/** Words in brackets repeat a number, or quote what an earlier deed said. */
export const plainWording = (text) =>
  withDigits(
    tidy(text.replace(/[¼-¾⅐-⅞]/g, " $&"))
      .replaceAll("⁄", "/")
      .replace(/ ?\([^()]*\)/g, " "),
  )
    .replace(/ +/g, " ")
    .replace(/(\d) ?(?:\*|(?:degrees?|degs?|grados?|graus?)\b\.?|d(?= ?\d| ?[ew]\b))/g, "$1°")
    .replace(/(\d) ?(?:minutes?|minutos?|mins?)\b\.?/g, "$1'")
    .replace(/(\d) ?(?:seconds?|segundos?|secs?)\b\.?/g, '$1"')
    .replace(/(° ?\d+)m ?([\d.]+)s/g, "$1'$2\"")
    .replace(/° (\d\d?\.\d+|[6-9]\d)'$/, "° $1 ft")
    .replace(/(° ?\d+)m(?= ?[ew]\b)/g, "$1'")
    .replace(/([°'])(?:,? and|,) (?=[\d.]+ ?"|\d\d? ?'(?:,? (?:and )?[\d.]+ ?")?,? ?(?:e|w|east|west)\b)/g, "$1");
