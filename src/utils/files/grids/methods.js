// The projections that are placed. A system with any other is refused.
//   epsg    EPSG's codes for the method
//   names   what a .prj calls it; the first is written
//   writes  the parameters of a .prj, by proj4's names
//   proj    its proj4 definition, where that is not "+proj=KEY"
const ORIGIN = { x_0: "False_Easting", y_0: "False_Northing", lon_0: "Central_Meridian", lat_0: "Latitude_Of_Origin" };
const SCALED = { ...ORIGIN, k_0: "Scale_Factor" };
const PARALLELS = { lat_1: "Standard_Parallel_1", lat_2: "Standard_Parallel_2" };
const CENTER = { ...ORIGIN, lon_0: "Longitude_Of_Center", lat_0: "Latitude_Of_Center" };
const OBLIQUE = { ...CENTER, k_0: "Scale_Factor", alpha: "Azimuth" };
const SKEWED = { ...OBLIQUE, gamma: "XY_Plane_Rotation" };
const KROVAK = { ...OBLIQUE, lat_1: "Pseudo_Standard_Parallel_1" };

export const METHODS = {
  tmerc: { epsg: [9807], names: ["Transverse_Mercator", "Gauss_Kruger"], writes: SCALED },
  tmercSouth: {
    epsg: [9808],
    names: ["Transverse_Mercator_South_Orientated"],
    writes: SCALED,
    proj: () => "+proj=tmerc",
    turn: ([x, y]) => [-x, -y],
  },
  lcc: {
    epsg: [9801, 9802],
    names: ["Lambert_Conformal_Conic", "Lambert_Conformal_Conic_1SP", "Lambert_Conformal_Conic_2SP"],
    writes: { ...SCALED, ...PARALLELS },
  },
  aea: { epsg: [9822], names: ["Albers", "Albers_Conic_Equal_Area"], writes: { ...ORIGIN, ...PARALLELS } },
  laea: { epsg: [9820], names: ["Lambert_Azimuthal_Equal_Area"], writes: ORIGIN },
  sterea: { epsg: [9809], names: ["Double_Stereographic", "Oblique_Stereographic"], writes: SCALED },
  cass: { epsg: [9806], names: ["Cassini", "Cassini_Soldner"], writes: ORIGIN },
  poly: { epsg: [9818], names: ["Polyconic"], writes: ORIGIN },
  nzmg: { epsg: [9811], names: ["New_Zealand_Map_Grid"], writes: { ...ORIGIN, lon_0: "Longitude_Of_Origin" } },
  col_urban: { epsg: [1052], names: ["IGAC_Plano_Cartesiano", "Colombia_Urban"], writes: { ...CENTER, h_0: "Height" } },
  merc: {
    epsg: [9804, 9805],
    names: ["Mercator", "Mercator_1SP", "Mercator_2SP"],
    writes: { ...SCALED, lat_1: PARALLELS.lat_1 },
    proj: ({ lat_1 }) => `+proj=merc ${lat_1 ? `+lat_ts=${lat_1}` : ""}`,
  },
  webMercator: {
    epsg: [1024],
    names: ["Mercator_Auxiliary_Sphere", "Popular_Visualisation_Pseudo_Mercator"],
    writes: { ...ORIGIN, lat_0: PARALLELS.lat_1 },
    fixed: { Auxiliary_Sphere_Type: 0 },
    proj: () => "+proj=merc",
    earth: "+a=6378137 +b=6378137 +nadgrids=@null",
  },
  omercOrigin: {
    epsg: [9812],
    names: [
      "Rectified_Skew_Orthomorphic_Natural_Origin",
      "Hotine_Oblique_Mercator_Azimuth_Natural_Origin",
      "Hotine_Oblique_Mercator",
    ],
    writes: SKEWED,
    proj: ({ lon_0 }) => `+proj=omerc +no_uoff +lonc=${lon_0}`,
  },
  omercCenter: {
    epsg: [9815],
    names: [
      "Rectified_Skew_Orthomorphic_Center",
      "Hotine_Oblique_Mercator_Azimuth_Center",
      "Oblique_Mercator",
      "Swiss_Oblique_Cylindrical",
    ],
    writes: SKEWED,
    proj: ({ lon_0, alpha }) => (alpha === 90 ? "+proj=somerc" : `+proj=omerc +lonc=${lon_0}`),
  },
  krovak: {
    epsg: [1041],
    names: ["Krovak", "Krovak_North_Orientated"],
    writes: KROVAK,
    fixed: { X_Scale: -1, Y_Scale: 1, XY_Plane_Rotation: 90 },
  },
  // Surveyors give a southing and a westing. `turn` gives the easting and northing, and undoes itself.
  krovakSouth: {
    epsg: [9819],
    names: ["Krovak"],
    writes: KROVAK,
    fixed: { X_Scale: 1, Y_Scale: 1, XY_Plane_Rotation: 0 },
    proj: () => "+proj=krovak",
    turn: ([x, y]) => [-y, -x],
  },
};

/** Degrees and metres. A longitude counts from the system's own prime meridian. */
export const PARAMETERS = ["lon_0", "lat_0", "x_0", "y_0", "k_0", "lat_1", "lat_2", "alpha", "gamma", "h_0"];

/** A method's parameters with their defaults, in one form for all the ways in which they can be stated. */
export function completeParameters(method, given) {
  const all = { k_0: 1, ...given };
  if (method === "lcc" || method === "aea") {
    const first = all.lat_1 ?? all.lat_0 ?? 0;
    [all.lat_1, all.lat_2] = [first, all.lat_2 ?? first].sort((a, b) => a - b);
  }
  if (method.startsWith("omerc")) {
    all.alpha = ((all.alpha ?? 90) + 360) % 360;
    all.gamma = ((all.gamma ?? all.alpha) + 360) % 360;
  }
  return Object.fromEntries(Object.keys(METHODS[method].writes).map((name) => [name, all[name] ?? 0]));
}
