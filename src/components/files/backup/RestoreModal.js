import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { restoreBackup } from "../../../state/files/backup";
import { BACKUP_PARTS } from "../../../state/files/backupParts";
import { useIsPremium } from "../../../state/billing/entitlementStore";
import { translate, useTranslation } from "../../../state/app/languageStore";
import { postNotice } from "../../../state/app/noticeStore";
import { useSingleAction } from "../../../state/app/useSingleAction";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import CardModal from "../../common/dialogs/CardModal";
import HintStrip from "../../common/messages/HintStrip";
import ListRow from "../../common/lists/ListRow";
import SwitchRow from "../../common/lists/SwitchRow";
import ConflictChoice from "./ConflictChoice";

/** Shows what an opened backup holds, and merges it in. It waits, hidden, while the Paywall is up. */
export default function RestoreModal({ backup, onDismiss }) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPremium = useIsPremium();
  const [withSettings, setWithSettings] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);
  const [keep, setKeep] = useState("both");
  const hasConflicts = backup.conflictCount > 0;
  const isGated = !isPremium && (backup.hasNewMeasurements || (backup.hasChangedMeasurements && keep === "both"));
  const parts = Object.entries(BACKUP_PARTS)
    .filter(([name]) => backup.lists[name].length > 0)
    .reverse();
  const date = new Date(backup.createdAt).toLocaleDateString(language, {
    year: "numeric",
    month: "long",
    day: "numeric",
  });

  const [restore, isBusy] = useSingleAction(async () => {
    setHasFailed(false);
    try {
      const count = await restoreBackup(backup, { withSettings, keep });
      // The backup may have changed the language.
      postNotice(translate("files.backup.restored", { count }));
      onDismiss();
    } catch {
      setHasFailed(true);
    }
  });

  const footer = (
    <View className="flex-1 gap-2 pt-1">
      {hasFailed && <HintStrip tone="danger" icon="alert-circle" text={t("common.writeFailed")} />}
      {isGated && (
        <Button
          title={t("files.backup.getPremium")}
          icon="star"
          tone="premium"
          onPress={() => navigation.navigate("Paywall", { reason: "save" })}
        />
      )}
      <Button
        title={t(isGated ? "files.backup.restoreRest" : "files.backup.confirm")}
        tone={isGated ? "neutral" : "action"}
        isBusy={isBusy}
        onPress={restore}
      />
    </View>
  );

  return (
    <CardModal
      isVisible={isFocused}
      title={t("files.backup.madeOn", { date })}
      icon="archive-outline"
      footer={footer}
      onDismiss={onDismiss}
    >
      {hasConflicts ? (
        <ConflictChoice count={backup.conflictCount} value={keep} onChange={setKeep} />
      ) : (
        <AppText>{t("files.backup.merges")}</AppText>
      )}
      <View className="-mx-4">
        {parts.map(([name, { icon, countKey }]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(countKey, { count: backup.lists[name].length })}
            detail={isGated && name === "measurements" ? t("saved.errors.premium") : undefined}
          />
        ))}
        <SwitchRow
          icon="settings-outline"
          title={t("files.backup.settings")}
          isOn={withSettings}
          onChange={setWithSettings}
        />
      </View>
      {backup.unreadableCount > 0 && (
        <HintStrip
          tone="caution"
          icon="warning"
          text={t("files.backup.unreadable", { count: backup.unreadableCount })}
        />
      )}
    </CardModal>
  );
}
