import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useTranslation } from "../../state/app/languageStore";
import { classes } from "../../theme/classes";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";

const IMAGERY = { ground: "#5E6B3F", wood: "#2F4A2C", field: "#94894F", water: "#1D3F55" };
const PAINTS = {
  standard: {
    ground: "#F1EEE8",
    wood: "#C4E3B8",
    field: "#E6E9CF",
    water: "#A6D3F2",
    road: "#FFFFFF",
    main: "#FBD37A",
  },
  satellite: { ...IMAGERY, road: "#7B7F62", main: "#8E8E7C" },
  hybrid: { ...IMAGERY, road: "#FFFFFF", main: "#FBD37A" },
};

/** One choice of map type, with a small drawing of it. */
export default function MapTypeTile({ type, isChosen, isLocked, onPress }) {
  const { t } = useTranslation();
  const paint = PAINTS[type];
  const title = t(`map.type.${type}`);
  return (
    <Tappable
      role="radio"
      label={title}
      accessibilityHint={isLocked ? t("map.premiumOnly") : undefined}
      aria-checked={isChosen}
      onPress={onPress}
      className="flex-1 justify-start gap-1"
    >
      <View className={classes("rounded-button border-2 p-0.5", isChosen ? "border-action" : "border-transparent")}>
        <View aria-hidden className="h-16 overflow-hidden rounded-segment">
          <Svg width="100%" height="100%" viewBox="0 0 100 64" preserveAspectRatio="xMidYMid slice">
            <Rect width="100" height="64" fill={paint.ground} />
            <Path d="M0 0H34L28 26L0 34Z" fill={paint.wood} />
            <Path d="M42 0H74L66 18L37 24Z" fill={paint.field} />
            <Path d="M100 28C80 30 76 52 56 64H100Z" fill={paint.water} />
            <Path d="M39 -2L24 66M0 52L54 47L60 24" stroke={paint.road} strokeWidth="2.5" fill="none" />
            <Path d="M-2 39C30 28 60 30 102 8" stroke={paint.main} strokeWidth="4" fill="none" />
          </Svg>
          {isLocked && (
            <View className="absolute right-1 top-1 size-6 items-center justify-center rounded-full bg-premium">
              <Icon name="star" size={13} color={COLORS.white} />
            </View>
          )}
        </View>
      </View>
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.15}
        className={classes("text-center", isChosen && "text-action")}
      >
        {title}
      </AppText>
    </Tappable>
  );
}
