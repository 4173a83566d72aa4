import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { scaled } from "../../theme/scale";
import AppText from "../common/AppText";
import GlassPanel from "../common/GlassPanel";
import RoundButton from "../common/RoundButton";
import { SpringView, useSpring } from "../common/spring";
import { useBackButton } from "../common/useBackButton";

const RISE = 48;

/** A card at the foot of the map, which stays usable around it. `actions` stay in view while the rest scrolls. */
export default function MapSheet({ title, subtitle, leading, actions, onClose, testID, children }) {
  const { t } = useTranslation();
  const [slide, drop] = useSpring("translateY", RISE);

  useEffect(() => drop.springTo(0), [drop]);

  useBackButton(onClose);

  return (
    <SpringView style={[{ width: "100%", maxWidth: scaled(440), flexShrink: 1 }, slide]}>
      <GlassPanel testID={testID} style={{ margin: scaled(8), marginTop: 0, flexShrink: 1 }}>
        <View className="flex-row items-center gap-3 pl-4 pr-1 pt-2">
          {leading}
          <View className="flex-1">
            <AppText variant="section" role="heading" aria-live="polite" numberOfLines={2}>
              {title}
            </AppText>
            {Boolean(subtitle) && <AppText variant="label">{subtitle}</AppText>}
          </View>
          <RoundButton icon="close" label={t("common.close")} className="self-start" onPress={onClose} />
        </View>
        <ScrollView style={{ flexGrow: 0 }}>
          <View className="gap-1 px-4">{children}</View>
        </ScrollView>
        <View className="flex-row gap-1.5 p-3">{actions}</View>
      </GlassPanel>
    </SpringView>
  );
}
