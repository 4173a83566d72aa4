import { Path } from "react-native-svg";

/** Draws what markStrokes.js gave, inside an <Svg>. */
export default function Strokes({ strokes }) {
  return strokes.map((stroke, index) => <Path key={index} fill="none" strokeLinejoin="round" {...stroke} />);
}
