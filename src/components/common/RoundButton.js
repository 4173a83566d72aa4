import { classes } from "../../theme/classes";
import { TOUCH_TARGET } from "../../theme/tokens";
import GlassPanel from "./GlassPanel";
import Icon from "./Icon";
import Tappable from "./Tappable";

const LOOKS = { plain: "", filled: "bg-track", glass: "" };

/** An icon button. `look` is "plain", "filled" (on a card) or "glass" (floating over a picture). */
export default function RoundButton({ icon, color, look = "plain", className, ...props }) {
  const button = (
    <Tappable className={classes("items-center rounded-full", LOOKS[look], className)} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Tappable>
  );
  if (look !== "glass") return button;
  return (
    <GlassPanel radius={TOUCH_TARGET} shadow="control">
      {button}
    </GlassPanel>
  );
}
