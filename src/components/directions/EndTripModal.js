import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import ConfirmModal from "../common/dialogs/ConfirmModal";

/** Asks before any way back ends a trip that `isUnderWay`. The End button, which pops to the tabs, needs no question. */
export default function EndTripModal({ isUnderWay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(isUnderWay, ({ data: { action } }) =>
    action.type === "POP_TO" ? navigation.dispatch(action) : setHeldAction(action),
  );

  function handleConfirm() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return (
    <ConfirmModal
      isVisible={heldAction !== null}
      title={t("directions.endTitle")}
      message={t("directions.endMessage")}
      confirmTitle={t("directions.end")}
      onConfirm={handleConfirm}
      onDismiss={() => setHeldAction(null)}
    />
  );
}
