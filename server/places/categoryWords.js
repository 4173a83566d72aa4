// What people type for a kind of place, in the app's languages. Model-translated.
import { plainWords } from "../world/words.js";

const KINDS =
  `restaurant hotel gas_station attraction park pharmacy supermarket cafe bakery bank atm hospital parking toilets
  charging bar doctor dentist police post school museum church campsite`.split(/\s+/);

// One group of words for each of KINDS, in that order.
const WORDS = {
  en: `restaurant, restaurants, food | hotel, hotels, motel, motels, hostel, hostels |
    gas station, gas stations, gas, petrol, petrol station, petrol stations, fuel, fuel station | attraction, attractions,
    sights | park, parks | pharmacy, pharmacies, chemist, drugstore | supermarket, supermarkets, grocery, groceries,
    grocery store | cafe, cafes, coffee, coffee shop | bakery, bakeries | bank, banks | atm, atms, cash machine |
    hospital, hospitals | parking, car park, parking lot | toilet, toilets, restroom, restrooms, wc |
    charging station, charging stations, ev charging |
    bar, bars, pub, pubs | doctor, doctors, clinic, clinics | dentist, dentists | police, police station | post office, post offices |
    school, schools | museum, museums | church, churches | campsite, campsites, campground, camping`,
  es: `restaurante, restaurantes | hotel, hoteles | gasolinera, gasolineras, gasolina | atracción, atracciones |
    parque, parques | farmacia, farmacias | supermercado, supermercados | cafetería, cafeterías | panadería, panaderías |
    banco, bancos | cajero, cajeros, cajero automático | hospitales | aparcamiento, estacionamiento | aseos, aseo, baño |
    punto de carga, electrolinera |
    bares | médico, médicos, clínica | dentista, dentistas | policía, comisaría | correos, oficina de correos |
    escuela, escuelas, colegio | museo, museos | iglesia, iglesias | campings`,
  fr: `restos | hôtels | carburant, essence, station-service, stations-service | sites touristiques | parc, parcs |
    pharmacie, pharmacies | supermarché, supermarchés | cafés | boulangerie, boulangeries | banque, banques |
    distributeur, distributeur de billets | hôpital, hôpitaux | parkings | toilettes | borne de recharge |
    bars | médecin, médecins | dentiste, dentistes | commissariat, gendarmerie | poste, la poste, bureau de poste |
    école, écoles | musée, musées | église, églises | campings`,
  de: `Gaststätte, Gaststätten | Unterkunft | Tankstelle, Tankstellen | Sehenswertes, Sehenswürdigkeit, Sehenswürdigkeiten |
    Parkanlage | Apotheke, Apotheken | Supermarkt, Supermärkte | Kaffee | Bäckerei, Bäckereien, Bäcker | Banken |
    Geldautomat, Geldautomaten | Krankenhaus, Krankenhäuser | Parkplatz, Parkplätze, Parkhaus | Toilette, Toiletten |
    Ladesäule, Ladestation |
    Kneipe, Kneipen | Arzt, Ärzte | Zahnarzt, Zahnärzte | Polizei | Post, Postamt | Schule, Schulen | Museen |
    Kirche, Kirchen | Campingplatz, Campingplätze`,
  it: `ristorante, ristoranti | albergo, alberghi | distributore, distributori, benzinaio, benzina | attrazione, attrazioni |
    parco, parchi | farmacia, farmacie | supermercato, supermercati | caffè | panificio, panetteria | banca, banche |
    bancomat | ospedale, ospedali | parcheggio, parcheggi | bagni, bagno | colonnina di ricarica |
    birreria | medico, medici | dentista, dentisti | polizia | posta, poste, ufficio postale | scuola, scuole |
    museo, musei | chiesa, chiese | campeggio, campeggi`,
  "pt-BR": `restaurante, restaurantes | hotéis, pousada | posto, postos, posto de gasolina | atração, atrações | parque, parques |
    farmácia, farmácias | supermercado, supermercados | cafeteria, cafeterias | padaria, padarias | banco, bancos |
    caixa eletrônico | hospitais | estacionamento | banheiro, banheiros | eletroposto |
    bares | médico, médicos, clínica | dentista, dentistas | polícia, delegacia | correios, correio |
    escola, escolas | museu, museus | igreja, igrejas | acampamento`,
  ru: `ресторан, рестораны | отель, отели, гостиница, гостиницы | АЗС, заправка, заправки | интересное, достопримечательности |
    парк, парки | аптека, аптеки | супермаркет, супермаркеты, продукты | кафе, кофейня | пекарня, пекарни | банк, банки |
    банкомат, банкоматы | больница, больницы | парковка, парковки | туалет, туалеты | зарядная станция |
    бар, бары | врач, поликлиника | стоматолог, стоматология | полиция | почта | школа, школы | музей, музеи |
    церковь, церкви | кемпинг, кемпинги`,
  uk: `ресторан, ресторани | готель, готелі | АЗС, заправка, заправки | цікаві місця, пам'ятки | парк, парки | аптека, аптеки |
    супермаркет, супермаркети, продукти | кафе, кав'ярня | пекарня, пекарні | банк, банки | банкомат, банкомати |
    лікарня, лікарні | парковка, паркування | туалет, туалети | зарядна станція |
    бар, бари | лікар, поліклініка | стоматолог, стоматологія | поліція | пошта | школа, школи | музей, музеї |
    церква, церкви | кемпінг, кемпінги`,
  pl: `restauracja, restauracje | hotele | stacja paliw, stacje paliw, stacja benzynowa | atrakcja, atrakcje | parki |
    apteka, apteki | supermarkety, sklep spożywczy | kawiarnia, kawiarnie | piekarnia, piekarnie | banki |
    bankomat, bankomaty | szpital, szpitale | parkingi | toaleta, toalety | stacja ładowania |
    bary, puby | lekarz, przychodnia | dentysta, stomatolog | policja | poczta | szkoła, szkoły | muzeum, muzea |
    kościół, kościoły | kemping, pole namiotowe`,
  nl: `eten | overnachten | tankstation, tankstations, benzine | attractie, attracties, bezienswaardigheden | parken |
    apotheek, apotheken | supermarkt, supermarkten | koffie | bakker, bakkerij | banken | geldautomaat, pinautomaat |
    ziekenhuis, ziekenhuizen | parkeren, parkeerplaats | toiletten | laadpaal, laadpalen |
    kroeg, kroegen | dokter, huisarts | tandarts | politie | postkantoor | scholen | musea | kerk, kerken | campings`,
  tr: `restoran, restoranlar, lokanta | otel, oteller | benzinlik, benzinlikler, benzin istasyonu | gezi yerleri, gezilecek yerler |
    parklar | eczane, eczaneler | süpermarket, market, marketler | kafe, kafeler | fırın, fırınlar | banka, bankalar |
    bankamatik | hastane, hastaneler | otopark | tuvalet | şarj istasyonu |
    barlar | doktor, klinik | dişçi, diş hekimi | polis, karakol | postane | okul, okullar | müze, müzeler |
    kilise, kiliseler | kamp alanı`,
  ja: `飲食店, レストラン | ホテル | 給油所, ガソリンスタンド | 観光地, 観光スポット | 公園 | 薬局 | スーパー, スーパーマーケット |
    カフェ, 喫茶店 | パン屋 | 銀行 | 現金自動預払機 | 病院 | 駐車場 | トイレ | 充電スタンド |
    バー, 居酒屋 | 診療所, クリニック | 歯医者, 歯科 | 警察, 警察署, 交番 | 郵便局 | 学校 | 博物館, 美術館 | 教会 | キャンプ場`,
  ko: `음식점, 식당 | 호텔 | 주유소 | 명소, 관광지 | 공원 | 약국 | 슈퍼마켓, 마트 | 카페 | 빵집 | 은행 | 현금인출기 | 병원 | 주차장 |
    화장실 | 충전소 |
    술집 | 의원 | 치과 | 경찰, 경찰서 | 우체국 | 학교 | 박물관 | 교회, 성당 | 캠핑장`,
  hi: `रेस्टोरेंट, रेस्तरां | होटल | पेट्रोल पंप | दर्शनीय स्थल | पार्क | फ़ार्मेसी, फार्मेसी, दवाखाना, मेडिकल स्टोर | सुपरमार्केट, किराना |
    कैफ़े, कैफे | बेकरी | बैंक | एटीएम | अस्पताल | पार्किंग | शौचालय | चार्जिंग स्टेशन |
    बार | डॉक्टर, क्लिनिक | दंत चिकित्सक | पुलिस, थाना | डाकघर | स्कूल, विद्यालय | संग्रहालय | चर्च, गिरजाघर | कैंपसाइट`,
  vi: `nhà hàng, quán ăn | khách sạn | trạm xăng, cây xăng | tham quan, điểm tham quan | công viên | nhà thuốc, hiệu thuốc |
    siêu thị | cà phê, quán cà phê | tiệm bánh | ngân hàng | máy rút tiền | bệnh viện | bãi đỗ xe | nhà vệ sinh | trạm sạc |
    quán bar | bác sĩ, phòng khám | nha sĩ, nha khoa | công an, cảnh sát | bưu điện | trường học | bảo tàng | nhà thờ |
    khu cắm trại`,
};

const kindByWord = (groups) =>
  new Map(
    groups.split("|").flatMap((group, index) => group.split(",").map((word) => [plainWords(word), KINDS[index]])),
  );
const BY_LANGUAGE = Object.fromEntries(
  Object.entries(WORDS).map(([language, groups]) => [language, kindByWord(groups)]),
);

// Every search is for what is near, so these add nothing.
const NEAR_WORDS =
  `near me, near here, nearby, the nearest, nearest, closest, cerca de mí, cerca, près de moi, à proximité,
  in der Nähe, vicino a me, perto de mim, рядом со мной, рядом, поблизости, поруч, поблизу, w pobliżu, in de buurt,
  en yakın, yakındaki, 近くの, 근처, 주변, मेरे पास, आस पास, gần đây, gần nhất`
    .split(",")
    .map(plainWords)
    .join("|");
const NEAR = new RegExp(`^(${NEAR_WORDS}) | (${NEAR_WORDS})$`);

/** The kind of place that the whole of `text` means, in `lang` or in English; or undefined. */
export function kindMeant(text, lang) {
  const words = plainWords(text).replace(NEAR, "");
  return BY_LANGUAGE[lang].get(words) ?? BY_LANGUAGE.en.get(words);
}
