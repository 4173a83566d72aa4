import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";

export default function ToolTile({ icon, title, ...press }) {
  return (
    <Tappable label={title} className="w-1/2 flex-row items-center justify-start gap-2 px-2 py-1" {...press}>
      <Icon name={icon} color={COLORS.action} />
      <AppText variant="label" className="flex-1 text-ink">
        {title}
      </AppText>
    </Tappable>
  );
}
