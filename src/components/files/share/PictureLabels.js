import { View } from "react-native";
import { LABEL } from "../../../utils/measure/overlay/labelLayout";
import AppText from "../../common/AppText";

/** Pills from labelLayout, as views: a browser's capture of SVG text loses the app's typeface. */
export default function PictureLabels({ labels }) {
  return labels.map(({ key, text, x, y, width, height }) => (
    <View
      key={key}
      className="absolute items-center justify-center rounded-pill bg-smoke"
      style={{ left: x - width / 2, top: y - height / 2, minWidth: width, height }}
    >
      <AppText
        variant="tiny"
        allowFontScaling={false}
        className="text-white"
        style={{ fontSize: (LABEL.fontSize * height) / LABEL.height }}
      >
        {text}
      </AppText>
    </View>
  ));
}
