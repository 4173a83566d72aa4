export const ImpactFeedbackStyle = { Light: "light", Medium: "medium", Heavy: "heavy" };
export const NotificationFeedbackType = { Success: "success", Warning: "warning", Error: "error" };

const played = [];

/** What the phone has played since this was last asked. */
export const takeHaptics = () => played.splice(0);

const player = (kinds) => async (kind) => {
  if (!Object.values(kinds).includes(kind)) throw new Error(`Unknown feedback: ${kind}`);
  played.push(kind);
};

export const impactAsync = player(ImpactFeedbackStyle);
export const notificationAsync = player(NotificationFeedbackType);
