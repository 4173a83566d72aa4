import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Button from "../common/Button";
import CardModal from "../common/CardModal";
import HintStrip from "../common/HintStrip";
import TextField from "../common/TextField";
import { useMeasurementForm } from "./useMeasurementForm";

function OpenForm({ onDismiss, ...target }) {
  const { t } = useTranslation();
  const form = useMeasurementForm(target);
  // It waits, hidden and with its text, while the Paywall is up.
  const isFocused = useIsFocused();
  const [isAsking, setIsAsking] = useState(false);
  const { kind } = target.shape ?? form.original;

  function handleDismiss() {
    if (form.isBusy) return;
    if (form.isChanged) setIsAsking(true);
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
        <Button title={t("common.save")} className="grow-[3]" isBusy={form.isBusy} onPress={form.submit} />
      </View>
    </View>
  );

  return (
    <CardModal
      isVisible={isFocused}
      title={t(form.original ? "saved.form.editTitle" : "saved.form.saveTitle")}
      icon="bookmark"
      color={COLORS.premium}
      footer={footer}
      onDismiss={handleDismiss}
    >
      <TextField
        {...form.field("name")}
        autoFocus
        placeholder={t(`saved.form.example.${kind}`)}
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <TextField {...form.field("notes")} multiline />
    </CardModal>
  );
}

/**
 * Names and stores `shape`, or changes the measurement `measurementId` (only its name and notes, without `shape`).
 * `onSaved(measurement)` follows a successful write; the parent closes the form then.
 */
export default function SaveMeasurementModal({ isVisible, ...form }) {
  return isVisible ? <OpenForm {...form} /> : null;
}
