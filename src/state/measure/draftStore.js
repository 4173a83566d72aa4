// Keeps a premium user's unsaved drawing across a restart. A free user's is never stored.
import { AppState } from "react-native";
import * as v from "valibot";
import { askBeforeLeaving } from "../../services/device/leaving";
import { createCollection } from "../../services/storage/collection";
import { MAX_RADIUS_M } from "../../utils/measure/drawing";
import { startHistory } from "../../utils/measure/history";
import { currentDrawing, useDrawingStore } from "./drawingStore";
import { useEntitlementStore } from "../billing/entitlementStore";
import { translate } from "../app/languageStore";
import { postNotice } from "../app/noticeStore";

const ID = "current";
const DELAY_MS = 500;

const PointSchema = v.object({ lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)), lng: v.number() });
const DraftSchema = v.pipe(
  v.object({
    kind: v.picklist(["area", "distance", "circle"]),
    points: v.array(PointSchema),
    holes: v.array(v.array(PointSchema)),
    radiusM: v.nullable(v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_RADIUS_M))),
    activeRing: v.pipe(v.number(), v.integer(), v.minValue(0)),
    measurementId: v.nullable(v.string()),
  }),
  v.check(({ kind, holes, radiusM, activeRing }) => activeRing <= holes.length && (kind !== "circle" || radiusM > 0)),
);

const collection = createCollection("draft", (data) => v.parse(DraftSchema, data));

let timer = null;
let hasStoredDraft = false;
let hasWarned = false;
let stopFollowing;

async function store() {
  clearTimeout(timer);
  timer = null;
  const drawing = currentDrawing();
  try {
    if (drawing.points.length === 0) {
      if (hasStoredDraft) await collection.remove([ID]);
    } else if (useEntitlementStore.getState().isPremium) {
      hasStoredDraft = true;
      await collection.write([{ id: ID, ...drawing }]);
    }
    hasWarned = false;
  } catch {
    if (!hasWarned) postNotice(translate("common.writeFailed"));
    hasWarned = true;
  }
}

// Not restarted by each change, so that a steady run of taps or fixes is still written.
function storeSoon() {
  timer ??= setTimeout(store, DELAY_MS);
  timer.unref?.();
}

// A drawing that was saved or cleared goes at once, or a restart could offer it a second time.
function followEdit({ past, present, future }) {
  if (present.points.length > 0) storeSoon();
  else if (past.length + future.length > 0) store();
}

// Browser tabs share one draft, so the tab that is about to reload writes its own once more.
function wouldLeavingLoseDrawing() {
  if (currentDrawing().points.length === 0) return false;
  const isUnstored = hasWarned || !useEntitlementStore.getState().isPremium;
  store();
  return isUnstored;
}

function followChanges() {
  const stops = [
    askBeforeLeaving(wouldLeavingLoseDrawing),
    useDrawingStore.subscribe(followEdit),
    useEntitlementStore.subscribe(({ isPremium }, before) => isPremium && !before.isPremium && storeSoon()),
  ];
  const appState = AppState.addEventListener("change", () => timer !== null && store());
  return () => {
    stops.forEach((stop) => stop());
    appState?.remove();
    clearTimeout(timer);
    timer = null;
  };
}

/** A stored draft comes back even if premium has since run out. */
export async function loadDraft() {
  stopFollowing?.();
  const [draft] = (await collection.readAll().catch(() => ({ records: [] }))).records;
  hasStoredDraft = Boolean(draft);
  if (draft) useDrawingStore.setState(startHistory(draft));
  stopFollowing = followChanges();
}
