// What each language writes for north, south, east and west, then for latitude and longitude. The same letter can be
// opposites: O is west in Spanish and east in German, and N is south in Vietnamese.
const MEANINGS = ["N", "S", "E", "W", "Y", "X"];
const WORDS = {
  en: ["n|north", "s|south", "e|east", "w|west", "lat|latitude", "lng|lon|long|longitude"],
  es: ["n|norte", "s|sur", "e|este", "o|w|oeste", "lat|latitud", "lon|long|longitud"],
  fr: ["n|nord", "s|sud", "e|est", "o|w|ouest", "lat|latitude", "lon|long|longitude"],
  de: [
    "n|nord|nördl.*",
    "s|süd|südl.*",
    "o|e|ö|ost|östl.*",
    "w|west|westl.*",
    "br|breite|breitengrad",
    "l|länge|längengrad",
  ],
  it: ["n|nord", "s|sud", "e|est", "o|w|ovest", "lat|latitudine", "lon|long|longitudine"],
  "pt-BR": ["n|norte", "s|sul", "l|e|leste|este", "o|w|oeste", "lat|latitude", "lon|long|longitude"],
  ru: ["с|сш|сев.*", "ю|юш|юг|южн.*", "в|вд|вост.*", "з|зд|зап.*", "ш|шир.*", "д|долг.*"],
  uk: ["пн|північ.*", "пд|півд.*", "сх|схід.*", "зх|зах.*", "ш|шир.*", "д|довг.*"],
  pl: ["n|pn|płn|północ.*", "s|pd|płd|połud.*", "e|wsch.*", "w|zach.*", "szer.*", "dł.*"],
  nl: ["n|nb|noord.*", "z|s|zb|zuid.*", "o|e|ol|oost.*", "w|wl|west.*", "breedte.*", "lengte.*"],
  tr: ["k|kuzey", "g|güney", "d|doğu", "b|bat[ıi]", "enlem.?", "boylam.?"],
  ja: ["北[緯纬]?", "南[緯纬]?", "[東东][経经經]?", "西[経经經]?", "緯度", "経度"],
  ko: ["북위?", "남위?", "동경?", "서경?", "위도", "경도"],
  hi: ["उ|उत्तरी?", "द|दक्षिणी?", "पू|पूर्वी?", "प|पश्चिमी?", "अक्षांश", "देशांतर|देशान्तर"],
  vi: ["b|bắc", "n|nam", "đ|đông", "t|tây", "vĩ", "kinh"],
};

const lexiconOf = (words) => words.map((pattern, index) => [new RegExp(`^(?:${pattern})$`), MEANINGS[index]]);
const LEXICONS = Object.entries(WORDS).map(([language, words]) => ({ language, lexicon: lexiconOf(words) }));

// A word, with the full stop of an abbreviation and the colon of a label.
const WORD = /([^\d\s.,;:=/|°'"+-]+)(?:\.(?!\d)|॰)?"?(?: ?[:=])?/g;
const FILLER = /^(?:de|di|độ|geogr.*)$/;
const UNITS = [
  [/(\d) ?d ?([\d.,]+) ?m(?: ?([\d.,]*\d) ?s)?/g, (_all, d, m, s) => `${d}°${m}'${s ? `${s}"` : ""}`],
  [
    /(\d) ?(?:度|도|độ|डिग्री|deg(?:rees?|rés?)?|gra(?:d(?:os?|en|[io])?|us?)|град[а-я]*|derece|stop(?:ni[ea]?|ień))\.?/g,
    "$1°",
  ],
  [/(\d) ?(?:分|분|phút|मिनट|min(?:ut(?:[eo]s?|en|[iyęa])?)?|мин[а-я]*|хв[а-я]*|dakika)\.?/g, "$1'"],
  [/(\d) ?(?:秒|초|giây|सेकंड|se[ckg](?:[ou]nd(?:[eo]?s|en?|[ioyęa])?)?|сек[а-я]*|saniye)\.?/g, '$1"'],
];

function reword(text, lexicon) {
  let isKnown = true;
  const reworded = text.replace(WORD, (_all, word) => {
    const meaning = FILLER.test(word) ? "" : lexicon.find(([pattern]) => pattern.test(word))?.[1];
    isKnown &&= meaning !== undefined;
    return meaning;
  });
  return isKnown ? reworded : null;
}

/**
 * Tidy `text` as each language that knows all its words would read it: { language, text }, with N, S, E and W for the
 * hemispheres, Y for latitude and X for longitude. English may be mixed in where no language manages alone.
 */
export function rewordings(text) {
  const marked = UNITS.reduce((own, [pattern, mark]) => own.replace(pattern, mark), text);
  const readWith = (extra) =>
    LEXICONS.map(({ language, lexicon }) => ({ language, text: reword(marked, [...lexicon, ...extra]) })).filter(
      (own) => own.text !== null,
    );
  const pure = readWith([]);
  return pure.length > 0 ? pure : readWith(LEXICONS[0].lexicon);
}
