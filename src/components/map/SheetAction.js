import { classes } from "../../theme/classes";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";

/** One of a sheet's equal buttons: an icon above a caption that may wrap. */
export default function SheetAction({ title, icon, iconColor = COLORS.action, isMain = false, ...props }) {
  return (
    <Tappable
      label={title}
      className={classes("flex-1 items-center gap-0.5 rounded-button px-1 py-2", isMain ? "bg-action" : "bg-track")}
      {...props}
    >
      <Icon name={icon} color={isMain ? COLORS.white : iconColor} />
      <AppText variant="tiny" className={classes("text-center", isMain ? "text-white" : "text-ink")}>
        {title}
      </AppText>
    </Tappable>
  );
}
