import { Image } from "expo-image";
import { useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { captureView } from "../../../services/files/viewPicture";
import { useTranslation } from "../../../state/app/languageStore";
import { useMapType } from "../../../state/map/useMapType";
import { scaled } from "../../../theme/scale";
import { viewpointOnShapes, drawablePoints, drawableShapes, pictureShapes } from "../../../utils/files/framing";
import { pictureMarks } from "../../../utils/files/pictureMarks";
import { createViewport } from "../../../utils/geo/viewport";
import AppText from "../../common/AppText";
import { mapCredit } from "../../map/mapCredit";
import ScaleBar from "../../map/ScaleBar";
import PictureLabels from "./PictureLabels";
import PictureLegend from "./PictureLegend";
import SizesCaption from "../SizesCaption";
import StillMap from "../StillMap";
import { useShareWords } from "../useShareWords";

// Room for the labels beside the outermost edges, and for the scale bar and the credit.
const PADDING = { top: scaled(44), right: scaled(30), bottom: scaled(56), left: scaled(30) };
const FOOT_HEIGHT = 32;
const SCALE_BAR = { x: scaled(50), y: scaled(18), width: scaled(100), height: scaled(32) };
const NONE = [];

function layOut(drawn, side, textOf) {
  const size = { width: side, height: side };
  const viewpoint = viewpointOnShapes(drawn.shapes, size, PADDING, drawn.points);
  const foot = { x: side / 2, y: side, width: side, height: 2 * scaled(FOOT_HEIGHT) };
  const options = { textOf, avoid: [SCALE_BAR, foot], scale: scaled(100) / 100 };
  return { viewpoint, ...pictureMarks(drawn, createViewport({ ...viewpoint, ...size }), options) };
}

/**
 * Shapes on their map, with labels and a caption. The ref's `capture()` resolves to a JPEG of it, in base64.
 * A live map comes out black in a capture, so the captured card lies over the map and is given its snapshot first.
 */
export default function ShapePicture({ ref, shapes, points = NONE, title, note, mapType: wantedType }) {
  const { t } = useTranslation();
  const ownType = useMapType();
  const mapType = wantedType ?? ownType;
  const { length, warningsOf } = useShareWords();
  const map = useRef(null);
  const card = useRef(null);
  const [side, setSide] = useState(0);
  const [ground, setGround] = useState(null);
  const drawn = useMemo(() => ({ shapes: drawableShapes(shapes), points: drawablePoints(points) }), [shapes, points]);
  const onMap = useMemo(() => pictureShapes(drawn.shapes), [drawn]);
  const layout = side > 0 && layOut(drawn, side, length);
  const isCrowded = layout && (!layout.isWhole || drawn.points.length < points.length);

  useImperativeHandle(ref, () => ({
    async capture() {
      const uri = await map.current.snapshot();
      try {
        await new Promise((onDisplay, onError) => setGround({ source: { uri }, onDisplay, onError }));
        await new Promise((resolve) => requestAnimationFrame(resolve));
        return await captureView(card.current);
      } finally {
        setGround(null);
      }
    },
  }));

  return (
    <View testID="picture" className="-m-4" onLayout={({ nativeEvent }) => setSide(nativeEvent.layout.width)}>
      <View className="absolute inset-x-0 top-0 aspect-square">
        {layout && (
          <StillMap ref={map} testID="picture-map" viewpoint={layout.viewpoint} mapType={mapType} shapes={onMap} />
        )}
      </View>
      <View ref={card} collapsable={false}>
        <View className="aspect-square items-start justify-between p-1">
          {ground && <Image testID="picture-ground" {...ground} cachePolicy="none" style={StyleSheet.absoluteFill} />}
          {layout && <PictureLabels marks={layout.marks} />}
          {layout && <ScaleBar viewpoint={layout.viewpoint} />}
          {ground && (
            <View className="self-end rounded-pill bg-glass px-1.5">
              <AppText variant="tiny" allowFontScaling={false} className="font-regular">
                {mapCredit()}
              </AppText>
            </View>
          )}
        </View>
        <SizesCaption
          shapes={shapes}
          drawnCount={drawn.shapes.length}
          title={title}
          warnings={[...warningsOf(shapes), note, isCrowded && t("files.share.unnumbered")].filter(Boolean)}
        />
        <PictureLegend shapes={shapes.length > 1 ? drawn.shapes : NONE} points={drawn.points} />
      </View>
    </View>
  );
}
