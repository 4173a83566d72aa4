import { useState } from "react";
import Page from "../components/common/Page";
import ImportPreview from "../components/files/import/ImportPreview";
import ImportRefusal from "../components/files/import/ImportRefusal";
import ReadingProgress from "../components/files/import/ReadingProgress";
import { useTranslation } from "../state/app/languageStore";
import { useMapFile } from "../state/files/useMapFile";

export default function ImportScreen({ route }) {
  const { t } = useTranslation();
  const { file } = route.params;
  const [closedLinesAsAreas, setClosedLinesAsAreas] = useState(false);
  const { progress, found, error } = useMapFile(file, closedLinesAsAreas);
  return (
    <Page title={t("files.import.title")} isScrolling={!found}>
      {progress !== undefined && <ReadingProgress fileName={file.name} progress={progress} />}
      {error && <ImportRefusal fileName={file.name} error={error} />}
      {found && (
        <ImportPreview
          fileName={file.name}
          found={found}
          closedLinesAsAreas={closedLinesAsAreas}
          onClosedLinesChange={setClosedLinesAsAreas}
        />
      )}
    </Page>
  );
}
