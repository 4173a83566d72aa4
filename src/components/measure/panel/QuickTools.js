import { useTranslation } from "../../../state/app/languageStore";
import { classes } from "../../../theme/classes";
import { COLORS } from "../../../theme/tokens";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";
import { titleKeyOf } from "../tools/useUsableTools";

/** The most used `tools`, for a row of the panel. Several share the row, and a lone one takes only what it needs. */
export default function QuickTools({ tools, onPick }) {
  const { t } = useTranslation();
  return tools.map((tool) => (
    <Tappable
      key={tool.name}
      label={t(titleKeyOf(tool))}
      className={classes("-my-1 items-center rounded-button px-1", tools.length > 1 ? "shrink grow" : "max-w-[40%]")}
      onPress={() => onPick(tool)}
    >
      <Icon name={tool.icon} color={COLORS.action} />
      <AppText variant="tiny" maxFontSizeMultiplier={1.1} className="text-center text-action">
        {t(titleKeyOf(tool))}
      </AppText>
    </Tappable>
  ));
}
