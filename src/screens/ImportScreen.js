import { useState } from "react";
import Page from "../components/common/Page";
import GridQuestion from "../components/files/import/grid/GridQuestion";
import ImportPreview from "../components/files/import/ImportPreview";
import ImportRefusal from "../components/files/import/ImportRefusal";
import ReadingProgress from "../components/files/import/ReadingProgress";
import { useTranslation } from "../state/app/languageStore";
import { refusalText } from "../state/files/refusalText";
import { useMapFile } from "../state/files/useMapFile";

function FilePage({ file }) {
  const translator = useTranslation();
  const { t } = translator;
  const [options, setOptions] = useState({ linesAsAreas: false, acceptsPoints: true });
  const { progress, found, error } = useMapFile(file, options);
  const isReading = progress !== undefined;
  const [isChangingGrid, setIsChangingGrid] = useState(false);
  const sample = isChangingGrid ? found?.chosenGrid?.sample : error?.details?.sample;

  function chooseGrid(grid) {
    setIsChangingGrid(false);
    setOptions({ ...options, grid });
  }

  if (sample) {
    return (
      <Page title={t("files.import.title")} isScrolling>
        <GridQuestion sample={sample} cause={error && refusalText(error, translator)} onChoose={chooseGrid} />
      </Page>
    );
  }
  return (
    <Page title={t("files.import.title")} isScrolling={!found}>
      {isReading && !found && <ReadingProgress fileName={file.name} progress={progress} />}
      {error && <ImportRefusal fileName={file.name} error={error} />}
      {found && (
        <ImportPreview
          fileName={file.name}
          found={found}
          isReading={isReading}
          options={options}
          onOptionsChange={(changes) => setOptions({ ...options, ...changes })}
          onChangeGrid={() => setIsChangingGrid(true)}
        />
      )}
    </Page>
  );
}

/** Another file starts afresh, with its own options and ticks. */
export default function ImportScreen({ route }) {
  const { file } = route.params;
  return <FilePage key={`${file.name} ${file.uri}`} file={file} />;
}
