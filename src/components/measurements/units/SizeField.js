import { useState } from "react";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import { partsOf } from "../../../utils/units/units";
import RoundButton from "../../common/RoundButton";
import TextField from "../../common/TextField";

/** A TextField for a size in `unit`. It opens the number pad, and a button swaps that for letters, to type a unit. */
export default function SizeField({ unit, ...field }) {
  const { t } = useTranslation();
  const [hasLetters, setHasLetters] = useState(partsOf(unit).length > 1);
  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      {...field}
      inputMode={hasLetters ? "text" : "decimal"}
      trailing={
        <RoundButton
          icon={hasLetters ? "keypad-outline" : "text-outline"}
          color={COLORS.action}
          label={t(hasLetters ? "units.typeDigits" : "units.typeUnit")}
          onPress={() => setHasLetters(!hasLetters)}
        />
      }
    />
  );
}
