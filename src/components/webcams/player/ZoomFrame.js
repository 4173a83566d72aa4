import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useTranslation } from "../../../state/app/languageStore";
import { isPanorama } from "../../../utils/webcams/zoom";
import Chip from "../../common/Chip";
import RoundButton from "../../common/RoundButton";
import { SpringView } from "../../common/spring";
import { StageLayout } from "./stageLayout";
import { useZoom } from "./useZoom";

/** Shows its picture whole, until the viewer zooms in. */
export default function ZoomFrame({ aspect, isEnabled, children }) {
  const { t } = useTranslation();
  const { frame, cornerInset, isFilling, onTap } = useContext(StageLayout);
  const box = { width: frame.width, height: frame.height, aspect };
  const { gesture, layers, isZoomed, toggle } = useZoom(box, isEnabled, onTap);
  const picture = layers.reduceRight(
    (inner, layer) => <SpringView style={[StyleSheet.absoluteFill, layer]}>{inner}</SpringView>,
    children,
  );

  function button() {
    if (isZoomed) return <RoundButton icon="remove" look="glass" label={t("webcams.zoomOut")} onPress={toggle} />;
    if (isPanorama(box)) return <Chip icon="swap-horizontal" title={t("webcams.panorama")} onPress={toggle} />;
    return !isFilling && <RoundButton icon="add" look="glass" label={t("webcams.zoomIn")} onPress={toggle} />;
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="absolute inset-0 overflow-hidden">
          <View pointerEvents="none" className="flex-1">
            {picture}
          </View>
        </View>
      </GestureDetector>
      {isEnabled && (
        <View className="absolute" style={cornerInset}>
          {button()}
        </View>
      )}
    </>
  );
}
