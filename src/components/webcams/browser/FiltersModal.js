import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { changeFilters, useWebcamBrowserStore } from "../../../state/webcams/webcamBrowserStore";
import CardModal from "../../common/dialogs/CardModal";
import SwitchRow from "../../common/lists/SwitchRow";

export const FILTER_SWITCHES = [
  { name: "isVideoOnly", title: "webcams.videoOnly", icon: "videocam" },
  { name: "isDaylightOnly", title: "webcams.daylightNow", icon: "sunny" },
  { name: "hasRoads", title: "webcams.roads", icon: "car" },
];

export default function FiltersModal(dialog) {
  const { t } = useTranslation();
  const filters = useWebcamBrowserStore((state) => state.filters);
  return (
    <CardModal title={t("webcams.filters")} icon="options" {...dialog}>
      <View className="-mx-4 -my-2">
        {FILTER_SWITCHES.map(({ name, title, icon }) => (
          <SwitchRow
            key={name}
            title={t(title)}
            icon={icon}
            isOn={filters[name]}
            onChange={(isOn) => changeFilters({ [name]: isOn })}
          />
        ))}
      </View>
    </CardModal>
  );
}
