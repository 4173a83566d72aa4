import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { classes } from "../../../theme/classes";
import { COLORS, PALETTE } from "../../../theme/tokens";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";

const OPTIONS = [["automatic", undefined], ...Object.entries(PALETTE)];

/** `value` is a colour, or undefined for the one that the app gives. */
export default function ColorChoice({ value, onChange }) {
  const { t } = useTranslation();
  const title = t("saved.color.title");
  return (
    <View role="radiogroup" aria-label={title} className="gap-1">
      <AppText variant="label">{title}</AppText>
      <View className="flex-row flex-wrap">
        {OPTIONS.map(([name, color]) => (
          <Tappable
            key={name}
            role="radio"
            label={t(`saved.color.${name}`)}
            aria-checked={color === value}
            className="w-1/5 items-center"
            onPress={() => onChange(color)}
          >
            <View
              className={classes("rounded-full border-2 p-0.5", color === value ? "border-ink" : "border-transparent")}
            >
              <View
                className="size-8 items-center justify-center rounded-full"
                style={{ backgroundColor: color ?? COLORS.track }}
              >
                {!color && <Icon name="shuffle" size={18} color={COLORS.body} />}
              </View>
            </View>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
