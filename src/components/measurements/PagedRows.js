import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import AppText from "../common/AppText";
import RoundButton from "../common/RoundButton";
import TextField from "../common/TextField";

const PAGE_SIZE = 20;
const MOST_TO_LEAF_THROUGH = 100;

/**
 * `total` rows, a page at a time, so that 50,000 of them cost no more than twenty. `renderRows(start, count)` gives a
 * page, and `labels` name its controls: { goTo, previous, next }.
 */
export default function PagedRows({ title, labels, total, renderRows }) {
  const { t, format } = useTranslation();
  const [start, setStart] = useState(0);
  const [typed, setTyped] = useState("");
  const end = Math.min(total, start + PAGE_SIZE);

  function handleGoTo(text) {
    setTyped(text);
    setStart(Math.max(0, Math.min(total, Number(text.replace(/\D/g, ""))) - 1));
  }

  return (
    <View className="gap-1.5">
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {total > MOST_TO_LEAF_THROUGH && (
        <TextField
          label={labels.goTo}
          placeholder={labels.goTo}
          showLabel={false}
          inputMode="numeric"
          value={typed}
          onChangeText={handleGoTo}
        />
      )}
      {total > PAGE_SIZE && (
        <View className="flex-row items-center">
          <RoundButton
            icon="chevron-back"
            label={labels.previous}
            isDisabled={start === 0}
            onPress={() => setStart(Math.max(0, start - PAGE_SIZE))}
          />
          <AppText variant="label" className="flex-1 text-center">
            {t("saved.details.range", {
              first: format.number(start + 1),
              last: format.number(end),
              total: format.number(total),
            })}
          </AppText>
          <RoundButton
            icon="chevron-forward"
            label={labels.next}
            isDisabled={end === total}
            onPress={() => setStart(end)}
          />
        </View>
      )}
      <View className="overflow-hidden rounded-field bg-white">{renderRows(start, PAGE_SIZE)}</View>
    </View>
  );
}
