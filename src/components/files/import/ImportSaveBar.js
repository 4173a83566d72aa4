import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { haptics } from "../../../services/device/haptics";
import { useIsPremium } from "../../../state/billing/entitlementStore";
import { useTranslation } from "../../../state/app/languageStore";
import { storeImport } from "../../../state/files/storeImport";
import { revealNewest } from "../../../state/saved/savedViewStore";
import { postNotice } from "../../../state/app/noticeStore";
import { useSingleAction } from "../../../state/app/useSingleAction";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import HintStrip from "../../common/messages/HintStrip";
import { nameWithPart } from "./nameWithPart";

export default function ImportSaveBar({ chosen, points, isReading }) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const [failure, setFailure] = useState(null);
  const [savedCount, setSavedCount] = useState(0);
  const count = chosen.length;
  const isOnlyPoints = count === 0 && points.length > 0;
  // Favorites are free.
  const maySave = useIsPremium() || isOnlyPoints;

  const [save, isSaving] = useSingleAction(async () => {
    setFailure(null);
    setSavedCount(0);
    try {
      const named = chosen.map((measurement) => ({ ...measurement, name: nameWithPart(measurement, t) }));
      await storeImport({ shapes: named, points }, { onProgress: (done) => setSavedCount(done) });
    } catch (error) {
      return setFailure(error.reason ?? "write");
    }
    haptics.success();
    revealNewest({ list: isOnlyPoints ? "favorites" : "measurements" });
    if (!isOnlyPoints) postNotice(t("files.import.saved", { count }));
    return navigation.isFocused() && navigation.popTo("Tabs", { screen: "Saved" });
  });

  const shapesTitle = isSaving
    ? `${format.number(savedCount)} / ${format.number(count)}`
    : t("files.import.save", { count });

  return (
    <View className="gap-2 border-t border-divider px-4 py-3">
      {failure && <HintStrip tone="danger" icon="alert-circle" text={t(`saved.errors.${failure}`)} />}
      {!maySave && (
        <AppText variant="caption" className="text-center">
          {t("saved.errors.premium")}
        </AppText>
      )}
      <Button
        title={isOnlyPoints ? t("common.save") : shapesTitle}
        icon={maySave ? "bookmark" : "star"}
        tone={maySave ? "action" : "premium"}
        className="min-h-12"
        isBusy={isSaving || isReading}
        isDisabled={count === 0 && !isOnlyPoints}
        onPress={() => (maySave ? save() : navigation.navigate("Paywall", { reason: "save" }))}
      />
    </View>
  );
}
