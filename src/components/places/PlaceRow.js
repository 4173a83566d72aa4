import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import ListRow from "../common/lists/ListRow";
import { iconOfKind } from "./placeKinds";

export default memo(function PlaceRow({ place, kind = place.kind, onPick }) {
  const { t, format, countryName } = useTranslation();
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const { name, address, countryCode, distanceM, rating } = place;
  const where = address ?? (countryCode && countryName(countryCode));
  const detail = where === name ? null : where;
  const distance = distanceM === undefined ? null : format.travel(distanceM, lengthUnit);
  const stars = rating ? format.number(rating, 1) : null;
  return (
    <ListRow
      title={name}
      detail={detail}
      label={[name, detail, distance, stars && t("places.rating", { stars })].filter(Boolean).join(", ")}
      leading={
        <View className="size-9 items-center justify-center rounded-full bg-white">
          <Icon name={iconOfKind(kind)} size={18} color={kind === "favorite" ? COLORS.dangerBright : COLORS.action} />
        </View>
      }
      trailing={
        <View className="items-end">
          {distance && <AppText variant="label">{distance}</AppText>}
          {stars && <AppText variant="caption">★ {stars}</AppText>}
        </View>
      }
      className="min-h-14 border-b border-divider"
      onPress={() => onPick(place)}
    />
  );
});
