import { foldText } from "../../src/utils/text/foldText.js";
import { OPEN_PHOTOS } from "../panoramas/openPhotos.js";
import { FAMOUS_SPOTS } from "./famousSpots.js";
import { keyOf } from "./gazetteer/kindWords.js";
import { NAMES_ABROAD } from "./landmarkNames.js";
import { SUMMITS } from "./summits.js";
import { plainWords } from "./words.js";

// As well known as a town of so many people.
const WEIGHT = 500_000;
const MIN_START_LENGTH = 4;

// Name, position and other names. Model-compiled from general knowledge; positions are good to about 100 m.
const PLACES = {
  AE: [
    ["Burj Khalifa", 25.1972, 55.2744],
    ["Sheikh Zayed Grand Mosque", 24.4128, 54.475],
  ],
  AR: [["Obelisco de Buenos Aires", -34.6037, -58.3816]],
  AT: [
    ["Schönbrunn Palace", 48.1848, 16.3122, "Schloss Schönbrunn,Schönbrunn"],
    ["St. Stephen's Cathedral", 48.2085, 16.3731, "Stephansdom"],
  ],
  AU: [
    ["Sydney Opera House", -33.8568, 151.2153],
    ["Uluru", -25.3444, 131.0369, "Ayers Rock"],
  ],
  BE: [
    ["Atomium", 50.8949, 4.3415],
    ["Grand-Place", 50.8467, 4.3525],
  ],
  BR: [
    ["Christ the Redeemer", -22.9519, -43.2105, "Cristo Redentor"],
    ["Cathedral of Brasília", -15.7984, -47.8756],
  ],
  CA: [
    ["CN Tower", 43.6426, -79.3871],
    ["Château Frontenac", 46.8119, -71.205],
  ],
  CH: [
    ["Chapel Bridge", 47.0516, 8.3075, "Kapellbrücke"],
    ["Chillon Castle", 46.4142, 6.9275, "Château de Chillon"],
  ],
  CL: [["Ahu Tongariki", -27.1258, -109.2769]],
  CN: [
    ["Forbidden City", 39.9163, 116.3908, "故宫,紫禁城"],
    ["Great Wall at Badaling", 40.3543, 116.0068, "Great Wall,Great Wall of China,长城"],
  ],
  CZ: [["Charles Bridge", 50.0865, 14.4114, "Karlův most,Karlsbrücke"]],
  DE: [
    ["Brandenburg Gate", 52.5163, 13.3777, "Brandenburger Tor"],
    ["Cologne Cathedral", 50.9413, 6.9583, "Kölner Dom"],
    ["Neuschwanstein Castle", 47.5576, 10.7498, "Schloss Neuschwanstein,Neuschwanstein"],
  ],
  DK: [["The Little Mermaid", 55.6929, 12.5993, "Den lille Havfrue"]],
  EG: [
    ["Great Pyramid of Giza", 29.9792, 31.1342, "Pyramids of Giza,Great Pyramid"],
    ["Abu Simbel", 22.3372, 31.6258],
  ],
  ES: [
    ["Sagrada Família", 41.4036, 2.1744],
    ["Alhambra", 37.1769, -3.5899],
  ],
  FR: [
    [
      "Eiffel Tower",
      48.8583,
      2.2945,
      "Tour Eiffel,Torre Eiffel,Eiffelturm,Eiffeltoren,Wieża Eiffla,Eyfel Kulesi,Эйфелева башня,Ейфелева вежа,エッフェル塔,에펠탑,एफिल टॉवर,Tháp Eiffel",
    ],
    ["Louvre Pyramid", 48.861, 2.3358, "Louvre,Louvre Museum,Musée du Louvre"],
    ["Mont-Saint-Michel", 48.636, -1.5114],
  ],
  GB: [
    ["Big Ben", 51.5007, -0.1246],
    ["Stonehenge", 51.1789, -1.8262],
    ["Edinburgh Castle", 55.9486, -3.1999],
  ],
  GR: [["Parthenon", 37.9715, 23.7267, "Acropolis"]],
  HU: [["Hungarian Parliament Building", 47.5071, 19.0457]],
  ID: [["Borobudur", -7.6079, 110.2038]],
  IN: [
    ["Taj Mahal", 27.1751, 78.0421, "ताज महल"],
    ["Gateway of India", 18.922, 72.8347],
  ],
  IS: [["Hallgrímskirkja", 64.1417, -21.9267]],
  IT: [
    ["Colosseum", 41.8902, 12.4922, "Colosseo,Coliseo,Coliseu,Colisée,Kolosseum,Колизей"],
    ["Leaning Tower of Pisa", 43.723, 10.3966, "Tower of Pisa,Torre di Pisa"],
    ["St Mark's Square", 45.4341, 12.3388, "Piazza San Marco"],
  ],
  JO: [["The Treasury at Petra", 30.3222, 35.4516, "Petra"]],
  JP: [
    ["Tokyo Tower", 35.6586, 139.7454, "東京タワー"],
    ["Kinkaku-ji", 35.0394, 135.7292, "金閣寺"],
    ["Himeji Castle", 34.8394, 134.6939, "姫路城"],
  ],
  KH: [["Angkor Wat", 13.4125, 103.867]],
  KR: [["Gyeongbokgung", 37.5796, 126.977, "경복궁"]],
  MA: [["Hassan II Mosque", 33.6085, -7.6327]],
  MX: [
    ["Chichén Itzá", 20.683, -88.5686],
    ["Pyramid of the Sun", 19.6925, -98.8438],
  ],
  MY: [["Petronas Towers", 3.1579, 101.7116]],
  NL: [["Rijksmuseum", 52.36, 4.8852]],
  NZ: [["Sky Tower", -36.8485, 174.7622]],
  PE: [["Machu Picchu", -13.1631, -72.545]],
  PL: [["Wawel Castle", 50.054, 19.9354, "Wawel"]],
  PT: [["Belém Tower", 38.6916, -9.216, "Torre de Belém"]],
  RU: [["Saint Basil's Cathedral", 55.7525, 37.6231, "Собор Василия Блаженного"]],
  SG: [["Merlion", 1.2868, 103.8545]],
  TH: [["Wat Arun", 13.7437, 100.4889]],
  TR: [["Hagia Sophia", 41.0086, 28.9802, "Ayasofya"]],
  UA: [["Saint Sophia Cathedral", 50.4529, 30.5143, "Софійський собор"]],
  US: [
    ["Statue of Liberty", 40.6892, -74.0445, "Estatua de la Libertad,Statue de la Liberté,Freiheitsstatue"],
    ["Golden Gate Bridge", 37.8199, -122.4783, "Golden Gate"],
    ["Mount Rushmore", 43.8791, -103.4591],
  ],
  VN: [["Temple of Literature", 21.0286, 105.8356, "Văn Miếu"]],
  ZA: [["Table Mountain", -33.9573, 18.4031]],
};

