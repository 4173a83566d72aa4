/** Gives `current()`: what `create(regions)` made for the regions of this moment. An outdated one is closed. */
export function followRegions(app, atlas, create) {
  let [regions, made] = [atlas.regions, create(atlas.regions)];
  app.addHook("onClose", () => made.close());
  return function current() {
    if (regions !== atlas.regions) {
      made.close();
      [regions, made] = [atlas.regions, create(atlas.regions)];
    }
    return made;
  };
}
