import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { onFirstUse } from "../common/onFirstUse";
import RoundButton from "../common/RoundButton";

const LayersModal = onFirstUse(() => require("./LayersModal").default);

export default function LayerButton({ ownChoice }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton look="glass" icon="layers-outline" label={t("map.layers")} onPress={() => setIsOpen(true)} />
      {isOpen && <LayersModal ownChoice={ownChoice} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
