// Each change rejects if a write fails.
import { OWN_UNIT_FORMAT } from "../../utils/units/ownUnit";
import { createRecordStore } from "../saved/recordStore";

const store = createRecordStore("ownUnit", OWN_UNIT_FORMAT, "ownUnits");

export const useOwnUnitsStore = store.useStore;
export const loadOwnUnits = store.load;
export const saveOwnUnit = store.save;
export const restoreOwnUnits = store.restore;
export const removeOwnUnit = ({ id }) => store.remove([id]);
