import { fingersOn } from "../touch.js";

const BOW_TIE = [
  { x: 70, y: 210 },
  { x: 220, y: 300 },
  { x: 220, y: 210 },
  { x: 70, y: 300 },
];

async function chooseTool({ tap }, key) {
  await tap("measure.more");
  await tap(key);
}

async function landTools(visitor) {
  const { tap, see, stop, closeDialog, visitDialog } = visitor;
  await tap("measure.tools.split");
  await tap("divide.more");
  await stop("measure-split");
  await visitDialog("divide.result", "measure-split-result");
  await tap("divide.by.percent", "radio");
  await tap("measure.done");
  await see("divide.errors.notPercentages");
  await stop("measure-split-percent");
  await closeDialog();
  await tap("divide.leave");
  for (const name of ["offset", "subtract"]) {
    await chooseTool(visitor, `measure.tools.${name}`);
    await visitor.find("divide.leave").waitFor();
    await stop(`measure-${name}`);
    await tap("divide.leave");
  }
}

async function exactShapes(visitor) {
  const { page, tab, tap, see, stop, closeDialog } = visitor;
  await tab("Measure");
  await chooseTool(visitor, "measure.tools.rectangle");
  await stop("measure-rectangle");
  await tap("measure.rectangle.type");
  await stop("measure-rectangle-size");
  await closeDialog();
  await tap("common.cancel");
  await chooseTool(visitor, "measure.tools.deed");
  await page.getByRole("textbox").first().fill("0° 99; 90° 99; 180° 99; 270° 97");
  await stop("measure-deed");
  await tap("measure.paste.draw");
  await see("measure.move.turnBy");
  await stop("measure-move");
  await tap("measure.clear");
}

async function area(visitor) {
  const { page, tab, tap, see, stop, type, closeDialog, visitDialog } = visitor;
  await tab("Measure");
  await page.getByTestId("measure-canvas").locator("canvas").waitFor();
  await stop("measure-empty");
  const fingers = await fingersOn(page);
  for (const spot of BOW_TIE) await fingers.tap(spot);
  await see("measure.problems.crossing");
  await stop("measure-crossing");
  await tap("measure.undo");
  await stop("measure-area");
  await visitDialog("saved.size.perimeter", "measure-units");
  await tap("measure.more");
  await stop("measure-tools");
  await tap("measure.tools.cutOut");
  await stop("measure-cut-out");
  await tap("measure.done");
  await landTools(visitor);
  await chooseTool(visitor, "measure.tools.type");
  await tap("measure.typed.add");
  await stop("measure-typed-point");
  await closeDialog();
  await tap("common.save");
  await type("Sample notes");
  await tap("common.save");
  await see("saved.form.empty");
  await stop("measure-save");
  await tap("common.cancel");
  await see("saved.form.discardMessage");
  await stop("measure-discard");
  await tap("common.cancel");
  await page.getByRole("textbox").first().fill("Sample field");
  await tap("common.save");
  await visitor.visitToast("saved.form.saved", "measure-toast");
}

async function distance(visitor) {
  const { tap, stop } = visitor;
  await tap("units.kind.distance", "radio");
  await chooseTool(visitor, "measure.tools.trace");
  await stop("measure-trace");
  await tap("common.cancel");
  await chooseTool(visitor, "measure.tools.position");
  await tap("measure.gps.addHere");
  await stop("measure-position");
  await tap("measure.done");
  await chooseTool(visitor, "measure.tools.walk");
  await tap("measure.gps.pause");
  await stop("measure-walk");
  await tap("measure.gps.finish");
  await stop("measure-distance");
  await chooseTool(visitor, "measure.tools.peg");
  await stop("measure-peg");
  await tap("measure.done");
}

async function circle({ tap, see, stop, type }) {
  await tap("units.kind.circle", "radio");
  await tap("measure.radius.set");
  await type("0");
  await tap("measure.done");
  await see("measure.radius.outOfRange");
  await stop("measure-radius");
  await type("1250");
  await tap("measure.done");
  await stop("measure-circle");
  await tap("measure.fold");
  await stop("measure-folded");
  await tap("measure.unfold");
}

async function reopening({ tab, tap, see, stop, closeDialog }) {
  await tab("Saved");
  await tap(/Sample wood[^\d]*$/);
  await tap("saved.editShape");
  await see("measure.simplify.title");
  await stop("measure-simplify");
  await closeDialog();
  await tab("Saved");
  await tap(/Sample pasture[^\d]*$/);
  await tap("saved.editShape");
  await see("saved.replace.title");
  await stop("measure-replace");
  await tap("saved.form.discard");
  await see("saved.size.net");
  await stop("measure-reopened");
}

export const measuringLegs = { area, exactShapes, distance, circle, reopening };
