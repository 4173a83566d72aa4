// A check that has begun takes its next steps at one above its own level, so that checks end before others start.
export const PRIORITY = { routine: 0, listed: 2, opened: 4 };
