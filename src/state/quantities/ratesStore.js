// Each change rejects if a write fails. Rates need no premium.
import { RATE_FORMAT } from "../../utils/quantities/rate";
import { createRecordStore } from "../saved/recordStore";

const store = createRecordStore("rate", RATE_FORMAT, "rates");

/** `rates` are in order of creation, oldest first. */
export const useRatesStore = store.useStore;
export const loadRates = store.load;
export const saveRate = store.save;
export const restoreRates = store.restore;

/** Shapes and groups keep the id, and so have the rate again after an undo or a restore. Resolves to `undo()`. */
export const removeRate = ({ id }) => store.remove([id]);
