import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import AppText from "../../common/AppText";
import SegmentedControl from "../../common/SegmentedControl";

const PAPERS = [
  { value: "a4", title: "A4" },
  { value: "letter", title: "Letter" },
];

export default function PlanChoices({ title, paper, onPaperChange }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View>
        <AppText variant="section">{title}</AppText>
        <AppText>{t("files.share.planHelp")}</AppText>
      </View>
      <View className="gap-1.5">
        <AppText variant="label">{t("files.share.paper")}</AppText>
        <SegmentedControl label={t("files.share.paper")} options={PAPERS} value={paper} onChange={onPaperChange} />
      </View>
      <AppText variant="caption">{t("plan.printHint")}</AppText>
    </View>
  );
}
