import { useNavigation } from "@react-navigation/native";
import { memo, useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import { flagOf } from "../../utils/text/countries";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChoiceModal from "../common/ChoiceModal";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import LongList from "../common/LongList";
import useOpenPanorama from "./useOpenPanorama";

const ALL = "all";

const LandmarkRow = memo(function LandmarkRow({ landmark: { name, countryCode, lat, lng, panoId, isSample } }) {
  const { t, countryName } = useTranslation();
  const navigation = useNavigation();
  const openPanorama = useOpenPanorama();
  const title = isSample ? t("panoramas.sampleStreet") : name;
  const showOnMap = () => navigation.popTo("Tabs", { screen: "Map", params: { place: { name, lat, lng } } });
  const details = [isSample ? t("panoramas.sampleNote") : countryName(countryCode), !panoId && t("panoramas.none")];
  return (
    <ListRow
      title={title}
      detail={details.filter(Boolean).join(" · ")}
      leading={
        isSample ? (
          <Icon name="brush" size={26} color={COLORS.action} />
        ) : (
          <AppText variant="page" allowFontScaling={false}>
            {flagOf(countryCode)}
          </AppText>
        )
      }
      trailing={<Icon name={panoId ? "eye" : "map-outline"} color={panoId ? COLORS.action : COLORS.subtle} />}
      className="border-b border-divider py-2.5"
      onPress={panoId ? () => openPanorama(panoId, title) : showOnMap}
    />
  );
});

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
      <View className="flex-row px-4 pb-1">
        <Chip
          icon="filter"
          title={country === ALL ? options[0].title : countryName(country)}
          onPress={() => setIsChoosing(true)}
        />
      </View>
      <View className="mx-4 mb-3 shrink overflow-hidden rounded-panel border border-divider bg-white">
        <LongList
          data={landmarks.filter(({ countryCode }) => country === ALL || countryCode === country)}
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
