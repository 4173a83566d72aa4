import { ScrollView, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useLocationStore } from "../../../state/gps/locationStore";
import { useSectionQuery } from "../../../state/webcams/useWebcamSection";
import { showFocusOnGlobe, useWebcamBrowserStore } from "../../../state/webcams/webcamBrowserStore";
import { COLORS } from "../../../theme/tokens";
import { flagOf } from "../../../utils/text/countries";
import AppText from "../../common/AppText";
import LocationNeeded from "../../common/messages/LocationNeeded";
import RoundButton from "../../common/RoundButton";
import StatusMessage from "../../common/messages/StatusMessage";
import OwnCameras from "../own/OwnCameras";
import ShelfGrid from "./ShelfGrid";
import WebcamGrid from "./WebcamGrid";

const SHELF_ICONS = { favorites: "heart-outline", recent: "time-outline" };

/** The cameras of one country, or those of a shortcut. */
export default function SectionGrid({ section }) {
  const { t, countryName } = useTranslation();
  const { kind, countryCode } = section;
  const query = useSectionQuery(section);
  const hasGlobe = useWebcamBrowserStore((state) => state.hasGlobe);
  const origin = useLocationStore((state) => (kind === "nearest" ? state.fix : null));
  const isLocationMissing = useLocationStore(({ permission }) => kind === "nearest" && permission !== "granted");

  const header = (
    <View className="min-h-11 flex-row items-center gap-2 px-4">
      <AppText variant="title" role="heading" className="flex-1">
        {countryCode ? `${flagOf(countryCode)} ${countryName(countryCode)}` : t(`webcams.section.${kind}`)}
      </AppText>
      {countryCode && hasGlobe && (
        <RoundButton icon="earth" color={COLORS.action} label={t("webcams.showOnGlobe")} onPress={showFocusOnGlobe} />
      )}
    </View>
  );

  if (kind === "own") return <OwnCameras header={header} />;
  if (isLocationMissing || query?.ids?.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        {header}
        {isLocationMissing ? (
          <LocationNeeded />
        ) : (
          <StatusMessage icon={SHELF_ICONS[kind]} title={t("webcams.none")} message={t(`webcams.emptyShelf.${kind}`)} />
        )}
      </ScrollView>
    );
  }
  if (query?.ids) return <ShelfGrid kind={kind} query={query} header={header} />;
  return <WebcamGrid query={query} origin={origin} header={header} />;
}
