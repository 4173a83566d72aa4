import "./global.css";
import { rem } from "nativewind";
import { Dimensions } from "react-native";
import { BASE_REM, TABLET } from "./tokens";

const { width, height } = Dimensions.get("window");
const FACTOR = Math.min(width, height) >= TABLET.shortSide ? TABLET.factor : 1;

// Classes are in rem, so they follow this. On the web, rem starts at the browser's own text size.
rem.set(Math.max(rem.get(), BASE_REM) * FACTOR);

/** A size for a style object or a prop, enlarged on tablets as classes are. */
export const scaled = (points) => Math.round(points * FACTOR);
