import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import Chip from "../common/Chip";
import ChoiceModal from "../common/dialogs/ChoiceModal";
import LongList from "../common/lists/LongList";
import StatusMessage from "../common/messages/StatusMessage";
import LandmarkRow from "./LandmarkRow";

const ALL = "all";
const COMMAND = "map-explorer get landmarks";

export default function LandmarkList({ landmarks }) {
  const { t, countryName, language } = useTranslation();
  const [country, setCountry] = useState(ALL);
  const [isChoosing, setIsChoosing] = useState(false);
  const countries = [...new Set(landmarks.filter(({ isSample }) => !isSample).map(({ countryCode }) => countryCode))]
    .map((code) => ({ value: code, title: countryName(code) }))
    .sort((a, b) => a.title.localeCompare(b.title, language));
  const options = [{ value: ALL, title: t("panoramas.allCountries") }, ...countries];

  return (
    <>
      {countries.length > 0 && (
        <View className="flex-row px-4 pb-1">
          <Chip
            icon="filter"
            title={country === ALL ? options[0].title : countryName(country)}
            onPress={() => setIsChoosing(true)}
          />
        </View>
      )}
      <View className="mx-4 mb-3 shrink overflow-hidden rounded-panel border border-divider bg-white">
        <LongList
          data={landmarks.filter(({ countryCode }) => country === ALL || countryCode === country)}
          ListHeaderComponent={
            countries.length === 0 && (
              <StatusMessage
                icon="images-outline"
                title={t("panoramas.noPhotos")}
                message={t("panoramas.noPhotosHelp", { command: COMMAND })}
              />
            )
          }
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LandmarkRow landmark={item} />}
        />
      </View>
      <ChoiceModal
        isVisible={isChoosing}
        title={t("panoramas.country")}
        options={options}
        value={country}
        onChoose={setCountry}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
}
