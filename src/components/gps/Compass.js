import { useEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useHeading } from "../../state/gps/useHeading";
import { COLORS } from "../../theme/tokens";
import { wrapLng } from "../../utils/geo/viewport";
import { compassPointOf } from "../../utils/gps/heading";
import AppText from "../common/AppText";
import HintStrip from "../common/messages/HintStrip";
import Icon from "../common/Icon";
import { SpringView, useSpring } from "../common/spring";
import CompassRose from "./CompassRose";

const SIZE = { least: 212, shareOfHeight: 0.34 };

export default function Compass({ isActive }) {
  const { t, format } = useTranslation();
  const { height } = useWindowDimensions();
  const heading = useHeading(isActive);
  const degrees = heading?.degrees ?? 0;
  const turned = useRef(0);
  const [roseStyle, rotation] = useSpring("rotate", 0);

  // The angle keeps counting past north, so that the rose always turns the short way.
  useEffect(() => {
    turned.current += wrapLng(degrees - turned.current);
    rotation.springTo(-turned.current);
  }, [degrees, rotation]);

  return (
    <View className="items-center gap-1.5">
      <Icon name="caret-down" color={COLORS.action} />
      <View className="-mt-2.5 items-center justify-center">
        <SpringView aria-hidden style={roseStyle}>
          <CompassRose size={Math.max(SIZE.least, height * SIZE.shareOfHeight)} />
        </SpringView>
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
