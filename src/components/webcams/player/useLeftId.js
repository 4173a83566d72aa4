import { useSettled } from "../../../state/app/useSettled";

const SWITCH_MS = 400;

/**
 * The id of the camera just left, until the pages have slid, and otherwise null. Closing its player, opening the next
 * and drawing the shelves wait for that, so that the new picture moves first.
 */
export function useLeftId(currentId) {
  const restingId = useSettled(currentId, SWITCH_MS);
  return restingId === currentId ? null : restingId;
}
