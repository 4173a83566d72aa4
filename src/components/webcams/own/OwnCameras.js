import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { useOwnWebcamsStore } from "../../../state/webcams/ownWebcamsStore";
import { coordinateText } from "../../../utils/geo/position/coordinateText";
import { asWebcam } from "../../../utils/webcams/ownWebcam";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import ListRow from "../../common/lists/ListRow";
import RoundButton from "../../common/RoundButton";
import Thumbnail from "../Thumbnail";
import OwnCameraModal from "./OwnCameraModal";

/** The cameras that the user added. The player gets these alone, since looking for others nearby would give them away. */
export default function OwnCameras({ header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useOwnWebcamsStore((state) => state.records);
  const coordFormat = useSettingsStore((state) => state.coordFormat);
  const [edited, setEdited] = useState(null);
  const watch = (startId) =>
    navigation.navigate("WebcamPlayer", { cameras: records.map(asWebcam), next: null, startId });
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {header}
      <View className="gap-2.5 px-4 pb-4 pt-1">
        {records.map((record) => (
          <View key={record.id} className="flex-row items-center rounded-button border border-divider bg-white pr-1">
            <ListRow
              title={record.name}
              detail={coordinateText(record, coordFormat)}
              leading={<Thumbnail camera={asWebcam(record)} className="h-12 w-16 rounded-segment" />}
              onPress={() => watch(record.id)}
              className="flex-1 px-2"
            />
            <RoundButton
              icon="create-outline"
              label={`${t("webcams.own.edit")}: ${record.name}`}
              onPress={() => setEdited(record)}
            />
          </View>
        ))}
        <AppText variant={records.length > 0 ? "caption" : "body"}>{t("webcams.own.help")}</AppText>
        <Button title={t("webcams.own.add")} icon="add" onPress={() => setEdited({})} />
      </View>
      {edited && <OwnCameraModal record={edited} onDismiss={() => setEdited(null)} />}
    </ScrollView>
  );
}
