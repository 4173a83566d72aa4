// Plain instructions, for the steps that the engine has not translated. Model-translated.
const LANGUAGES = "es fr de it pt-BR ru uk pl nl tr ja ko hi vi".split(" ");

const TEXTS = {
  depart: `Siga la ruta | Suivez l’itinéraire | Der Route folgen | Segui il percorso | Siga a rota | Следуйте по маршруту |
    Рухайтеся за маршрутом | Podążaj trasą | Volg de route | Rotayı izleyin | ルートに沿って進みます | 경로를 따라가세요 |
    मार्ग पर चलें | Đi theo lộ trình`,
  arrive: `Ha llegado | Vous êtes arrivé | Sie sind am Ziel | Sei arrivato | Você chegou | Вы прибыли | Ви прибули |
    Jesteś na miejscu | U bent aangekomen | Vardınız | 到着しました | 도착했습니다 | आप पहुँच गए हैं | Bạn đã đến nơi`,
  straight: `Siga recto | Continuez tout droit | Geradeaus weiter | Prosegui dritto | Siga em frente | Двигайтесь прямо |
    Рухайтеся прямо | Dalej prosto | Ga rechtdoor | Düz devam edin | 直進します | 직진하세요 | सीधे चलते रहें | Đi thẳng`,
  left: `Gire a la izquierda | Tournez à gauche | Links abbiegen | Svolta a sinistra | Vire à esquerda | Поверните налево |
    Поверніть ліворуч | Skręć w lewo | Sla linksaf | Sola dönün | 左折します | 좌회전하세요 | बाएँ मुड़ें | Rẽ trái`,
  right: `Gire a la derecha | Tournez à droite | Rechts abbiegen | Svolta a destra | Vire à direita | Поверните направо |
    Поверніть праворуч | Skręć w prawo | Sla rechtsaf | Sağa dönün | 右折します | 우회전하세요 | दाएँ मुड़ें | Rẽ phải`,
  "slight-left": `Manténgase a la izquierda | Serrez à gauche | Links halten | Tieni la sinistra | Mantenha-se à esquerda |
    Держитесь левее | Тримайтеся лівіше | Trzymaj się lewej | Houd links aan | Soldan devam edin | 左方向に進みます |
    왼쪽 방향으로 가세요 | बाईं ओर रहें | Đi chếch sang trái`,
  "slight-right": `Manténgase a la derecha | Serrez à droite | Rechts halten | Tieni la destra | Mantenha-se à direita |
    Держитесь правее | Тримайтеся правіше | Trzymaj się prawej | Houd rechts aan | Sağdan devam edin | 右方向に進みます |
    오른쪽 방향으로 가세요 | दाईं ओर रहें | Đi chếch sang phải`,
  uturn: `Cambie de sentido | Faites demi-tour | Wenden | Fai inversione a U | Faça o retorno | Развернитесь | Розверніться |
    Zawróć | Keer om | U dönüşü yapın | Uターンします | 유턴하세요 | यू-टर्न लें | Quay đầu`,
  roundabout: `En la rotonda, tome la salida # | Au rond-point, prenez la sortie # | Im Kreisverkehr Ausfahrt # nehmen |
    Alla rotonda, prendi l’uscita # | Na rotatória, pegue a #ª saída | На круге сверните на #-й съезд |
    На колі зверніть на #-й з’їзд | Na rondzie wybierz zjazd nr # | Neem op de rotonde afslag # |
    Döner kavşakta #. çıkıştan çıkın | ロータリーで#番目の出口を出ます | 로터리에서 #번째 출구로 나가세요 |
    गोल चक्कर पर निकास संख्या # लें | Tại vòng xuyến, đi theo lối ra số #`,
  enterRoundabout: `Entre en la rotonda | Entrez sur le rond-point | In den Kreisverkehr fahren | Entra nella rotonda |
    Entre na rotatória | Въезжайте на круг | Заїдьте на коло | Wjedź na rondo | Ga de rotonde op | Döner kavşağa girin |
    ロータリーに入ります | 로터리에 진입하세요 | गोल चक्कर में प्रवेश करें | Đi vào vòng xuyến`,
  leaveRoundabout: `Salga de la rotonda | Quittez le rond-point | Den Kreisverkehr verlassen | Esci dalla rotonda |
    Saia da rotatória | Съезжайте с круга | З’їдьте з кола | Zjedź z ronda | Verlaat de rotonde | Döner kavşaktan çıkın |
    ロータリーを出ます | 로터리에서 나가세요 | गोल चक्कर से बाहर निकलें | Ra khỏi vòng xuyến`,
  ferry: `Tome el transbordador | Prenez le bac | Die Fähre nehmen | Prendi il traghetto | Pegue a balsa | Сядьте на паром |
    Сядьте на пором | Wsiądź na prom | Neem de veerboot | Feribota binin | フェリーに乗ります | 페리를 타세요 | फ़ेरी लें | Lên phà`,
  elevator: `Tome el ascensor | Prenez l’ascenseur | Den Aufzug nehmen | Prendi l’ascensore | Pegue o elevador |
    Воспользуйтесь лифтом | Скористайтеся ліфтом | Skorzystaj z windy | Neem de lift | Asansörü kullanın |
    エレベーターに乗ります | 엘리베이터를 타세요 | लिफ़्ट लें | Đi thang máy`,
  stairs: `Tome las escaleras | Prenez l’escalier | Die Treppe nehmen | Prendi le scale | Use a escada | Идите по лестнице |
    Ідіть сходами | Idź schodami | Neem de trap | Merdivenleri kullanın | 階段を使います | 계단을 이용하세요 | सीढ़ियाँ लें |
    Đi cầu thang`,
  escalator: `Tome la escalera mecánica | Prenez l’escalier roulant | Die Rolltreppe nehmen | Prendi la scala mobile |
    Use a escada rolante | Воспользуйтесь эскалатором | Скористайтеся ескалатором | Skorzystaj ze schodów ruchomych |
    Neem de roltrap | Yürüyen merdiveni kullanın | エスカレーターに乗ります | 에스컬레이터를 타세요 | एस्केलेटर लें | Đi thang cuốn`,
  enterBuilding: `Entre en el edificio | Entrez dans le bâtiment | Das Gebäude betreten | Entra nell’edificio | Entre no prédio |
    Войдите в здание | Увійдіть до будівлі | Wejdź do budynku | Ga het gebouw in | Binaya girin | 建物に入ります |
    건물로 들어가세요 | इमारत में प्रवेश करें | Vào tòa nhà`,
  leaveBuilding: `Salga del edificio | Sortez du bâtiment | Das Gebäude verlassen | Esci dall’edificio | Saia do prédio |
    Выйдите из здания | Вийдіть із будівлі | Wyjdź z budynku | Verlaat het gebouw | Binadan çıkın | 建物を出ます |
    건물에서 나가세요 | इमारत से बाहर निकलें | Ra khỏi tòa nhà`,
  changeFloor: `Cambie de planta | Changez d’étage | Die Etage wechseln | Cambia piano | Mude de andar | Перейдите на другой этаж |
    Перейдіть на інший поверх | Zmień piętro | Ga naar een andere verdieping | Kat değiştirin | 別の階へ移動します |
    다른 층으로 이동하세요 | दूसरी मंज़िल पर जाएँ | Sang tầng khác`,
  crosswalk: `paso de peatones | passage piéton | Fußgängerüberweg | attraversamento pedonale | faixa de pedestres |
    пешеходный переход | пішохідний перехід | przejście dla pieszych | zebrapad | yaya geçidi | 横断歩道 | 횡단보도 |
    पैदल पारपथ | lối sang đường`,
};

/** The phrases of each language but English. "#" stands for the number of a roundabout's exit. */
export const PHRASES = Object.fromEntries(
  LANGUAGES.map((language, index) => [
    language,
    Object.fromEntries(Object.entries(TEXTS).map(([key, texts]) => [key, texts.split("|")[index].trim()])),
  ]),
);
