import { useMemo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSearchedPlace } from "../../../state/webcams/useSearchedPlace";
import { useSearchText } from "../../../state/webcams/useWebcamSection";
import { useFilterQuery } from "../../../state/webcams/webcamBrowserStore";
import { useWebcamCountries } from "../../../state/webcams/webcamQueries";
import { findCountries } from "../../../utils/webcams/queries";
import AppText from "../../common/AppText";
import LongList from "../../common/lists/LongList";
import QueryStatus from "../../common/messages/QueryStatus";
import CountryRow from "./CountryRow";
import NoCameras from "./NoCameras";
import PlaceRow from "./PlaceRow";
import SamplesNote from "./SamplesNote";
import Shortcuts from "./Shortcuts";
import WebcamGrid from "./WebcamGrid";

const COUNTRIES_ABOVE_RESULTS = 5;

const rowOf = (country, index, { length }) => (
  <CountryRow key={country.countryCode} country={country} isFirst={index === 0} isLast={index === length - 1} />
);

/** The shortcuts and every country or, while searching, the place, countries and cameras that match. */
export default function CountryList() {
  const translator = useTranslation();
  const query = useFilterQuery();
  const text = useSearchText();
  const answer = useWebcamCountries(query);
  const countries = useMemo(() => findCountries(answer.data ?? [], text, translator), [answer.data, text, translator]);

  const place = useSearchedPlace({ ...query, text });

  if (text) {
    return (
      <WebcamGrid
        query={{ ...query, text }}
        header={
          <View className="pt-1">
            {place && <PlaceRow place={place} />}
            {countries.slice(0, COUNTRIES_ABOVE_RESULTS).map(rowOf)}
          </View>
        }
        empty={countries.length > 0 ? null : undefined}
      />
    );
  }
  return (
    <LongList
      data={countries}
      keyExtractor={({ countryCode }) => countryCode}
      renderItem={({ item, index }) => rowOf(item, index, countries)}
      contentContainerStyle={{ flexGrow: 1 }}
      ListHeaderComponent={
        <>
          <SamplesNote className="mx-4 mb-1" />
          <Shortcuts />
          <AppText variant="section" role="heading" className="px-4 pb-2 pt-3">
            {translator.t("webcams.countries")}
          </AppText>
        </>
      }
      ListEmptyComponent={answer.data ? <NoCameras /> : <QueryStatus query={answer} />}
    />
  );
}
