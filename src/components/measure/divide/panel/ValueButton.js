import { COLORS } from "../../../../theme/tokens";
import AppText from "../../../common/AppText";
import Icon from "../../../common/Icon";
import Tappable from "../../../common/Tappable";

/** A setting's value, which a press offers to type. */
export default function ValueButton({ title, text, onPress }) {
  return (
    <Tappable
      label={`${title}: ${text}`}
      className="flex-1 flex-row items-center gap-2 rounded-button border border-outline bg-white px-2"
      onPress={onPress}
    >
      <AppText variant="strong" maxFontSizeMultiplier={1.2} className="shrink text-center">
        {text}
      </AppText>
      <Icon name="pencil" size={16} color={COLORS.action} />
    </Tappable>
  );
}
