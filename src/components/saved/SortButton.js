import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import { ORDERS } from "../../utils/measurements/listing";
import ChoiceModal from "../common/dialogs/ChoiceModal";
import RoundButton from "../common/RoundButton";

export default function SortButton({ order, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t("saved.sort.title");
  return (
    <>
      <RoundButton
        icon="swap-vertical"
        look="filled"
        color={COLORS.action}
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceModal
        isVisible={isOpen}
        title={title}
        options={ORDERS.map((value) => ({ value, title: t(`saved.sort.${value}`) }))}
        value={order}
        onChoose={onChange}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
