import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Button from "../common/Button";
import CardModal from "../common/dialogs/CardModal";
import HintStrip from "../common/messages/HintStrip";

/** The dialog around a `useNamedForm`. It asks before it drops typed text, and waits, hidden, while the Paywall is up. */
export default function FormModal({ form, actionTitle, onDismiss, ...dialog }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isAsking, setIsAsking] = useState(false);

  function handleDismiss() {
    if (form.isBusy) return;
    if (form.hasTypedText) setIsAsking(true);
    else onDismiss();
  }

  // The question takes the form's place. On iOS, a dialog that closes along with one above it stays up for good.
  if (isAsking) {
    const keepTyping = () => setIsAsking(false);
    const answers = (
      <>
        <Button title={t("common.cancel")} tone="neutral" className="grow" onPress={keepTyping} />
        <Button title={t("saved.form.discard")} tone="danger" className="grow" onPress={onDismiss} />
      </>
    );
    return (
      <CardModal
        isVisible
        title={t("saved.form.discardTitle")}
        icon="warning"
        color={COLORS.danger}
        footer={answers}
        onDismiss={keepTyping}
      >
        <AppText>{t("saved.form.discardMessage")}</AppText>
      </CardModal>
    );
  }

  // The failure sits with the buttons, where the keyboard cannot scroll it out of sight.
  const footer = (
    <View className="flex-1 gap-2">
      {form.failure && <HintStrip tone="danger" icon="alert-circle" text={form.failure} />}
      <View className="flex-row flex-wrap gap-2">
        <Button title={t("common.cancel")} tone="neutral" className="grow" onPress={handleDismiss} />
        <Button
          title={actionTitle ?? t("common.save")}
          className="grow-[3]"
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      </View>
    </View>
  );

  return <CardModal isVisible={isFocused} footer={footer} onDismiss={handleDismiss} {...dialog} />;
}
