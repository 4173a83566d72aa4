import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useLocationStore } from "../../state/gps/locationStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { useAddress } from "../../state/places/useAddress";
import { usePanoramaAt } from "../../state/panoramas/usePanoramaAt";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import { metersBetween } from "../../utils/geo/geodesic";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Chip from "../common/Chip";
import HintStrip from "../common/messages/HintStrip";
import MapSheet from "../map/MapSheet";
import SheetAction from "../map/SheetAction";
import useOpenPanorama from "../panoramas/useOpenPanorama";
import FavoriteAction from "./FavoriteAction";

const troubleOf = (query) => {
  if (query.data !== undefined || query.isFetching) return null;
  return query.isPaused ? "offline" : query.error?.reason;
};

/** `place` is { lat, lng } with any of name, address and placeId. */
export default function PlaceSheet({ place, onClose, children }) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const openPanorama = useOpenPanorama();
  const fix = useLocationStore((state) => state.fix);
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const lookUp = useAddress(place.address ? null : place);
  const panorama = usePanoramaAt(place);

  const { lat, lng, placeId } = place;
  const address = place.address ?? lookUp.data ?? null;
  const coordinates = coordinateText(place, coordFormat);
  const described = { name: place.name || address || coordinates, lat, lng, address, placeId };
  const title = place.name || t("places.droppedPin");
  const failed = [lookUp, panorama].filter(troubleOf);

  return (
    <MapSheet
      testID="place-sheet"
      title={title}
      subtitle={fix && t("places.away", { distance: format.travel(metersBetween(fix, place), lengthUnit) })}
      onClose={onClose}
      actions={
        <>
          <SheetAction
            isMain
            icon="navigate"
            title={t("places.directions")}
            onPress={() => navigation.navigate("Directions", { destination: described })}
          />
          <FavoriteAction place={described} />
          <SheetAction
            icon="eye-outline"
            title={t("places.view360")}
            isDisabled={!panorama.data}
            onPress={() => openPanorama(panorama.data, described.name)}
          />
        </>
      }
    >
      {(address ? address !== title : lookUp.isLoading) && (
        <AppText selectable>{address ?? t("common.loading")}</AppText>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {coordinates !== title && (
          <AppText variant="caption" selectable>
            {coordinates}
          </AppText>
        )}
        {panorama.data === null && <AppText variant="caption">{t("places.noStreetView")}</AppText>}
      </View>
      <Chip
        title={t("places.measureHere")}
        icon="shapes-outline"
        className="self-start"
        onPress={() => navigation.navigate("Measure", { place })}
      />
      {children}
      {failed.length > 0 && (
        <View className="flex-row items-center gap-1">
          <HintStrip tone="caution" className="flex-1" text={t(`common.${troubleOf(failed[0])}`)} />
          <Button tone="quiet" title={t("common.retry")} onPress={() => failed.forEach((query) => query.refetch())} />
        </View>
      )}
    </MapSheet>
  );
}
