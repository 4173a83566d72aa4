/** A name in one spelling: ESRI's "D_OSGB_1936" is EPSG's "OSGB 1936". */
export const nameKey = (name) =>
  String(name)
    .toLowerCase()
    .replace(/^\W*(d|gcs)_|[ _]ensemble$/g, "")
    .replace(/[^a-z0-9+]/g, "")
    // Romania's files still carry the name that EPSG has withdrawn.
    .replace("dealulpiscului1970", "pulkovo194258");
