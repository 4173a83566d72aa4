import { memo, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "../../../state/app/languageStore";
import {
  closeSection,
  searchWebcams,
  showView,
  toggleCategory,
  useGlobeQuery,
  useWebcamBrowserStore,
} from "../../../state/webcams/webcamBrowserStore";
import { scaled } from "../../../theme/scale";
import { RADII, WEBCAM_COLORS } from "../../../theme/tokens";
import { WEBCAM_CATEGORIES } from "../../../utils/webcams/categories";
import AppText from "../../common/AppText";
import Chip from "../../common/Chip";
import ChipRow from "../../common/ChipRow";
import GlassPanel from "../../common/GlassPanel";
import HintStrip from "../../common/messages/HintStrip";
import NoticeSpot from "../../common/messages/NoticeSpot";
import RoundButton from "../../common/RoundButton";
import SegmentedControl from "../../common/SegmentedControl";
import { CATEGORY_ICONS } from "../categoryIcons";
import FiltersModal, { FILTER_SWITCHES } from "./FiltersModal";

/** The choice of view and the filters that both views share. The category chips double as the globe's legend. */
export default memo(function BrowserHeader({ onHeight }) {
  const { t, format, countryName } = useTranslation();
  const insets = useSafeAreaInsets();
  const view = useWebcamBrowserStore((state) => state.view);
  const hasGlobe = useWebcamBrowserStore((state) => state.hasGlobe);
  const filters = useWebcamBrowserStore((state) => state.filters);
  const { country, text } = useGlobeQuery();
  const [showFilters, setShowFilters] = useState(false);
  const switchedOn = FILTER_SWITCHES.filter(({ name }) => filters[name]).length;
  const views = [
    { value: "globe", title: t("webcams.globe") },
    { value: "list", title: t("webcams.byCountry") },
  ];

  return (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      className="w-full max-w-2xl gap-1.5 self-center pb-1.5"
      style={{ paddingTop: insets.top + scaled(10) }}
    >
      <View pointerEvents="box-none" className="flex-row items-center gap-2 px-4">
        {hasGlobe ? (
          <GlassPanel radius={RADII.field} shadow="control" style={{ flex: 1 }}>
            <SegmentedControl label={t("common.tabs.Webcams")} options={views} value={view} onChange={showView} />
          </GlassPanel>
        ) : (
          <HintStrip text={t("webcams.noGlobe")} icon="earth" className="flex-1" />
        )}
        <View>
          <RoundButton icon="options" look="glass" label={t("webcams.filters")} onPress={() => setShowFilters(true)} />
          {switchedOn > 0 && (
            <View pointerEvents="none" className="absolute -right-1 -top-1 min-w-5 rounded-full bg-action p-0.5">
              <AppText variant="caption" className="text-center font-bold text-white">
                {format.number(switchedOn)}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <ChipRow>
        {country && view === "globe" && (
          <Chip title={countryName(country)} icon="close" isChosen onPress={closeSection} />
        )}
        {Boolean(text) && view === "globe" && (
          <Chip title={text} icon="close" isChosen onPress={() => searchWebcams("")} />
        )}
        {WEBCAM_CATEGORIES.map((category) => (
          <Chip
            key={category}
            title={t(`webcams.category.${category}`)}
            icon={CATEGORY_ICONS[category]}
            iconColor={WEBCAM_COLORS[category]}
            isChosen={filters.categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ChipRow>
      {view === "globe" && (
        <View pointerEvents="none" className="absolute inset-x-4 top-full items-center">
          <NoticeSpot />
        </View>
      )}
      <FiltersModal isVisible={showFilters} onDismiss={() => setShowFilters(false)} />
    </View>
  );
});
