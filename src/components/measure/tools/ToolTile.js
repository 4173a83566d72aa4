import { COLORS } from "../../../theme/tokens";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";

export default function ToolTile({ icon, title, ...press }) {
  return (
    <Tappable label={title} className="w-1/2 flex-row items-center justify-start gap-1.5 pl-2 py-1" {...press}>
      <Icon name={icon} color={COLORS.action} />
      <AppText variant="label" maxFontSizeMultiplier={1.25} className="flex-1 text-ink">
        {title}
      </AppText>
    </Tappable>
  );
}
