// What people type for a kind of place, in the app's languages. Model-translated.
import { plainWords } from "../world/words.js";

const KINDS =
  "restaurant hotel gas_station attraction park pharmacy supermarket cafe bakery bank atm hospital parking toilets charging".split(
    " ",
  );

// One group of words for each of KINDS, in that order.
const WORDS = {
  en: `restaurant, restaurants, food | hotel, hotels, motel, motels, hostel, hostels |
    gas station, gas stations, gas, petrol, petrol station, petrol stations, fuel, fuel station | attraction, attractions,
    sights | park, parks | pharmacy, pharmacies, chemist, drugstore | supermarket, supermarkets, grocery, groceries,
    grocery store | cafe, cafes, coffee, coffee shop | bakery, bakeries | bank, banks | atm, atms, cash machine |
    hospital, hospitals | parking, car park, parking lot | toilet, toilets, restroom, restrooms, wc |
    charging station, charging stations, ev charging`,
  es: `restaurante, restaurantes | hotel, hoteles | gasolinera, gasolineras, gasolina | atracción, atracciones |
    parque, parques | farmacia, farmacias | supermercado, supermercados | cafetería, cafeterías | panadería, panaderías |
    banco, bancos | cajero, cajeros, cajero automático | hospitales | aparcamiento, estacionamiento | aseos, aseo, baño |
    punto de carga, electrolinera`,
  fr: `restos | hôtels | carburant, essence, station-service, stations-service | sites touristiques | parc, parcs |
    pharmacie, pharmacies | supermarché, supermarchés | cafés | boulangerie, boulangeries | banque, banques |
    distributeur, distributeur de billets | hôpital, hôpitaux | parkings | toilettes | borne de recharge`,
  de: `Gaststätte, Gaststätten | Unterkunft | Tankstelle, Tankstellen | Sehenswertes, Sehenswürdigkeit, Sehenswürdigkeiten |
    Parkanlage | Apotheke, Apotheken | Supermarkt, Supermärkte | Kaffee | Bäckerei, Bäckereien, Bäcker | Banken |
    Geldautomat, Geldautomaten | Krankenhaus, Krankenhäuser | Parkplatz, Parkplätze, Parkhaus | Toilette, Toiletten |
    Ladesäule, Ladestation`,
  it: `ristorante, ristoranti | albergo, alberghi | distributore, distributori, benzinaio, benzina | attrazione, attrazioni |
    parco, parchi | farmacia, farmacie | supermercato, supermercati | caffè | panificio, panetteria | banca, banche |
    bancomat | ospedale, ospedali | parcheggio, parcheggi | bagni, bagno | colonnina di ricarica`,
  "pt-BR": `restaurante, restaurantes | hotéis, pousada | posto, postos, posto de gasolina | atração, atrações | parque, parques |
    farmácia, farmácias | supermercado, supermercados | cafeteria, cafeterias | padaria, padarias | banco, bancos |
    caixa eletrônico | hospitais | estacionamento | banheiro, banheiros | eletroposto`,
  ru: `ресторан, рестораны | отель, отели, гостиница, гостиницы | АЗС, заправка, заправки | интересное, достопримечательности |
    парк, парки | аптека, аптеки | супермаркет, супермаркеты, продукты | кафе, кофейня | пекарня, пекарни | банк, банки |
    банкомат, банкоматы | больница, больницы | парковка, парковки | туалет, туалеты | зарядная станция`,
  uk: `ресторан, ресторани | готель, готелі | АЗС, заправка, заправки | цікаві місця, пам'ятки | парк, парки | аптека, аптеки |
    супермаркет, супермаркети, продукти | кафе, кав'ярня | пекарня, пекарні | банк, банки | банкомат, банкомати |
    лікарня, лікарні | парковка, паркування | туалет, туалети | зарядна станція`,
  pl: `restauracja, restauracje | hotele | stacja paliw, stacje paliw, stacja benzynowa | atrakcja, atrakcje | parki |
    apteka, apteki | supermarkety, sklep spożywczy | kawiarnia, kawiarnie | piekarnia, piekarnie | banki |
    bankomat, bankomaty | szpital, szpitale | parkingi | toaleta, toalety | stacja ładowania`,
  nl: `eten | overnachten | tankstation, tankstations, benzine | attractie, attracties, bezienswaardigheden | parken |
    apotheek, apotheken | supermarkt, supermarkten | koffie | bakker, bakkerij | banken | geldautomaat, pinautomaat |
    ziekenhuis, ziekenhuizen | parkeren, parkeerplaats | toiletten | laadpaal, laadpalen`,
  tr: `restoran, restoranlar, lokanta | otel, oteller | benzinlik, benzinlikler, benzin istasyonu | gezi yerleri, gezilecek yerler |
    parklar | eczane, eczaneler | süpermarket, market, marketler | kafe, kafeler | fırın, fırınlar | banka, bankalar |
    bankamatik | hastane, hastaneler | otopark | tuvalet | şarj istasyonu`,
  ja: `飲食店, レストラン | ホテル | 給油所, ガソリンスタンド | 観光地, 観光スポット | 公園 | 薬局 | スーパー, スーパーマーケット |
    カフェ, 喫茶店 | パン屋 | 銀行 | 現金自動預払機 | 病院 | 駐車場 | トイレ | 充電スタンド`,
  ko: `음식점, 식당 | 호텔 | 주유소 | 명소, 관광지 | 공원 | 약국 | 슈퍼마켓, 마트 | 카페 | 빵집 | 은행 | 현금인출기 | 병원 | 주차장 |
    화장실 | 충전소`,
  hi: `रेस्टोरेंट, रेस्तरां | होटल | पेट्रोल पंप | दर्शनीय स्थल | पार्क | फ़ार्मेसी, फार्मेसी, दवाखाना, मेडिकल स्टोर | सुपरमार्केट, किराना |
    कैफ़े, कैफे | बेकरी | बैंक | एटीएम | अस्पताल | पार्किंग | शौचालय | चार्जिंग स्टेशन`,
  vi: `nhà hàng, quán ăn | khách sạn | trạm xăng, cây xăng | tham quan, điểm tham quan | công viên | nhà thuốc, hiệu thuốc |
    siêu thị | cà phê, quán cà phê | tiệm bánh | ngân hàng | máy rút tiền | bệnh viện | bãi đỗ xe | nhà vệ sinh | trạm sạc`,
};

const kindByWord = (groups) =>
  new Map(
    groups.split("|").flatMap((group, index) => group.split(",").map((word) => [plainWords(word), KINDS[index]])),
  );
const BY_LANGUAGE = Object.fromEntries(
  Object.entries(WORDS).map(([language, groups]) => [language, kindByWord(groups)]),
);

/** The kind of place that the whole of `text` means, in `lang` or in English; or undefined. */
export const kindMeant = (text, lang) =>
  BY_LANGUAGE[lang].get(plainWords(text)) ?? BY_LANGUAGE.en.get(plainWords(text));
