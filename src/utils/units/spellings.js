// What people call each unit, in the app's languages. A "*" stands for any ending.
import { foldText } from "../text/foldText.js";
import { describeUnit, unitsOf } from "./units.js";

const LENGTH_WORDS = {
  m: "m mt mtr mtrs met meter* metr* м метр* メートル 미터 मी मीटर",
  km: "km kms kilomet* chilometr* quilometr* км километр* кілометр* キロ キロメートル 킬로미터 किमी किलोमीटर",
  cm: "cm centimet* centymetr* zentimet* santim* xentimet см сантиметр* センチ* 센티* सेमी सेंटीमीटर",
  mm: "mm millimet* milimet* мм миллиметр* міліметр* ミリ* 밀리* मिमी मिलीमीटर",
  ft: "ft ' foot feet pie pies pied* pe pes fuss stop* voet fit фт фут* フィート 피트 फ़ुट फुट फीट",
  in: 'in " inch* pulgada* pouce* zoll pollic* polegada* cal cale cali inc дюйм* インチ 인치 इंच',
  yd: "yd yds yard* jard* iard* gaj gaz ярд* ヤード 야드 गज",
  mi: "mi mil mile miles milla* mille milles meile* migli* milha* mili mijl* dam ми мі миля мили милі миль マイル 마일 मील",
};

const AREA_WORDS = {
  m2: "qm mq ca centiar* 平米",
  km2: "qkm kmq",
  ft2: "sf sft",
  yd2: "gaj gaz गज",
  ha: "ha has hect hectar* hecta hektar* ettar* га гектар* ヘクタール 헥타르 हेक्टेयर",
  acre: "ac acre* acri acro akr* mauanh акр* エーカー 에이커 एकड़",
  are: "a ar are ares areas aren ara ary arow ар ара ари ары аров арів アール 아르 आर",
  sotka: "sotk* sotok сот сотк* соток",
  dekar: "da daa dekar* decar* декар*",
  donum: "donum* dunam* dunum* дёнюм* дьонюм*",
  tsubo: "tsubo* цубо 坪 쓰보",
  tan: "tan тан 反 단보",
  pyeong: "py pyeong* pyong пхён* пхьон* 평",
  guntha: "gunth* gunta* gts гунт* गुंठा गुंठे",
  cent: "cent cents decimal* dismil цент центов सेंट डिसमिल",
  kanal: "kanal* канал* कनाल",
  marla: "marla* marle марл* मरला मरले",
  bigha: "bigha* beegha* vigha* бигх* бігх* बीघा बीघे",
  biswa: "biswa* бисв* бісв* बिस्वा",
  katha: "katha* kattha* cottah* катх* कट्ठा",
  alqueire: "alq alqueire* алкейр*",
  sao: "sao сао",
  square: "sq square squares",
  // These name one region's unit.
  alqueirePaulista: "alqueirepaulista alqueirespaulista*",
  alqueireMineiro: "alqueiremineiro alqueiresmineiro* alqueiregoiano alqueiresgoiano*",
  alqueireBaiano: "alqueirebaiano alqueiresbaiano*",
  alqueireNorte: "alqueiredonorte alqueiresdonorte",
  saoNorth: "saobacbo",
  saoCentral: "saotrungbo",
  saoSouth: "saonambo cong congdat",
};

const SQUARE_BEFORE = /^(?:square|sq|quadrat|vierkante|квадратн(?:ых|их|ые|ыи|ии|ого|і)|кв|平方|제곱|वर्ग)(.+)$/;
const SQUARE_AFTER = /^(.+?)(?:2|cuadrad[ao]s?|carres?|quadr(?:at[aeio]|ad[ao]s?|i)|kwadratow\w*|kw|kare|vuong|кв)$/;

/** A unit's name without case, accents, spaces or full stops. */
export const foldUnitName = (name) => foldText(name).replace(/[\s.^_()-]/g, "");

function createLookup(table) {
  const spellings = Object.entries(table).flatMap(([word, list]) =>
    list.split(" ").map((spelling) => [foldUnitName(spelling), word]),
  );
  const exact = new Map(spellings);
  const stems = spellings.filter(([text]) => text.endsWith("*")).sort(([a], [b]) => b.length - a.length);
  // An ending is short: "hectares" is a unit, and "hectares or so" is not.
  const fits = (name, stem) => name.startsWith(stem.slice(0, -1)) && name.length < stem.length + 4;
  return (name) => exact.get(name) ?? stems.find(([stem]) => fits(name, stem))?.[1];
}

let lookups;

function wordFor(name, dimension) {
  lookups ??= { length: createLookup(LENGTH_WORDS), area: createLookup(AREA_WORDS) };
  const side = (SQUARE_BEFORE.exec(name) ?? SQUARE_AFTER.exec(name))?.[1];
  const squared = side && lookups.length(side);
  if (squared) return `${squared}2`;
  return lookups[dimension](name);
}

/** The units of a `dimension` that `name` can mean: none, one, or one for each region. */
export function unitsNamed(name, dimension) {
  const word = wordFor(foldUnitName(name), dimension);
  if (!word) return [];
  return unitsOf(dimension).filter(
    (unit) => unit === word || (describeUnit(unit).word === word && !unit.includes("+")),
  );
}
