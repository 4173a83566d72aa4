// What people call some places for short, which no source has. Model-compiled.
const SHORT_NAMES = {
  "island Hawaii": "Big Island,Hawaii Island,Big Island of Hawaii",
  "region Balearic Islands": "Balearics,Balearen,Baleares,Baleari,Baleary,Балеары",
  "region Canary Islands": "Canaries,Kanaren,Canarie,Канары,Канари",
  "sea Adriatic Sea": "Adriatic,Adriático,Adriatique,Adria,Adriatyk,Адриатика",
  "sea Aegean Sea": "Aegean,Egeo,Égée,Ägäis",
  "sea Arctic Ocean": "Arctic,Ártico,Arctique,Arktis,Artide,Арктика,Arktyka,北極,북극",
  "sea Atlantic Ocean": "Atlantic,Atlantique,Atlantik,Atlantyk,Атлантика",
  "sea Baltic Sea": "Baltic,Báltico,Baltique,Bałtyk,Балтика",
  "sea Caribbean Sea": "Caribbean,Caribe,Caraïbes,Karibik,Caraibi,Karaiby,Карибы",
  "sea Mediterranean Sea": "Mediterranean,Mediterráneo,Méditerranée,Средиземноморье",
  "sea Pacific Ocean": "Pacific,Pacífico,Pacifique,Pazifik,Pacyfik",
};

export const shortNamesOf = ({ kind, names: [name] }) => SHORT_NAMES[`${kind} ${name}`]?.split(",") ?? [];
