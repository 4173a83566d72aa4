import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

/** Goes under the figures of `measurements`, and gives the first warning that any of them carries. */
export default function ProblemNote({ measurements }) {
  const { t } = useTranslation();
  const problem = measurements.find(({ problems }) => problems)?.problems[0];
  if (!problem) return null;
  return (
    <View className="flex-row items-center gap-1 pb-1">
      <Icon name="warning" size={14} color={COLORS.caution} />
      <AppText variant="caption" className="shrink text-left" style={{ color: COLORS.caution }}>
        {t(`measure.problems.${problem}`)}
      </AppText>
    </View>
  );
}
