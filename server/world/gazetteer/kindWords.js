// The words that say what kind of place a name is of. Lists and people add and drop them freely: "Lake Garda", "Garda".
import { plainWords } from "../words.js";

const KIND_WORDS = {
  lake: "lake,lago,lac,loch,lough,see,meer,laguna,lagoa,reservoir,jezioro,озеро,gölü,hồ,झील,호수,湖",
  island: `island,islands,isle,isles,isla,islas,île,îles,insel,inseln,isola,isole,ilha,ilhas,eiland,eilanden,wyspa,wyspy,
    archipelago,остров,острова,острів,острови,adası,adaları,đảo,quần đảo,koh,ko,द्वीप,섬,島,諸島`,
  mountain: `mount,mt,mountain,peak,pass,passo,monte,mont,pico,pic,piz,cerro,berg,volcano,volcán,volcan,vulkan,vulcano,vulcão,vulkaan,
    wulkan,góra,гора,вулкан,dağı,núi,gunung,पर्वत,산,山`,
  range: "mountains,mts,range,montes,monts,monti,montañas,gebirge,góry,горы,гори,dağları,dãy,dãy núi,산맥,山脈",
  park: `national park,nationalpark,np,state park,provincial park,national monument,parque nacional,parc national,
    parco nazionale,nationaal park,park narodowy,национальный парк,національний парк,milli parkı,vườn quốc gia,
    राष्ट्रीय उद्यान,국립공원,国立公園`,
  region: `region,province,state,county,canton,prefecture,oblast,krai,voivodeship,provincia,província,región,région,regione,
    regio,provinz,provincie,kanton,estado,autonome gemeinschaft,województwo,область,край,провинция,провінція,штат,ili,tỉnh,
    県,府,州`,
  airport: `airport,international,intl,aeropuerto,internacional,aéroport,flughafen,aeroporto,internazionale,luchthaven,
    internationale,lotnisko,port lotniczy,аэропорт,аеропорт,международный,міжнародний,havalimanı,uluslararası,sân bay,
    quốc tế,हवाई अड्डा,공항,국제공항,空港,国際`,
  sight: `beach,playa,plage,praia,spiaggia,strand,пляж,castle,castillo,château,schloss,burg,castello,castelo,kasteel,zamek,
    замок,palace,falls,waterfall,waterfalls,cascada,cascade,wasserfall,водопад,ski resort,ski area,resort,railway,cable car`,
};
const LINKS = "the,of,de,del,della,dell,di,d,du,des,do,da,dos,das,la,le,les,l,el,los,las,van";

const COMMONPLACE = new Set(
  `north south east west northern southern eastern western northeast northwest southeast southwest central upper lower
  nord sud est ouest norte sur centro centre center the old new big little great grand high long white black red blue green
  coast capital district lake lakes island islands mountain mountains river rivers bay beach park valley city town harbor
  harbour bridge airport summit peak hill view lookout tower station church market marina pier street road bar hotel
  sunset sunrise`.split(/\s+/),
);

/** Whether plain `words` are in too many cameras' titles to be taken for a place. */
export const isCommonplace = (words) => COMMONPLACE.has(words.replaceAll(" ", ""));

const anyOf = (list) =>
  list
    .split(",")
    .map(plainWords)
    .sort((a, b) => b.length - a.length)
    .join("|");

const EDGES = Object.entries(KIND_WORDS).map(([kind, list]) => {
  const words = anyOf(list);
  return [kind, new RegExp(`^((${words}) )+((${anyOf(LINKS)}) )*|( (${words}))+$`, "g")];
});

/** `{ kind: the rest }` for each kind that a word at either end of `words`, which are plain, tells. */
export const withoutKindWords = (words) =>
  Object.fromEntries(
    EDGES.map(([kind, edges]) => [kind, words.replace(edges, "")]).filter(
      ([, rest]) => rest !== words && !isCommonplace(rest),
    ),
  );

/** What plain `words` are looked up by. "Ha Long" is "Halong", and "St Moritz" is "Saint-Moritz". */
export const keyOf = (words) =>
  words
    .replace(/^the /, "")
    .replace(/\bsaint\b/g, "st")
    .replaceAll(" ", "");
