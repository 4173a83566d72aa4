// What the overlays are drawn with. A Box and a Caption take one flat style.
export { Text as Caption, View as Box } from "react-native";
export { Circle, G, Path, Rect, Svg, Text } from "react-native-svg";
