// Openly licensed cameras whose publishers have no list. Addresses, positions and licences are as Q-Radio-Geo
// (github.com/zonkeynet/Q-Radio-Geo) records them. A position is the site's, and some are only approximate.

const numbered = (stem, numbers) => Object.fromEntries(numbers.map((number) => [stem + number, `view ${number}`]));

/**
 * A site is `[name, lat, lng, views]`. `views` has, for each camera, what stands for {} in its publisher's `url`, and
 * what it looks at.
 */
const PUBLISHERS = [
  {
    url: "https://opendata.dwd.de/weather/webcam/{}/{}_latest_640.jpg",
    credit: "Deutscher Wetterdienst (CC BY 4.0)",
    licence: "CC-BY-4.0",
    sites: [
      ["Hohenpeißenberg", 47.8009, 11.0108, { "Hohenpeissenberg-S": "south" }],
      ["Lindenberg", 52.2085, 14.118, { "Lindenberg-NNE": "north-north-east" }],
      ["Offenbach weather park", 50.09, 8.7862, { "Offenbach-O": "east", "Offenbach-W": "west" }],
      ["Schmücke", 50.6545, 10.7696, { "Schmuecke-SW": "south-west" }],
      ["Warnemünde", 54.1803, 12.0808, { "Warnemuende-NW": "north-west" }],
      ["Wasserkuppe", 50.4973, 9.9427, { "Wasserkuppe-SW": "south-west" }],
    ],
  },
  {
    url: "https://www.eso.org/public/archive_webcams/{}/public/pano_PV_960x.jpg",
    page: "https://www.eso.org/public/outreach/webcams/",
    credit: "ESO (CC BY 4.0)",
    licence: "CC-BY-4.0",
    category: "mountain",
    sites: [
      [
        "Extremely Large Telescope",
        -24.5346,
        -70.1958,
        { armazones_dome_1: "top of the dome", armazones_dome_2: "foot of the dome", armazonespanosouth: "south" },
      ],
    ],
  },
  {
    url: "https://www.eso.org/public/archives/static/{}.jpg",
    page: "https://www.eso.org/public/outreach/webcams/",
    credit: "ESO (CC BY 4.0)",
    licence: "CC-BY-4.0",
    category: "mountain",
    sites: [
      [
        "Paranal Observatory",
        -24.6273,
        -70.404,
        {
          "pano/latest/pano_PV_960x": "panorama",
          "pano/latest/POI/preset_1": "Cerro Armazones",
          "pano/latest/POI/preset_2": "survey telescope",
          "pano/latest/POI/preset_3": "station K0",
          "pano/latest/POI/preset_4": "station A1",
          "pano/latest/POI/preset_5": "station G1",
          "pano/latest/POI/preset_6": "Melipal telescope",
          "pano/latest/POI/preset_7": "",
          "pano/latest/POI/preset_99": "fisheye",
          "allsky/latest/preset_101": "night sky",
        },
      ],
    ],
  },
  {
    url: "https://www.gemini.edu/sciops/schedules/obsStatus/{}",
    credit: "International Gemini Observatory/NOIRLab/NSF/AURA (CC BY 4.0)",
    licence: "CC-BY-4.0",
    category: "mountain",
    sites: [
      [
        "Gemini North on Mauna Kea",
        19.8238,
        -155.4691,
        {
          "currentstill_North.png": "north",
          "currentstill_Hilo.png": "east",
          "currentstill_South.png": "south",
          "currentstill_West.png": "west",
          "currentstill_Up.png": "sky",
        },
      ],
      [
        "Gemini South on Cerro Pachón",
        -30.2408,
        -70.7367,
        { "allsky.png": "sky", "latestGS_NE.jpg": "north-east", "latestGS_SW.jpg": "south-west" },
      ],
    ],
  },
  {
    url: "https://images.geonet.org.nz/volcano/cameras/latest/{}.jpg",
    credit: "GeoNet, Earth Sciences New Zealand, sponsored by NHC, LINZ, NEMA and MBIE (CC BY 3.0 NZ)",
    licence: "CC-BY-3.0-NZ",
    category: "mountain",
    sites: [
      ["Ngauruhoe", -39.1673, 175.4806, { ngauruhoe: "from the west" }],
      ["Ngauruhoe and Tongariro", -39.2964, 175.7663, { ngauruhoetongariro: "from the south-east" }],
      ["Raoul Island", -29.2673, -177.9072, { raoulisland: "" }],
      ["Ruapehu", -39.2964, 175.7663, { ruapehueast: "from the east" }],
      ["Ruapehu", -39.1673, 175.4806, { ruapehunorth: "from the north" }],
      ["Ruapehu", -39.3846, 175.4704, { ruapehusouth: "from the south" }],
      ["Taranaki Maunga", -39.0624, 174.0734, { taranaki: "from New Plymouth" }],
      ["Tongariro", -38.9749, 175.6948, { tongariro: "from the north" }],
      ["Tongariro", -39.0944, 175.6412, { tongarirotemaaricrater: "Te Maari crater" }],
      ["Whakaari/White Island", -37.7484, 177.6922, { tekaha: "from Te Kaha" }],
      ["Whakaari/White Island", -37.9569, 177.0008, { whakatane: "from Whakatāne" }],
    ],
  },
  {
    url: "https://garr.tv/static/streaming-playlists/hls/{}/master.m3u8",
    page: "https://doi.org/10.13127/etna/tvchn",
    credit: "INGV Osservatorio Etneo (CC BY 4.0)",
    licence: "CC-BY-4.0",
    category: "mountain",
    sites: [["Etna", 37.751, 14.993, { "c6c70a03-e711-4eed-9835-1d02f5a5ec58": "" }]],
  },
  {
    url: "https://garr.tv/static/streaming-playlists/hls/{}/master.m3u8",
    page: "https://doi.org/10.13127/aeolian/tvchn",
    credit: "INGV Osservatorio Etneo (CC BY 4.0)",
    licence: "CC-BY-4.0",
    category: "mountain",
    sites: [["Aeolian Islands", 38.789, 15.213, { "8790a7a8-211c-4794-bcb2-41e24cd2e322": "" }]],
  },
  {
    url: "https://www.glerl.noaa.gov/metdata/cams/{}.jpg",
    credit: "NOAA Great Lakes Environmental Research Laboratory (public domain)",
    licence: "Public domain",
    category: "beach",
    sites: [
      ["Alpena", 45.0597, -83.4236, numbered("apn0", [1, 2, 3, 4, 5])],
      ["Chicago", 41.9165, -87.5721, numbered("chi0", [1, 2, 3])],
      ["Michigan City", 41.7286, -86.9125, numbered("mcy0", [1, 2, 3])],
      ["Muskegon", 43.2278, -86.3389, numbered("mkg0", [8])],
      ["Muskegon Pier Light", 43.2267, -86.3414, numbered("mkglight0", [1, 2, 3, 4, 5, 6])],
      ["South Haven", 42.4014, -86.2889, numbered("shv0", [1, 2, 3, 4])],
      ["Spectacle Reef Light", 45.7732, -84.1367, numbered("srl0", [1, 2, 3, 4, 5])],
      ["Thunder Bay Island", 45.0347, -83.1942, numbered("tbi0", [1, 2, 3, 4, 5])],
      ["Toledo Light", 41.8256, -83.1936, numbered("tol2-0", [1, 2, 3, 4])],
      ["White Shoal Light", 45.8422, -85.1353, numbered("wsl0", [1, 2, 3])],
    ],
  },
  {
    url: "https://gml.noaa.gov/webdata/{}.jpg",
    credit: "NOAA Global Monitoring Laboratory, Boulder, Colorado (public domain)",
    licence: "Public domain",
    category: "landmark",
    sites: [
      [
        "Barrow Observatory",
        71.323,
        -156.611,
        {
          "brw/webcam/archive": "station",
          "brw/webcam/town": "Utqiaġvik",
          "brw/webcam/tower": "from the tower",
          "brw/webcam/albedo_rack": "albedo rack",
          "brw/webcam/solar_rad": "solar instruments",
        },
      ],
      [
        "Mauna Loa Observatory",
        19.536,
        -155.576,
        {
          "mlo/webcam/deckcam": "deck",
          "mlo/webcam/gatecam": "gate",
          "mlo/webcam/northcam": "north",
          "mlo/webcam/swcam": "south-west",
        },
      ],
      ["South Pole Observatory", -89.98, -24.8, { "spo/webcam/cmdlfullsize": "" }],
    ],
  },
  {
    url: "https://volcview.wr.usgs.gov/ashcam-api/images/webcams/{}",
    credit: "U.S. Geological Survey (public domain) and its partners",
    licence: "Public domain, except partners' cameras",
    category: "mountain",
    sites: [
      [
        "Kīlauea",
        19.421,
        -155.287,
        { "kilauea-f1-cam/current.jpg": "camera F1", "kilauea-kw-cam/current.jpg": "camera KW" },
      ],
      ["Mount St. Helens", 46.2192, -122.1923, { "msh-GUAC/current.jpeg": "station GUAC" }],
      ["Mount St. Helens", 46.2155, -122.1763, { "msh-SUG/current.jpeg": "station SUG" }],
      [
        "Mount St. Helens",
        46.2753,
        -122.2183,
        {
          "msh-edifice/current.jpeg": "from the north",
          "msh-dome/current.jpeg": "dome",
          "msh-glacierfront/current.jpeg": "glacier",
          "msh-loowitfan/current.jpeg": "Loowit Fan",
          "msh-nf100/current.jpeg": "NF100",
          "msh-spiritlake/current.jpeg": "Spirit Lake",
          "msh-splblockage/current.jpeg": "Spirit Lake blockage",
        },
      ],
    ],
  },
  {
    url: "https://www.comune.venezia.it/sites/default/files/publicCPSM2/webcam/{}.jpg",
    page: "https://www.comune.venezia.it/it/content/webcam-0",
    credit: "Comune di Venezia, Centro Previsioni e Segnalazioni Maree (CC BY 3.0 IT)",
    licence: "CC-BY-3.0-IT",
    category: "city",
    sites: [
      ["Murano lighthouse", 45.4555, 12.359, numbered("muranoweb", [1, 2, 3])],
      ["Rialto", 45.4368, 12.3344, numbered("rialtoweb", [1, 2])],
      ["St Mark's Basin", 45.4307, 12.3363, numbered("saluteweb", [1, 2])],
      ["St Mark's Clocktower", 45.4344, 12.3387, numbered("smarcoweb", [1, 2, 3])],
    ],
  },
  {
    url: "https://www.wien.gv.at/{}.jpeg",
    credit: "Stadt Wien – wien.gv.at (CC BY 4.0)",
    licence: "CC-BY-4.0",
    category: "city",
    sites: [
      ["Vienna City Hall", 48.2108, 16.3573, { "webcam-rturm/rturm1": "Donau City" }],
      ["Favoriten water tower", 48.1717, 16.3488, { "webcam-wturm/wturm2": "Simmering" }],
    ],
  },
];

/** As the rows of a list that was read from a file. */
export const UNLISTED_ROWS = PUBLISHERS.flatMap(({ url, sites, ...terms }) =>
  sites.flatMap(([name, lat, lng, views]) =>
    Object.entries(views).map(([part, view]) => ({
      ...terms,
      title: view ? `${name}, ${view}` : name,
      lat: String(lat),
      lng: String(lng),
      url: url.replaceAll("{}", part),
    })),
  ),
);
