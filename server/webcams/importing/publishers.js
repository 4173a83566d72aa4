/**
 * Publishers' own open lists. In `fields`, {name} stands for that field of the publisher's record. A file is known by
 * having the fields of `knownBy`, and a record with any value of `skipIf` is left out. One with every value of
 * `video.if` has a stream at `video.url`, and its still serves as the thumbnail.
 */
export const PUBLISHERS = [
  {
    name: "usgs-rivers",
    url: "https://api.waterdata.usgs.gov/nims/v0/cameras",
    subject: "Rivers in the United States",
    credit: "U.S. Geological Survey (public domain)",
    licence: "Public domain",
    knownBy: ["camId", "smallDir"],
    fields: { title: "{camName}", lat: "{lat}", lng: "{lng}", url: "{smallDir}{camId}_newest.jpg" },
    skipIf: { hideCam: true },
  },
  {
    name: "usgs-volcanoes",
    url: "https://volcview.wr.usgs.gov/ashcam-api/webcamApi/webcams",
    subject: "Volcanoes",
    credit: "U.S. Geological Survey (public domain) and its partners",
    licence: "Public domain, except partners' cameras",
    knownBy: ["webcamCode"],
    fields: {
      title: "{webcamName}",
      lat: "{latitude}",
      lng: "{longitude}",
      url: "{currentImageUrl}",
      page: "{externalUrl}",
      category: "mountain",
    },
    skipIf: { isPublic: "N", hasImages: "N" },
  },
  {
    name: "noaa-buoys",
    url: "https://www.ndbc.noaa.gov/buoycams.php",
    subject: "Buoys at sea",
    credit: "NOAA National Data Buoy Center (public domain)",
    licence: "Public domain",
    knownBy: ["id", "name", "lat", "lng", "img", "width", "height"],
    fields: {
      title: "{name}",
      lat: "{lat}",
      lng: "{lng}",
      url: "https://www.ndbc.noaa.gov/buoycam.php?station={id}",
      category: "beach",
    },
    skipIf: { img: null },
  },
  {
    name: "czech-weather",
    url: "https://produkty.chmi.cz/webkamery/webcams.json",
    subject: "Weather cameras in Czechia",
    credit: "Czech Hydrometeorological Institute (CC BY 4.0)",
    licence: "CC-BY-4.0",
    knownBy: ["file", "pobocka"],
    fields: {
      title: "{name}",
      lat: "{lat}",
      lng: "{lon}",
      url: "https://produkty.chmi.cz/webkamery/input_data/kam/{file}.jpg",
      elevation: "{vyska}",
      country: "CZ",
    },
  },
  {
    name: "meteogalicia",
    url: "https://servizos.meteogalicia.gal/mgrss/observacion/jsonCamaras.action",
    subject: "Weather cameras in Galicia",
    credit: "MeteoGalicia (CC BY-SA 4.0)",
    licence: "CC-BY-SA-4.0",
    knownBy: ["imaxeCamara"],
    fields: { title: "{nomeCamara}", lat: "{lat}", lng: "{lon}", url: "{imaxeCamara}", place: "{concello}" },
  },
  {
    name: "norway-roads",
    url: "https://ogckart-sn1.atlas.vegvesen.no/ogc/features/v1/collections/datex_3_1:CctvSimple/items?f=application%2Fgeo%2Bjson&limit=2000",
    subject: "Road cameras in Norway",
    credit: "Statens vegvesen (NLOD)",
    licence: "NLOD",
    knownBy: ["STILL_IMAGE_URL", "STILL_IMAGE_SERVICE_LEVEL"],
    fields: {
      title: "{ROAD_NUMBER} {DESCRIPTION}",
      lat: "{lat}",
      lng: "{lng}",
      url: "{STILL_IMAGE_URL}",
      category: "traffic",
      country: "NO",
    },
    // The list says which cameras have a stream, but not where. Several open projects give this address alike.
    video: {
      if: { VIDEO_SERVICE_LEVEL: 1, VIDEO_ENCODING_STANDARD: "hls" },
      url: "https://kamera.vegvesen.no/public/{CAMERA_ID}/manifest.m3u8",
    },
  },
];
