import { useEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useTranslation } from "../../state/app/languageStore";
import { useHeading } from "../../state/gps/useHeading";
import { COLORS, MOTION } from "../../theme/tokens";
import { wrapLng } from "../../utils/geo/viewport";
import { compassPointOf } from "../../utils/gps/heading";
import AppText from "../common/AppText";
import HintStrip from "../common/HintStrip";
import Icon from "../common/Icon";
import CompassRose from "./CompassRose";

const SIZE = { least: 212, shareOfHeight: 0.34 };

export default function Compass({ isActive }) {
  const { t, format } = useTranslation();
  const { height } = useWindowDimensions();
  const heading = useHeading(isActive);
  const degrees = heading?.degrees ?? 0;
  const turned = useRef(0);
  const rotation = useSharedValue(0);
  const roseStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-rotation.get()}deg` }] }));

  // The angle keeps counting past north, so that the rose always turns the short way.
  useEffect(() => {
    turned.current += wrapLng(degrees - turned.current);
    rotation.set(withSpring(turned.current, MOTION.spring));
  }, [degrees, rotation]);

  return (
    <View className="items-center gap-1.5">
      <Icon name="caret-down" color={COLORS.action} />
      <View className="-mt-2.5 items-center justify-center">
        <Animated.View aria-hidden style={roseStyle}>
          <CompassRose size={Math.max(SIZE.least, height * SIZE.shareOfHeight)} />
        </Animated.View>
        <View className="absolute items-center">
          <AppText variant="page">{heading ? `${format.number(Math.round(degrees) % 360)}°` : "—"}</AppText>
          {heading && <AppText variant="label">{t(`gps.points.${compassPointOf(degrees)}`)}</AppText>}
        </View>
      </View>
      <AppText variant="label">
        {t(heading ? (heading.isTrue ? "gps.trueHeading" : "gps.magneticHeading") : "gps.noCompass")}
      </AppText>
      {heading?.isTrue === false && <HintStrip tone="caution" text={t("gps.magneticNote")} />}
    </View>
  );
}
