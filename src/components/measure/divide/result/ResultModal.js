import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { haptics } from "../../../../services/device/haptics";
import { useTranslation } from "../../../../state/app/languageStore";
import { postNotice } from "../../../../state/app/noticeStore";
import { useSingleAction } from "../../../../state/app/useSingleAction";
import { useIsPremium } from "../../../../state/billing/entitlementStore";
import { storePieces } from "../../../../state/divide/storePieces";
import { requestLocation } from "../../../../state/gps/locationStore";
import { startTool } from "../../../../state/measure/toolStore";
import { useWorkingGroup } from "../../../../state/saved/savedViewStore";
import Button from "../../../common/Button";
import CardModal from "../../../common/dialogs/CardModal";
import HintStrip from "../../../common/messages/HintStrip";
import SwitchRow from "../../../common/lists/SwitchRow";
import TextField from "../../../common/TextField";
import { pegTool } from "../../peg/pegTool";
import PieceList from "./PieceList";

/** Lists the named `pieces`, and stores them beside the saved `originals` or in their place. */
export default function ResultModal({ pieces, originals, nameField, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const workingGroup = useWorkingGroup();
  const [isReplacing, setIsReplacing] = useState(false);
  const [failure, setFailure] = useState(null);

  const [save, isBusy] = useSingleAction(async () => {
    if (!isPremium) {
      onDismiss();
      return navigation.navigate("Paywall", { reason: "save" });
    }
    try {
      await storePieces(pieces, { originals, isReplacing, workingGroup });
      haptics.success();
      postNotice(t("divide.saved", { count: pieces.length }));
    } catch (error) {
      haptics.error();
      setFailure(t(`saved.errors.${error.reason}`));
    }
  });

  function handleWalk() {
    startTool(pegTool);
    requestLocation();
  }

  const footer = (
    <View className="flex-1 gap-2 pt-2">
      {failure && <HintStrip tone="danger" icon="alert-circle" text={failure} />}
      <View className="flex-row flex-wrap gap-2">
        <Button title={t("common.back")} tone="neutral" className="grow" onPress={onDismiss} />
        <Button title={t("common.save")} className="grow-[3]" isBusy={isBusy} onPress={save} />
      </View>
    </View>
  );

  return (
    <CardModal isVisible title={t("divide.result")} icon="grid-outline" footer={footer} onDismiss={onDismiss}>
      <TextField label={t("saved.form.name")} returnKeyType="done" {...nameField} />
      {originals.length > 0 && (
        <SwitchRow
          title={t("divide.replace")}
          detail={originals.map(({ name }) => name).join(", ")}
          className="px-0 py-0"
          isOn={isReplacing}
          onChange={setIsReplacing}
        />
      )}
      <PieceList pieces={pieces} />
      <Button title={t("measure.tools.peg")} icon={pegTool.icon} tone="quiet" onPress={handleWalk} />
    </CardModal>
  );
}
