import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const BENEFIT_ICONS = { save: "bookmark", satellite: "layers", views: "eye" };

/** What Premium unlocks, led by the `reason` that brought the user here. */
export default function PremiumPitch({ reason = "general" }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 rounded-panel bg-premiumTint p-3 sm:gap-4 sm:p-6">
      <View className="flex-row items-center gap-3">
        <View className="size-10 items-center justify-center rounded-full bg-premium">
          <Icon name="star" size={20} color={COLORS.white} />
        </View>
        <AppText variant="title" className="flex-1">
          {t(`billing.reason.${reason}`)}
        </AppText>
      </View>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <View key={benefit} className="flex-row items-center gap-3">
          <View className="w-10 items-center">
            <Icon name={icon} color={COLORS.premium} />
          </View>
          <AppText variant={benefit === reason ? "strong" : "body"} className="flex-1">
            {t(`billing.benefit.${benefit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
