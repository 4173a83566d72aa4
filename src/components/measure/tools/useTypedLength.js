import { useTranslation } from "../../../state/app/languageStore";
import { useSizeEntry } from "../../measurements/units/useSizeEntry";

const [LEAST_M, MOST_M] = [0.01, 100_000];

/** The user's `unit` with its `symbol`, and `read(text)`, which gives { meters } or a { message }. */
export function useTypedLength() {
  const { t } = useTranslation();
  const { unit, symbol, read: readSize } = useSizeEntry("length");

  function read(text) {
    const { value, error } = readSize(text);
    if (error) return { message: error };
    return value >= LEAST_M && value <= MOST_M ? { meters: value } : { message: t("measure.length.outOfRange") };
  }

  return { unit, symbol, read };
}
