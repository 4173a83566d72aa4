import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "../../state/app/languageStore";
import AppText from "./AppText";
import RoundButton from "./RoundButton";

/**
 * A screen without a map: a title, `actions` beside it, and a column that stays readable on tablets.
 * `isTab` drops the back button, unless there is an `onBack`.
 * `isScrolling` scrolls and pads the content; leave it off around a list.
 */
export default function Page({ title, actions, isTab = false, isScrolling = false, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const goBack = isTab ? onBack : navigation.goBack;
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-[38rem] flex-1 self-center sm:pt-4">
        <View className="min-h-14 flex-row items-center gap-1 px-2 pt-1">
          {goBack && <RoundButton icon="chevron-back" label={t("common.back")} onPress={goBack} />}
          <AppText
            variant={goBack ? "title" : "page"}
            role="heading"
            numberOfLines={2}
            className={goBack ? "flex-1" : "flex-1 px-2"}
          >
            {title}
          </AppText>
          {actions}
        </View>
        {isScrolling ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
            <View className="grow gap-4 p-4 pt-2">{children}</View>
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </View>
  );
}
