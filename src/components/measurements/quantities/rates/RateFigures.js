import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import TextField from "../../../common/TextField";
import SizeField from "../../units/SizeField";

const LONGEST_WORD = 12;
const WORD = { maxLength: LONGEST_WORD, autoCorrect: false, autoCapitalize: "none", className: "grow basis-28" };

/** The fields of a `useRateForm` that its kind needs. */
export default function RateFigures({ form, fields, unit }) {
  const { t, format } = useTranslation();
  const { kind, material } = form.values;
  const field = (name, key, symbol) => form.field(name, t(`quantities.form.${key}`, { unit: symbol }));
  const sizeField = (name, key) => (
    <SizeField {...field(name, key, format.symbol(fields[name].unit))} unit={fields[name].unit} />
  );
  const optional = t("quantities.form.optional");
  const pricedUnit = kind === "amount" ? material.trim() || "1" : format.symbol(unit);

  return (
    <>
      {kind === "amount" && (
        <View className="flex-row flex-wrap gap-2">
          <TextField
            {...field("amount", "amount", format.symbol(unit))}
            inputMode="decimal"
            className="grow-[3] basis-40"
          />
          <TextField {...field("material", "material")} {...WORD} />
        </View>
      )}
      {kind === "posts" && sizeField("spacingM", "spacing")}
      {kind === "volume" && sizeField("depthM", "depth")}
      {kind === "roof" && <TextField {...field("pitchDeg", "pitch")} keyboardType="numbers-and-punctuation" />}
      <View className="flex-row flex-wrap gap-2">
        <TextField
          {...field("price", kind === "posts" ? "postPrice" : "price", pricedUnit)}
          inputMode="decimal"
          placeholder={kind === "price" ? undefined : optional}
          className="grow-[3] basis-40"
        />
        <TextField {...field("currency", "currency")} {...WORD} />
      </View>
      <TextField {...field("wastePercent", "waste")} inputMode="decimal" placeholder={optional} />
    </>
  );
}
