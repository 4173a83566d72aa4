import { useLayoutEffect, useState } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "../../../state/app/languageStore";
import { shieldLastTap } from "../../../state/app/lastTapStore";
import { scaled } from "../../../theme/scale";
import { COLORS } from "../../../theme/tokens";
import AppText from "../AppText";
import { IsDialogShown } from "./dialogFocus";
import GlassPanel from "../GlassPanel";
import Icon from "../Icon";
import LastTapShield from "../LastTapShield";
import RoundButton from "../RoundButton";

/**
 * A centred glass dialog that scrolls and stays clear of the keyboard. `footer` stays in view below the content.
 * Turn `isScrolling` off around a list.
 */
export default function CardModal({ isVisible, ...props }) {
  return isVisible ? <OpenCard {...props} /> : null;
}

function OpenCard({ title, icon, color = COLORS.action, onDismiss, footer, isScrolling = true, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(false);
  useLayoutEffect(() => {
    shieldLastTap();
    return shieldLastTap;
  }, []);
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      // A dialog is portrait unless told otherwise, and an iPad may be held any way.
      supportedOrientations={Platform.isPad ? ["portrait", "portrait-upside-down", "landscape"] : undefined}
      onShow={() => setIsShown(true)}
      onRequestClose={onDismiss}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: COLORS.backdrop }}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-center px-4"
          style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
        >
          <GlassPanel style={{ width: "100%", maxWidth: scaled(400), maxHeight: scaled(740), flexShrink: 1 }}>
            <View className="flex-row items-center gap-3 border-b border-divider py-2 pl-4 pr-2">
              {icon && (
                <View className="size-9 items-center justify-center rounded-full" style={{ backgroundColor: color }}>
                  <Icon name={icon} size={18} color={COLORS.white} />
                </View>
              )}
              <AppText variant="section" role="heading" className="min-w-0 flex-1">
                {title}
              </AppText>
              <RoundButton icon="close" label={t("common.close")} onPress={onDismiss} />
            </View>
            <IsDialogShown value={isShown}>
              {isScrolling ? (
                <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
                  <View className="gap-3 p-4">{children}</View>
                </ScrollView>
              ) : (
                children
              )}
            </IsDialogShown>
            {footer && <View className="flex-row flex-wrap gap-2 px-4 pb-4">{footer}</View>}
          </GlassPanel>
        </View>
      </KeyboardAvoidingView>
      <LastTapShield />
    </Modal>
  );
}
