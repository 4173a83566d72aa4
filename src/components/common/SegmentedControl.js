import { View } from "react-native";
import { classes } from "../../theme/classes";
import { COLORS } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

/** `options` are { value, title, icon?, color? }. A chosen option with a colour glows in it. */
export default function SegmentedControl({ label, options, value, onChange, className }) {
  // Four equal parts of a small phone are too narrow for a long word.
  const width = options.length > 3 ? "flex-auto" : "flex-1";
  return (
    <View role="radiogroup" aria-label={label} className={classes("flex-row rounded-field bg-track p-0.5", className)}>
      {options.map(({ value: own, title, icon, color }) => {
        const isChosen = own === value;
        return (
          <Tappable
            key={own}
            role="radio"
            label={title}
            aria-checked={isChosen}
            onPress={() => onChange(own)}
            className={classes(width, "items-center rounded-segment px-1", isChosen ? "bg-white" : "bg-transparent")}
            style={isChosen && color ? { boxShadow: `0 0 8px ${color}CC` } : undefined}
          >
            {icon && <Icon name={icon} color={isChosen ? (color ?? COLORS.action) : COLORS.subtle} />}
            <AppText
              variant={icon ? "tiny" : "label"}
              className={classes("text-center", isChosen ? (color ? "text-ink" : "text-action") : "text-body")}
            >
              {title}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
