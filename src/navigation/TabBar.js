import { memo } from "react";
import { View } from "react-native";
import AppText from "../components/common/AppText";
import Icon from "../components/common/Icon";
import Tappable from "../components/common/Tappable";
import { useTranslation } from "../state/app/languageStore";
import { noteTap } from "../state/app/lastTapStore";
import { COLORS } from "../theme/tokens";

const ICONS = { Map: "map", Measure: "shapes", Webcams: "earth", Gps: "compass", Saved: "bookmark" };

const Tab = memo(function Tab({ name, isCurrent, navigation }) {
  const { t } = useTranslation();
  const color = isCurrent ? COLORS.action : COLORS.subtle;
  const title = t(`common.tabs.${name}`);

  function open() {
    // The bar stays under the finger, so there is nothing to shield from a second tap.
    noteTap();
    navigation.navigate(name);
  }

  return (
    <Tappable role="tab" label={title} aria-selected={isCurrent} onPress={open} className="grow items-center py-1.5">
      <Icon name={isCurrent ? ICONS[name] : `${ICONS[name]}-outline`} size={23} color={color} />
      <AppText variant="tiny" numberOfLines={1} maxFontSizeMultiplier={1.1} style={{ color }}>
        {title}
      </AppText>
    </Tappable>
  );
});

export default function TabBar({ state, navigation, insets }) {
  return (
    <View className="border-t border-divider bg-white" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-2xl flex-row self-center">
        {state.routes.map(({ key, name }, index) => (
          <Tab key={key} name={name} isCurrent={index === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}
