// Keeps a premium user's unsaved drawing across a restart. A free user's is never stored.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { askBeforeLeaving } from "../../services/device/leaving";
import { createCollection } from "../../services/storage/collection";
import { endDivision } from "../../utils/divide/division";
import { DRAFT_FORMAT } from "../../utils/measure/draftFormat";
import { startHistory } from "../../utils/measure/history";
import { withChanges } from "../../utils/saved/format";
import { currentDrawing, useDrawingStore } from "./drawingStore";
import { useEntitlementStore } from "../billing/entitlementStore";
import { translate } from "../app/languageStore";
import { postNotice } from "../app/noticeStore";

const ID = "current";
const DELAY_MS = 500;

// On the web this is localStorage, which alone finishes a write while the page is closing.
const collection = createCollection("draft", DRAFT_FORMAT, AsyncStorage);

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
      await collection.write([{ id: ID, ...endDivision(drawing) }]);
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
  if (draft) useDrawingStore.setState(startHistory(withChanges(draft, { id: undefined })));
  stopFollowing = followChanges();
}
