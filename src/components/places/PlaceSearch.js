import { Keyboard, View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { useLocationStore } from "../../state/gps/locationStore";
import { useSettingsStore } from "../../state/app/settingsStore";
import { coordinateText } from "../../utils/geo/position/coordinateText";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import HintStrip from "../common/messages/HintStrip";
import LocationNeeded from "../common/messages/LocationNeeded";
import SegmentedControl from "../common/SegmentedControl";
import StatusMessage from "../common/messages/StatusMessage";
import SearchField from "../common/SearchField";
import NearbyResults from "./NearbyResults";
import { CATEGORY_ICONS } from "./placeKinds";
import PositionChoices from "./PositionChoices";
import SearchStart from "./SearchStart";
import SearchStatus from "./SearchStatus";
import { usePlaceSearch } from "./usePlaceSearch";

/** Finds a place by name, category or coordinates, near the user or near `origin`. It fills its parent. */
export default function PlaceSearch({ origin, onPick }) {
  const { t } = useTranslation();
  const search = usePlaceSearch(origin);
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const isGranted = useLocationStore((state) => state.permission === "granted");
  const { point, problem, choices } = search.reading ?? {};

  function handleCategory(category) {
    Keyboard.dismiss();
    search.toggleCategory(category);
  }

  function renderResults() {
    if (search.reading) {
      return (
        <>
          {problem && <HintStrip tone="caution" className="mx-4 my-1" text={t(`position.${problem}`)} />}
          <PositionChoices points={choices ?? (point ? [point] : [])} onChoose={onPick} />
        </>
      );
    }
    if (!search.wanted) return <SearchStart onPick={onPick} />;
    if (search.origin) return <NearbyResults origin={search.origin} wanted={search.wanted} onPick={onPick} />;
    return (
      <SearchStatus>
        {isGranted ? <StatusMessage icon="navigate-outline" title={t("places.locating")} /> : <LocationNeeded />}
      </SearchStatus>
    );
  }

  return (
    <View className="flex-1 gap-1">
      <SearchField
        label={t("places.search")}
        placeholder={t("places.searchHint")}
        className="px-4"
        autoFocus
        value={search.text}
        onChangeText={search.type}
        onSubmitEditing={() => point && onPick({ ...point, name: coordinateText(point, coordFormat) })}
      />
      <ChipRow>
        {Object.entries(CATEGORY_ICONS).map(([category, icon]) => (
          <Chip
            key={category}
            icon={icon}
            title={t(`places.category.${category}`)}
            isChosen={category === search.category}
            onPress={() => handleCategory(category)}
          />
        ))}
      </ChipRow>
      {search.hasScope && (
        <SegmentedControl
          label={t("places.scope.title")}
          options={["me", "map"].map((value) => ({ value, title: t(`places.scope.${value}`) }))}
          value={search.scope}
          onChange={search.setScope}
          className="mx-4"
        />
      )}
      {renderResults()}
    </View>
  );
}
