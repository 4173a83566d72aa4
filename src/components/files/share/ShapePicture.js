import { Image } from "expo-image";
import { useImperativeHandle, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { captureView } from "../../../services/files/viewPicture";
import { useMapType } from "../../../state/map/useMapType";
import { scaled } from "../../../theme/scale";
import { viewpointOnShapes, drawableShapes, pictureLabels, pictureShapes } from "../../../utils/files/framing";
import { createViewport } from "../../../utils/geo/viewport";
import AppText from "../../common/AppText";
import { mapCredit } from "../../map/mapCredit";
import PictureLabels from "./PictureLabels";
import SizesCaption from "../SizesCaption";
import StillMap from "../StillMap";
import { useShareWords } from "../useShareWords";

// Room for the labels beside the outermost edges, and for the credit.
const PADDING = { top: scaled(40), right: scaled(76), bottom: scaled(64), left: scaled(76) };
const CREDIT_HEIGHT = 30;

function layOut(shapes, side, textOf) {
  const size = { width: side, height: side };
  const viewpoint = viewpointOnShapes(shapes, size, PADDING);
  const credit = { x: side / 2, y: side, width: side, height: 2 * scaled(CREDIT_HEIGHT) };
  const options = { textOf, avoid: [credit], scale: scaled(100) / 100 };
  return { viewpoint, labels: pictureLabels(shapes, createViewport({ ...viewpoint, ...size }), options) };
}

/**
 * Shapes on their map, with labels and a caption. The ref's `capture()` resolves to a JPEG of it, in base64.
 * A live map comes out black in a capture, so the captured card lies over the map and is given its snapshot first.
 */
export default function ShapePicture({ ref, shapes, title, note, mapType: wantedType }) {
  const ownType = useMapType();
  const mapType = wantedType ?? ownType;
  const { length, warningsOf } = useShareWords();
  const map = useRef(null);
  const card = useRef(null);
  const [side, setSide] = useState(0);
  const [ground, setGround] = useState(null);
  const drawn = useMemo(() => drawableShapes(shapes), [shapes]);
  const onMap = useMemo(() => pictureShapes(drawn), [drawn]);
  const layout = side > 0 && layOut(drawn, side, length);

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
        <View className="aspect-square items-end justify-end p-1">
          {ground && <Image testID="picture-ground" {...ground} cachePolicy="none" style={StyleSheet.absoluteFill} />}
          {layout && <PictureLabels labels={layout.labels} />}
          {ground && (
            <View className="rounded-pill bg-glass px-1.5">
              <AppText variant="tiny" allowFontScaling={false} className="font-regular">
                {mapCredit()}
              </AppText>
            </View>
          )}
        </View>
        <SizesCaption
          shapes={shapes}
          drawnCount={drawn.length}
          title={title}
          warnings={[...warningsOf(shapes), note].filter(Boolean)}
        />
      </View>
    </View>
  );
}
