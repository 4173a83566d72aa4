import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useOverlap } from "../../../state/saved/overlap";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import HintStrip from "../../common/messages/HintStrip";
import LongList from "../../common/lists/LongList";
import SearchField from "../../common/SearchField";
import { useSteadyCallback } from "../../common/useSteadyCallback";
import DetailsModal from "../../measurements/DetailsModal";
import { useOverlapText } from "../../measurements/useOverlapText";
import ImportOptions from "./ImportOptions";
import ImportOverview from "./ImportOverview";
import ImportRow from "./ImportRow";
import ImportSaveBar from "./ImportSaveBar";
import ImportSorting from "./ImportSorting";
import LeftOutCard from "./LeftOutCard";
import { useImportChoice } from "./useImportChoice";
import { useImportSorting } from "./useImportSorting";

const SEARCH_FROM = 10;

/** What `useMapFile` found, with the choice of what to save. */
export default function ImportPreview({ fileName, found, isReading, options, onOptionsChange, onChangeGrid }) {
  const { t, format } = useTranslation();
  const sorting = useImportSorting(found);
  const { measurements, points } = sorting;
  const doubtfulCount = measurements.filter(({ problems }) => problems).length;
  const overlapText = useOverlapText()(useOverlap(found.measurements));
  const choice = useImportChoice(measurements);
  const [opened, setOpened] = useState(null);
  const toggle = useSteadyCallback(choice.toggle);

  const header = (
    <View className="gap-3 px-4 pb-2 pt-1">
      <ImportOverview
        fileName={fileName}
        measurements={measurements}
        points={measurements.length === 0 ? found.points : undefined}
        warnings={overlapText ? [overlapText] : []}
      />
      <LeftOutCard skipped={sorting.skipped} trimmed={found.trimmed} />
      {measurements.length >= SEARCH_FROM && doubtfulCount > 0 && (
        <HintStrip tone="caution" icon="warning" text={t("files.import.doubtful", { count: doubtfulCount })} />
      )}
      {choice.savedIds.size > 0 && (
        <HintStrip
          icon="bookmark"
          text={t("files.import.savedBefore", { shapes: format.number(choice.savedIds.size) })}
        />
      )}
      <ImportOptions found={found} options={options} onChange={onOptionsChange} onChangeGrid={onChangeGrid} />
      <ImportSorting found={found} sorting={sorting} />
      {measurements.length >= SEARCH_FROM && (
        <SearchField
          label={t("files.import.search")}
          placeholder={t("files.import.search")}
          value={choice.search}
          onChangeText={choice.setSearch}
        />
      )}
      {choice.listed.length > 1 && (
        <View className="-my-2 flex-row items-center gap-2 pl-1">
          <AppText variant="label" className="flex-1">
            {t("saved.selected", { count: choice.chosen.length })}
          </AppText>
          <Button
            tone="quiet"
            className="shrink"
            title={t(choice.isAllChosen ? "files.import.selectNone" : "saved.selectAll")}
            onPress={choice.toggleAll}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <LongList
        data={choice.listed}
        extraData={choice.chosen}
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={header}
        ListEmptyComponent={
          measurements.length > 0 ? <AppText className="p-6 text-center">{t("saved.noMatch")}</AppText> : null
        }
        renderItem={({ item }) => (
          <ImportRow
            measurement={item}
            isChosen={choice.chosenIds.has(item.id)}
            isSaved={choice.savedIds.has(item.id)}
            onToggle={toggle}
            onOpen={setOpened}
          />
        )}
      />
      <ImportSaveBar chosen={choice.chosen} points={points} isReading={isReading} />
      <DetailsModal isVisible={opened !== null} measurement={opened} onDismiss={() => setOpened(null)} />
    </>
  );
}
