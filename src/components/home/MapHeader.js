import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { scaled } from "../../theme/scale";
import { COLORS, TOUCH_TARGET } from "../../theme/tokens";
import AppText from "../common/AppText";
import GlassPanel from "../common/GlassPanel";
import Icon from "../common/Icon";
import RoundButton from "../common/RoundButton";
import Tappable from "../common/Tappable";
import LayerButton from "../map/LayerButton";

/** The search bar, and the ways to Settings, Landmarks and the map's layers. */
export default memo(function MapHeader() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <View pointerEvents="box-none" className="gap-2 px-3 pt-2">
      <GlassPanel
        radius={TOUCH_TARGET}
        shadow="control"
        style={{ maxWidth: scaled(416) }}
        className="flex-row items-center pr-1"
      >
        <Tappable
          label={t("places.search")}
          className="min-h-12 flex-1 flex-row items-center gap-2 pl-4"
          onPress={() => navigate("Search")}
        >
          <Icon name="search" color={COLORS.subtle} />
          <AppText numberOfLines={1} className="flex-1 text-subtle">
            {t("places.searchHint")}
          </AppText>
        </Tappable>
        <RoundButton icon="settings-outline" label={t("map.settings")} onPress={() => navigate("Settings")} />
      </GlassPanel>
      <View pointerEvents="box-none" className="flex-row items-start justify-between gap-2 sm:justify-start">
        <GlassPanel radius={TOUCH_TARGET} shadow="control" style={{ flexShrink: 1 }}>
          <Tappable
            label={t("map.landmarks")}
            className="flex-row items-center gap-1.5 px-3.5"
            onPress={() => navigate("Landmarks")}
          >
            <Icon name="business-outline" size={18} color={COLORS.action} />
            <AppText variant="label" className="shrink text-ink">
              {t("map.landmarks")}
            </AppText>
          </Tappable>
        </GlassPanel>
        <LayerButton />
      </View>
    </View>
  );
});
