import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { countEdges, listEdges } from "../../utils/measurements/edges";
import AppText from "../common/AppText";
import RoundButton from "../common/RoundButton";
import Tappable from "../common/Tappable";
import TextField from "../common/TextField";
import { useSizeText } from "./useSizeText";

const PAGE_SIZE = 20;
const MOST_EDGES_TO_LEAF_THROUGH = 100;

/** A shape's edges, a page at a time, so that 50,000 of them cost no more than twenty. */
export default function EdgeList({ shape, onCopy }) {
  const { t, format } = useTranslation();
  const sizeText = useSizeText();
  const [start, setStart] = useState(0);
  const [typed, setTyped] = useState("");
  const total = countEdges(shape);
  const end = Math.min(total, start + PAGE_SIZE);

  function handleGoTo(text) {
    setTyped(text);
    setStart(Math.max(0, Math.min(total, Number(text.replace(/\D/g, ""))) - 1));
  }

  function renderEdge({ ring, from, to, lengthM, bearing }) {
    const corners = `${format.number(from)} – ${format.number(to)}`;
    const hole = ring > 0 ? t("saved.details.hole", { number: format.number(ring) }) : null;
    const length = sizeText.length(lengthM);
    // Rounding first keeps 359.999° from reading as 360.00°.
    const angle = bearing === null ? "—" : `${format.number((Math.round(bearing * 100) % 36_000) / 100, 2)}°`;
    return (
      <Tappable
        key={`${ring}:${from}`}
        label={[hole, corners, length, angle].filter(Boolean).join(", ")}
        onPress={() => onCopy(`${length} ${angle}`)}
        className="flex-row items-center gap-2 border-b border-divider px-3"
      >
        <AppText variant="caption">{hole ? `${hole}\n${corners}` : corners}</AppText>
        <AppText variant="strong" className="flex-1 text-right">
          {length}
        </AppText>
        <AppText className="min-w-16 text-right">{angle}</AppText>
      </Tappable>
    );
  }

  return (
    <View className="gap-1.5">
      <AppText variant="label" role="heading">
        {t("saved.details.edges")}
      </AppText>
      {total > MOST_EDGES_TO_LEAF_THROUGH && (
        <TextField
          label={t("saved.details.goTo")}
          placeholder={t("saved.details.goTo")}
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
            label={t("saved.details.previous")}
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
            label={t("saved.details.next")}
            isDisabled={end === total}
            onPress={() => setStart(end)}
          />
        </View>
      )}
      <View className="overflow-hidden rounded-field bg-white">
        {listEdges(shape, start, PAGE_SIZE).map(renderEdge)}
      </View>
    </View>
  );
}
