import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { useSettingsStore } from "../../../../state/app/settingsStore";
import AppText from "../../../common/AppText";
import { pieceColor } from "../pieceColor";

/** The area of the strip and of what remains, each over all of its pieces. */
export default function RoleTotals({ pieces }) {
  const { t, format } = useTranslation();
  const unit = useSettingsStore((state) => state.areaUnit);
  const totals = new Map();
  for (const { role, areaM2 } of pieces) totals.set(role, (totals.get(role) ?? 0) + areaM2);
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 px-2">
      {[...totals].map(([role, areaM2]) => (
        <View key={role} className="max-w-full flex-row items-center gap-1.5 py-0.5">
          <View className="size-3 rounded-full" style={{ backgroundColor: pieceColor({ role }) }} />
          <AppText variant="label" className="shrink text-ink">
            {`${t(`divide.role.${role}`)} ${format.quantity(areaM2, unit)}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}
