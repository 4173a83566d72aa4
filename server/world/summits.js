// Mountains and the like that people search for. As the rows of landmarks.js, and model-compiled too, to about 1 km.
export const SUMMITS = {
  AT: [["Grossglockner", 47.0745, 12.6939, "Großglockner"]],
  CH: [
    ["Matterhorn", 45.9764, 7.6586, "Cervin,Cervino,Маттерхорн,マッターホルン"],
    ["Eiger", 46.5776, 8.0054],
    ["Jungfrau", 46.5368, 7.9626],
  ],
  DE: [["Zugspitze", 47.4211, 10.9853]],
  ES: [["Teide", 28.2724, -16.6425, "El Teide,Mount Teide"]],
  FR: [["Mont Blanc", 45.8326, 6.8652, "Monte Bianco,Монблан"]],
  GB: [["Ben Nevis", 56.7969, -5.0036]],
  IT: [
    ["Mount Etna", 37.751, 14.9934, "Etna,Ätna,Этна"],
    ["Mount Vesuvius", 40.8214, 14.426, "Vesuvius,Vesuvio,Vesuv,Vésuve,Везувий"],
  ],
  JP: [["Mount Fuji", 35.3606, 138.7274, "Fujisan,富士山"]],
  NP: [["Mount Everest", 27.9881, 86.925, "Everest"]],
  TZ: [["Mount Kilimanjaro", -3.0758, 37.3533, "Kilimanjaro"]],
  US: [
    ["Kīlauea", 19.4069, -155.2834],
    ["Mount Rainier", 46.8529, -121.7604],
    ["Mount St. Helens", 46.1914, -122.1956, "Mount Saint Helens"],
    ["Old Faithful", 44.4605, -110.8281],
  ],
};
