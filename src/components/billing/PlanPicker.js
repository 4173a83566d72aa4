import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { classes } from "../../theme/classes";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Tappable from "../common/Tappable";

export default function PlanPicker({ plans, value, currentId, onChange }) {
  const { t, language } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("billing.plans")} className="gap-2">
      {plans.map(({ id, price, currency }) => {
        const isChosen = id === value;
        const title = t(`billing.plan.${id}`);
        const mark = id === currentId && t("billing.yourPlan");
        const priceText = new Intl.NumberFormat(language, { style: "currency", currency }).format(price);
        return (
          <Tappable
            key={id}
            role="radio"
            label={[title, priceText, mark].filter(Boolean).join(", ")}
            aria-checked={isChosen}
            onPress={() => onChange(id)}
            className={classes(
              "flex-row items-center gap-3 rounded-button border-2 bg-white px-4 py-3",
              isChosen ? "border-premium" : "border-white",
            )}
          >
            <Icon
              name={isChosen ? "checkmark-circle" : "ellipse-outline"}
              size={24}
              color={isChosen ? COLORS.premium : COLORS.subtle}
            />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <View className="shrink">
                <AppText variant="strong">{title}</AppText>
                {mark && (
                  <AppText variant="label" className="text-premium">
                    {mark}
                  </AppText>
                )}
              </View>
              <AppText variant="section">{priceText}</AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
