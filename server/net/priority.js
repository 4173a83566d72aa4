// Why a camera is asked: for nobody, for a list on someone's screen, for the player, or for its Retry button.
// A check that has begun takes its next steps at one above its own level, so that checks end before others start.
export const PRIORITY = { routine: 0, listed: 2, opened: 4, retried: 6 };

export const isRoutine = (priority) => priority < PRIORITY.listed;

/** Whether nobody chose this very camera. */
export const isUnasked = (priority) => priority < PRIORITY.opened;
