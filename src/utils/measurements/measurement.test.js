import { SAMPLE_ORIGIN, sampleMeasurement, squareAt } from "../../../test/sampleMeasurements";
import { DRAFT_FORMAT } from "../measure/draftFormat";
import { drawingOf, shapeOf } from "../measure/drawing";
import { FAVORITE_FORMAT } from "../saved/favorite";
import { createMeasurement, reviseMeasurement } from "./measurement";
import { DETAIL_FIELDS, MEASUREMENT_FORMAT, SHAPE_FIELDS } from "./schema";

const field = sampleMeasurement();
const throughJson = (data) => JSON.parse(JSON.stringify(data));

test("a field that is added to the tables goes through the drawing, its draft, an edit and storage", () => {
  Object.assign(SHAPE_FIELDS, { dashed: null });
  Object.assign(DETAIL_FIELDS, { crop: null });
  try {
    const saved = createMeasurement({ ...field, dashed: [2], crop: "Barley", undeclared: true });
    const draft = DRAFT_FORMAT.read(throughJson(drawingOf(saved)));
    const edited = reviseMeasurement(saved, shapeOf(draft));
    expect(MEASUREMENT_FORMAT.read(throughJson(edited))).toEqual({ ...field, dashed: [2], crop: "Barley" });
  } finally {
    delete SHAPE_FIELDS.dashed;
    delete DETAIL_FIELDS.crop;
  }
});

test("fields of a later release outlast reading, a new name and a new shape", () => {
  const stored = MEASUREMENT_FORMAT.read({ ...field, soil: { ph: 6.5 } });
  const edited = reviseMeasurement(stored, { name: "B", points: squareAt(SAMPLE_ORIGIN, 50) });
  expect(edited).toMatchObject({ name: "B", soil: { ph: 6.5 }, areaM2: expect.closeTo(2500, 0) });
});

test("a detail can be taken away, and a new shape takes the old one's cut-outs with it", () => {
  const own = sampleMeasurement({ color: "#112233", holes: [squareAt(SAMPLE_ORIGIN, 10)] });
  expect(reviseMeasurement(own, { color: undefined, points: field.points })).toStrictEqual(field);
});

test("version 1's longitudes past 180 come into range, and version 2 has none", () => {
  const points = [179, 181, 180].map((lng, lat) => ({ lat, lng }));
  const longitudes = (shape) => shape.points.map(({ lng }) => lng);
  expect(longitudes(MEASUREMENT_FORMAT.read({ ...field, points }, 1))).toEqual([179, -179, 180]);
  expect(longitudes(DRAFT_FORMAT.read({ ...drawingOf(field), points }, 1))).toEqual([179, -179, 180]);
  expect(() => MEASUREMENT_FORMAT.read({ ...field, points }, 2)).toThrow();
});

test("each kind of record has its own version, and refuses a later one", () => {
  const favorite = { id: "a", name: "Gate", ...SAMPLE_ORIGIN, createdAt: field.createdAt };
  expect(FAVORITE_FORMAT.read(favorite, 1)).toMatchObject(favorite);
  expect(() => FAVORITE_FORMAT.read(favorite, FAVORITE_FORMAT.version + 1)).toThrow("Unknown record format");
  expect(() => MEASUREMENT_FORMAT.read(field, MEASUREMENT_FORMAT.version + 1)).toThrow("Unknown record format");
});
