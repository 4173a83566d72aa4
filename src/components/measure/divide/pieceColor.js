import { SHAPE_COLORS } from "../../../theme/tokens";

const [, YELLOW, LIME, TEAL, PURPLE] = SHAPE_COLORS.area;
const COLORS = [TEAL, PURPLE, LIME, YELLOW];

/** The pieces of one share have one colour, which is never the drawing's own. */
export const pieceColor = ({ share, role }) => (role === "strip" ? YELLOW : COLORS[((share ?? 1) - 1) % COLORS.length]);
