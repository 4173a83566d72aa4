// Every colour, size and motion value of the app. Sizes are phone points; scale.js enlarges them on tablets.

export const BASE_REM = 16;
export const TABLET = { shortSide: 600, factor: 1.2 };
export const TOUCH_TARGET = 44;
// Text grows with the user's setting up to `most`, and less on a screen that would then hold shorter lines than
// `narrowest` points do at the usual size.
export const TEXT_SCALE = { most: 1.6, narrowest: 243 };

// Colours used for text keep 4.5:1 even on glass over a black picture; the `…Bright` ones are for glows and icons.
export const COLORS = {
  ink: "#1C1C1E",
  body: "#3C3C43",
  subtle: "#515156",
  white: "#FFFFFF",
  black: "#000000",
  page: "#F2F2F7",
  space: "#070B18",
  action: "#0050B3",
  actionBright: "#007AFF",
  actionTint: "#EFF6FF",
  success: "#166534",
  successBright: "#34C759",
  successTint: "#F0FDF4",
  caution: "#92400E",
  cautionTint: "#FEF3C7",
  danger: "#B3170E",
  dangerBright: "#FF3B30",
  dangerTint: "#FEECEB",
  premium: "#4B49C4",
  premiumTint: "#ECECFB",
  track: "rgba(120,120,128,0.16)",
  outline: "rgba(120,120,128,0.3)",
  divider: "rgba(0,0,0,0.08)",
  glass: "rgba(255,255,255,0.86)",
  glassEdge: "rgba(255,255,255,0.5)",
  smoke: "rgba(0,0,0,0.78)",
  backdrop: "rgba(0,0,0,0.45)",
};

// The first colour of each kind is its tool's colour.
export const SHAPE_COLORS = {
  area: ["#F97316", "#EAB308", "#84CC16", "#14B8A6", "#A855F7"],
  distance: ["#3B82F6", "#8B5CF6", "#EC4899", "#F59E0B", "#06B6D4"],
  circle: ["#EF4444", "#F97316", "#FBBF24", "#84CC16", "#22D3EE"],
};

// What a user can choose for a shape or a group.
export const PALETTE = {
  red: "#EF4444",
  orange: "#F97316",
  yellow: "#EAB308",
  green: "#84CC16",
  teal: "#14B8A6",
  blue: "#3B82F6",
  purple: "#A855F7",
  pink: "#EC4899",
  brown: "#A16207",
};

export const WEBCAM_COLORS = { city: "#A855F7", beach: "#22D3EE", mountain: "#84CC16", landmark: "#F97316" };

// Three strokes of one colour make a glowing line.
export const GLOW_STROKES = [
  { width: 12, opacity: 0.15 },
  { width: 8, opacity: 0.25 },
  { width: 3, opacity: 1 },
];
export const SHAPE_FILL_OPACITY = 0.15;

export const FONTS = { regular: "Inter_400Regular", semibold: "Inter_600SemiBold", bold: "Inter_700Bold" };

export const TYPE = {
  heading: { size: 24, line: 30 },
  title: { size: 20, line: 26 },
  section: { size: 17, line: 22 },
  base: { size: 15, line: 21 },
  label: { size: 13, line: 18 },
  caption: { size: 12, line: 16 },
  tiny: { size: 11, line: 14 },
};

export const RADII = { pill: 6, segment: 9, field: 12, button: 14, panel: 20 };

export const BLUR = { panel: 35, backdrop: 40 };

export const SHADOWS = {
  panel: "0 6px 20px rgba(0,0,0,0.2)",
  control: "0 2px 8px rgba(0,0,0,0.14)",
};

export const MOTION = { spring: { damping: 20, stiffness: 300, mass: 0.6 }, fadeMs: 200, noticeMs: 3000, undoMs: 8000 };