const keyFor = (name) => keyOf(plainWords(name).replace(/^mt /, "mount "));

const idOf = (name) => foldText(name).replace(/\W+/g, "-");
const byKey = new Map();

function listUnder(names, { name, countryCode, lat, lng }) {
  const landmark = { id: idOf(name), name, countryCode, lat, lng };
  for (const key of names.map(keyFor)) if (!byKey.has(key)) byKey.set(key, { ...landmark, weight: WEIGHT });
  return landmark;
}

const listAll = (table) =>
  Object.entries(table).flatMap(([countryCode, places]) =>
    places.map(([name, lat, lng, others]) =>
      listUnder([name, ...(others?.split(",") ?? [])], { name, countryCode, lat, lng }),
    ),
  );

export const LANDMARKS = listAll(PLACES);
listAll(SUMMITS);
for (const photo of OPEN_PHOTOS) listUnder([photo.name, photo.name.split(",")[0]], photo);

// The rest are found only when typed in full, as they start with everyday words: "Plaza", "Canal", "Ocean".
const FOUND_BY_START = [...byKey];
listAll(FAMOUS_SPOTS);
for (const [name, others] of Object.entries(NAMES_ABROAD)) listUnder(others.split(","), byKey.get(keyFor(name)));

/** The landmark that has `text` as one of its names, as a list of one or none. */
export const landmarksNamed = (text) => (byKey.has(keyFor(text)) ? [byKey.get(keyFor(text))] : []);

/** The landmarks that have a name which starts with `text`, as "Eiffel" is typed. */
export function landmarksBegunBy(text) {
  const start = keyFor(text);
  return start.length < MIN_START_LENGTH
    ? []
    : FOUND_BY_START.filter(([key]) => key.startsWith(start)).map(([, one]) => one);
}
