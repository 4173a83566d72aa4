import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { rememberViewpoint } from "../../../state/map/viewpointStore";
import { setHidden } from "../../../state/saved/groupsStore";
import { workInGroup } from "../../../state/saved/savedViewStore";
import { scaled } from "../../../theme/scale";
import { COLORS } from "../../../theme/tokens";
import { viewpointFitting } from "../../../utils/geo/bounds";
import { extremesOf } from "../../../utils/saved/group";
import AppText from "../../common/AppText";
import Chip from "../../common/Chip";
import ShareModal from "../../files/share/ShareModal";
import GroupQuantitiesModal from "../../measurements/quantities/GroupQuantitiesModal";
import Totals from "../../measurements/Totals";
import DeleteGroupModal from "./DeleteGroupModal";
import EditGroupModal from "./EditGroupModal";

// Roughly what the controls of the Map and Measure screens cover.
const PADDING = { top: scaled(150), bottom: scaled(270), left: scaled(40), right: scaled(64) };

/** The head of an open group: its totals, and what can be done with it. */
export default function GroupCard({ group, measurements, favorites }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = useWindowDimensions();
  const [dialog, setDialog] = useState(null);
  const dismiss = () => setDialog(null);
  const count = measurements.length + favorites.length;

  function openOn(screen) {
    if (count > 0) rememberViewpoint(viewpointFitting(extremesOf({ measurements, favorites }), size, PADDING));
    navigation.navigate(screen);
  }

  function handleMap() {
    if (group.isHidden) setHidden(group, false);
    openOn("Map");
  }

  function handleMeasure() {
    workInGroup(group);
    openOn("Measure");
  }

  return (
    <View className="mb-2 rounded-panel border border-divider bg-white px-3 pb-1.5 pt-3">
      {count === 0 ? (
        <AppText className="pb-1">{t("saved.group.empty")}</AppText>
      ) : (
        <Totals measurements={measurements} />
      )}
      <View className="flex-row flex-wrap gap-x-1.5">
        <Chip title={t("saved.group.measure")} icon="add" iconColor={COLORS.action} onPress={handleMeasure} />
        {count > 0 && <Chip title={t("common.tabs.Map")} icon="map-outline" onPress={handleMap} />}
        <Chip
          title={t(group.isHidden ? "saved.group.show" : "saved.group.hide")}
          icon={group.isHidden ? "eye-outline" : "eye-off-outline"}
          onPress={() => setHidden(group, !group.isHidden)}
        />
        {measurements.length > 0 && (
          <Chip title={t("quantities.title")} icon="calculator-outline" onPress={() => setDialog("quantities")} />
        )}
        <Chip title={t("saved.edit")} icon="pencil" onPress={() => setDialog("edit")} />
        {count > 0 && <Chip title={t("saved.share")} icon="share-outline" onPress={() => setDialog("share")} />}
        <Chip
          title={t("common.delete")}
          icon="trash-outline"
          iconColor={COLORS.danger}
          onPress={() => setDialog("delete")}
        />
      </View>
      {dialog === "quantities" && (
        <GroupQuantitiesModal group={group} measurements={measurements} onDismiss={dismiss} />
      )}
      {dialog === "edit" && <EditGroupModal group={group} onDismiss={dismiss} />}
      {dialog === "delete" && <DeleteGroupModal group={group} count={count} onDismiss={dismiss} />}
      <ShareModal
        isVisible={dialog === "share"}
        measurements={measurements}
        favorites={favorites}
        title={group.name}
        onDismiss={dismiss}
      />
    </View>
  );
}
