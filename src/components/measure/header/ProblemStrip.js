import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import HintStrip from "../../common/messages/HintStrip";
import { useFigure } from "./useFigure";

export default function ProblemStrip() {
  const { t } = useTranslation();
  const problem = useFigure(({ problems }) => problems[0]);
  if (!problem) return null;
  return (
    <View pointerEvents="none" className="max-w-full">
      <HintStrip tone="caution" icon="warning" text={t(`measure.problems.${problem}`)} />
    </View>
  );
}
