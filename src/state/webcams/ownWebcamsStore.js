import { newCreationTime, newId } from "../../services/app/ids";
import { OWN_WEBCAM_FORMAT } from "../../utils/webcams/ownWebcam";
import { createRecordStore } from "../saved/recordStore";

const store = createRecordStore("ownWebcam", OWN_WEBCAM_FORMAT, "records");

export const useOwnWebcamsStore = store.useStore;
export const loadOwnWebcams = store.load;

/** Adds a camera, or replaces the one whose `id` it has. Rejects if the write fails. */
export const saveOwnWebcam = (fields) => store.put(() => [{ id: newId(), createdAt: newCreationTime(), ...fields }]);

/** Resolves to `undo()`. */
export const removeOwnWebcam = (id) => store.remove([id]);

/** Adds those of a backup's cameras that are not here yet, and resolves to them. */
export const restoreOwnWebcams = (records) =>
  store.put((kept) => {
    const ids = new Set(kept.map(({ id }) => id));
    return records.filter(({ id }) => !ids.has(id) && ids.add(id));
  });
