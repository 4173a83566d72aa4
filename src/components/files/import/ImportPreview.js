import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import Card from "../../common/Card";
import HintStrip from "../../common/HintStrip";
import LongList from "../../common/LongList";
import SwitchRow from "../../common/SwitchRow";
import TextField from "../../common/TextField";
import { useSteadyCallback } from "../../common/useSteadyCallback";
import DetailsModal from "../../measurements/DetailsModal";
import ImportOverview from "./ImportOverview";
import ImportRow from "./ImportRow";
import ImportSaveBar from "./ImportSaveBar";
import LeftOutCard from "./LeftOutCard";
import { useImportChoice } from "./useImportChoice";

const SEARCH_FROM = 10;

/** What `useMapFile` found, with the choice of what to save. */
export default function ImportPreview({ fileName, found, closedLinesAsAreas, onClosedLinesChange }) {
  const { t } = useTranslation();
  const { measurements, problems } = found;
  const choice = useImportChoice(measurements);
  const [opened, setOpened] = useState(null);
  const toggle = useSteadyCallback(choice.toggle);

  const header = (
    <View className="gap-3 px-4 pb-2 pt-1">
      <ImportOverview fileName={fileName} measurements={measurements} />
      <LeftOutCard skipped={found.skipped} trimmed={found.trimmed} />
      {measurements.length >= SEARCH_FROM && problems.size > 0 && (
        <HintStrip tone="caution" icon="warning" text={t("files.import.doubtful", { count: problems.size })} />
      )}
      {found.hasClosedLines && (
        <Card>
          <SwitchRow title={t("files.import.closedLines")} isOn={closedLinesAsAreas} onChange={onClosedLinesChange} />
        </Card>
      )}
      {measurements.length >= SEARCH_FROM && (
        <TextField
          icon="search"
          label={t("files.import.search")}
          showLabel={false}
          placeholder={t("files.import.search")}
          returnKeyType="search"
          autoCorrect={false}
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
        ListEmptyComponent={<AppText className="p-6 text-center">{t("saved.noMatch")}</AppText>}
        renderItem={({ item }) => (
          <ImportRow
            measurement={item}
            problems={problems.get(item.id)}
            isChosen={choice.isChosen(item.id)}
            onToggle={toggle}
            onOpen={setOpened}
          />
        )}
      />
      <ImportSaveBar chosen={choice.chosen} />
      <DetailsModal isVisible={opened !== null} measurement={opened} onDismiss={() => setOpened(null)} />
    </>
  );
}
