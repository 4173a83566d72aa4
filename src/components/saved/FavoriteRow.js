import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { useGroup } from "../../state/saved/groupsStore";
import { COLORS } from "../../theme/tokens";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import Icon from "../common/Icon";
import ListRow from "../common/lists/ListRow";
import RoundButton from "../common/RoundButton";

const HEART = (
  <View className="size-11 items-center justify-center rounded-field bg-dangerTint">
    <Icon name="heart" color={COLORS.dangerBright} />
  </View>
);

/** `onAction({ action, favorite })` reports "edit" or "delete", as FavoriteDialogs takes them. */
export default memo(function FavoriteRow({ favorite, showsGroup, onAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const group = useGroup(showsGroup && favorite.groupId);
  return (
    <View className="flex-row items-center rounded-panel border border-divider bg-white pr-1">
      <ListRow
        title={favorite.name}
        detail={[group?.name, favorite.address ?? coordinateText(favorite, coordFormat)].filter(Boolean).join(" · ")}
        leading={HEART}
        className="flex-1 py-2.5 pl-2.5 pr-0"
        onPress={() => navigation.navigate("Map", { place: { ...favorite } })}
      />
      <RoundButton
        icon="pencil"
        color={COLORS.subtle}
        label={t("saved.editNamed", favorite)}
        onPress={() => onAction({ action: "edit", favorite })}
      />
      <RoundButton
        icon="trash-outline"
        color={COLORS.subtle}
        label={t("saved.deleteNamed", favorite)}
        onPress={() => onAction({ action: "delete", favorite })}
      />
    </View>
  );
});
