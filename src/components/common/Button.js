import { ActivityIndicator } from "react-native";
import { classes } from "../../theme/classes";
import { COLORS } from "../../theme/tokens";
import AppText from "./AppText";
import Icon from "./Icon";
import Tappable from "./Tappable";

const TONES = {
  action: { fill: "bg-action", ink: COLORS.white },
  premium: { fill: "bg-premium", ink: COLORS.white },
  danger: { fill: "bg-danger", ink: COLORS.white },
  neutral: { fill: "bg-track", ink: COLORS.ink },
  quiet: { fill: "", ink: COLORS.action },
};

/** `mostTextScale` limits how far the title grows, for a button that cannot take a row of its own. */
export default function Button({
  title,
  icon,
  tone = "action",
  isBusy = false,
  isDisabled,
  mostTextScale,
  className,
  ...props
}) {
  const { fill, ink } = TONES[tone];
  return (
    <Tappable
      label={title}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      className={classes("max-w-full flex-row items-center gap-1.5 rounded-button px-3 py-2", fill, className)}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={ink} /> : icon && <Icon name={icon} size={18} color={ink} />}
      <AppText
        variant="strong"
        maxFontSizeMultiplier={mostTextScale}
        className="shrink text-center"
        style={{ color: ink }}
      >
        {title}
      </AppText>
    </Tappable>
  );
}
