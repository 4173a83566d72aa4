import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import RoundButton from "../common/RoundButton";
import LayersModal from "./LayersModal";

export default function LayerButton({ ownChoice }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton look="glass" icon="layers-outline" label={t("map.layers")} onPress={() => setIsOpen(true)} />
      <LayersModal ownChoice={ownChoice} isVisible={isOpen} onDismiss={() => setIsOpen(false)} />
    </>
  );
}
