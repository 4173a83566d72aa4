// Land units of one country or region. docs/units.md gives the source of each size.
const FT2 = 0.3048 ** 2;

// Rough [south, west, north, east] boxes. They only decide what the picker offers first.
const BENGAL = [20.6, 85.8, 27.3, 92.7];
const ASSAM = [24.1, 89.7, 28, 96];
const GANGES = [22, 77, 30.4, 88.3];
const RAJASTHAN = [23, 69.4, 30.2, 78.3];
const GUJARAT = [20.1, 68.1, 24.7, 74.5];
const HILLS = [28.7, 75.5, 33.3, 81.1];
const PUNJAB = [27.6, 69, 35, 78.5];
const DECCAN = [11.5, 68.1, 24.7, 87.5];
const SOUTH_AND_EAST_INDIA = [
  [8, 74, 19.2, 84.8],
  [17.8, 81.4, 27.5, 92.7],
];

/**
 * `size` is in m². Units that share a `word` differ by `region`, and one without a region is what the word usually
 * means. `where` holds country codes and boxes. `regionInName` tells a usual unit from its namesakes.
 */
export const LOCAL_UNITS = {
  are: { size: 100, where: ["FR", "BE", "LU", "CH", "DE", "AT", "NL", "PL", "IT", "JP", [8, 74.8, 12.8, 77.5]] },
  sotka: { size: 100, where: ["RU", "UA", "BY", "KZ", "MD"] },
  dekar: { size: 1000, where: ["TR", "BG", "NO"] },
  donum: { size: 1000, where: ["TR"], regionInName: "turkey" },
  tsubo: { size: 400 / 121, where: ["JP"] },
  tan: { size: 120_000 / 121, where: ["JP"] },
  pyeong: { size: 400 / 121, where: ["KR", "KP"] },
  yd2: { size: 9 * FT2, where: ["IN", "PK"] },
  guntha: { size: 1089 * FT2, where: [DECCAN] },
  cent: { size: 435.6 * FT2, where: SOUTH_AND_EAST_INDIA },
  kanal: { size: 5445 * FT2, where: ["PK", PUNJAB], regionInName: "revenue" },
  marla: { size: 272.25 * FT2, where: ["PK", PUNJAB], regionInName: "revenue" },
  kanalLahore: { word: "kanal", region: "lahore", size: 4500 * FT2, where: [[31, 73.8, 31.9, 74.7]] },
  marlaLahore: { word: "marla", region: "lahore", size: 225 * FT2, where: [[31, 73.8, 31.9, 74.7]] },
  bighaPucca: { word: "bigha", region: "pucca", size: 27_225 * FT2, where: [GANGES, RAJASTHAN] },
  biswaPucca: { word: "biswa", region: "pucca", size: 1361.25 * FT2, where: [] },
  kathaPucca: { word: "katha", region: "pucca", size: 1361.25 * FT2, where: [] },
  bighaKachha: { word: "bigha", region: "kachha", size: 17_424 * FT2, where: [RAJASTHAN, GUJARAT] },
  bighaPunjab: { word: "bigha", region: "punjab", size: 21_780 * FT2, where: [PUNJAB] },
  bighaHills: { word: "bigha", region: "hills", size: 8712 * FT2, where: [HILLS] },
  bighaBengal: { word: "bigha", region: "bengal", size: 14_400 * FT2, where: [BENGAL] },
  kathaBengal: { word: "katha", region: "bengal", size: 720 * FT2, where: [BENGAL] },
  bighaAssam: { word: "bigha", region: "assam", size: 14_400 * FT2, where: [ASSAM] },
  kathaAssam: { word: "katha", region: "assam", size: 2880 * FT2, where: [ASSAM] },
  bighaNepal: { word: "bigha", region: "nepal", size: 72_900 * FT2, where: ["NP"] },
  alqueirePaulista: { word: "alqueire", region: "paulista", size: 24_200, where: ["BR"] },
  alqueireMineiro: { word: "alqueire", region: "mineiro", size: 48_400, where: ["BR"] },
  alqueireBaiano: { word: "alqueire", region: "baiano", size: 96_800, where: [[-18.4, -46.7, -8.5, -37.3]] },
  alqueireNorte: { word: "alqueire", region: "norte", size: 27_225, where: [[-13.7, -74, 5.3, -34.7]] },
  saoNorth: { word: "sao", region: "bacBo", size: 360, where: [[19.5, 102.1, 23.4, 108.1]] },
  saoCentral: { word: "sao", region: "trungBo", size: 500, where: [[10.5, 103.8, 20.7, 109.5]] },
  saoSouth: { word: "sao", region: "namBo", size: 1000, where: [[8.4, 103.4, 15.5, 109.5]] },
  square: { size: 100 * FT2, where: ["US", "CA"] },
};

/** Readings in two units, as in "2 ac 14 guntha". Each is suggested along with the local unit beside it. */
export const COMPOUND_UNITS = {
  "acre+guntha": "guntha",
  "acre+cent": "cent",
  "ha+are": "are",
  "kanal+marla": "kanal",
  "bighaPucca+biswaPucca": "bighaPucca",
  "bighaPucca+kathaPucca": "bighaPucca",
  "bighaBengal+kathaBengal": "bighaBengal",
  "bighaAssam+kathaAssam": "bighaAssam",
  "ft+in": "square",
};
