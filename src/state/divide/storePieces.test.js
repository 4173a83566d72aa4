import { boxAt } from "../../../test/sampleFields";
import { sampleMeasurement } from "../../../test/sampleMeasurements";
import { useEntitlementStore } from "../billing/entitlementStore";
import { useMeasurementsStore } from "../saved/measurementsStore";
import { storePieces } from "./storePieces";

test("pieces join their source's group without its declared area, or else the working group", async () => {
  useEntitlementStore.setState({ isPremium: true });
  const piece = { ...boxAt(0, 0, 50, 100), name: "Half" };
  const source = sampleMeasurement({ groupId: "farm", declaredAreaM2: 10_000 });
  for (const originals of [[source], []]) await storePieces([piece], { originals, workingGroup: { id: "site" } });
  const stored = useMeasurementsStore.getState().measurements;
  expect(stored.map(({ groupId, declaredAreaM2 }) => [groupId, declaredAreaM2])).toEqual([
    ["farm", undefined],
    ["site", undefined],
  ]);
});
