import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { closeSection, searchWebcams, useWebcamBrowserStore } from "../../../state/webcams/webcamBrowserStore";
import RoundButton from "../../common/RoundButton";
import SearchField from "../../common/SearchField";
import { useBackButton } from "../../common/useBackButton";
import CountryList from "./CountryList";
import SectionGrid from "./SectionGrid";

/** "By country": the search field above the countries or the open list. */
export default function ListView() {
  const { t } = useTranslation();
  const section = useWebcamBrowserStore((state) => state.section);
  const text = useWebcamBrowserStore((state) => state.text);
  const searchLabel = t(section ? "webcams.searchList" : "webcams.search");

  useBackButton(section && closeSection);

  return (
    <View className="w-full max-w-2xl flex-1 self-center">
      <View className="flex-row items-center gap-2 px-4 pb-2">
        {section && <RoundButton icon="chevron-back" look="filled" label={t("common.back")} onPress={closeSection} />}
        {section?.kind !== "own" && (
          <SearchField
            label={searchLabel}
            placeholder={section ? searchLabel : t("webcams.searchHint")}
            value={text}
            onChangeText={searchWebcams}
            className="flex-1"
          />
        )}
      </View>
      {section ? <SectionGrid section={section} /> : <CountryList />}
    </View>
  );
}
