import { useWindowDimensions, View } from "react-native";
import { chooseKind, useDrawingStore } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { setMeasureOptions } from "../../../state/measure/measureOptionsStore";
import { shapeColor } from "../../../theme/shapeColor";
import { KIND_NAMES, kindOf } from "../../../utils/geo/shape";
import { nextStep } from "../../../utils/measure/drawing";
import HintStrip from "../../common/messages/HintStrip";
import { onFirstUse } from "../../common/onFirstUse";
import RoundButton from "../../common/RoundButton";
import SegmentedControl from "../../common/SegmentedControl";
import { useIsLandUnfound } from "../find/useLandSearch";
import { useUsableTools } from "../tools/useUsableTools";
import QuickTools from "./QuickTools";

const FindLandRows = onFirstUse(() => require("../find/FindLandRows").default);
const RadiusButton = onFirstUse(() => require("../tools/RadiusButton").default);

const ICONS = { area: "shapes-outline", distance: "analytics-outline", circle: "disc-outline" };
const TONES = { adjust: "success", radius: "success", full: "caution" };
// A shorter screen has no room for both the hint and a row of tools.
const TALL_SCREEN = 700;

/** The panel's usual top: the hint for the next step, the most used tools, and the picker of the kind of shape. */
export default function KindRows({ mapRef, onPick }) {
  const { t } = useTranslation();
  const chosenKind = useDrawingStore((state) => state.present.kind);
  const step = useDrawingStore((state) => nextStep(state.present));
  const hasRadius = useDrawingStore(({ present }) => "radius" in kindOf(present).dimensions(present));
  const isUnfound = useIsLandUnfound();
  const tools = useUsableTools().filter((tool) => tool.isQuick);
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const hint = <HintStrip className="flex-1 rounded-button py-1" tone={TONES[step]} text={t(`measure.hint.${step}`)} />;
  const needsOwnRow = tools.length > 1 && (isTall || step === "full");
  const kinds = KIND_NAMES.map((kind) => ({
    value: kind,
    title: t(`units.kind.${kind}`),
    icon: ICONS[kind],
    color: shapeColor({ kind }),
  }));

  return (
    <>
      {isUnfound ? (
        <FindLandRows mapRef={mapRef} />
      ) : (
        <>
          {needsOwnRow && <View className="flex-row">{hint}</View>}
          <View className="flex-row gap-1">
            {tools.length <= 1 && hint}
            <QuickTools tools={tools} onPick={onPick} />
            {hasRadius && <RadiusButton mapRef={mapRef} />}
          </View>
        </>
      )}
      <View className="flex-row items-center">
        <SegmentedControl
          label={t("measure.tool")}
          className="flex-1"
          options={kinds}
          value={chosenKind}
          onChange={chooseKind}
        />
        <RoundButton
          icon="chevron-down"
          label={t("measure.fold")}
          onPress={() => setMeasureOptions({ isFolded: true })}
        />
      </View>
    </>
  );
}
