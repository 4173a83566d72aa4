import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import Icon from "../../common/Icon";
import ListRow from "../../common/ListRow";

const FILES = [
  { extension: "kml", title: "KML", icon: "earth-outline" },
  { extension: "geojson", title: "GeoJSON", icon: "layers-outline" },
  { extension: "gpx", title: "GPX", icon: "navigate-outline" },
  { extension: "csv", title: "CSV", icon: "grid-outline" },
];

export default function ShareChoices({ isDisabled, onPicture, onText, onFile }) {
  const { t } = useTranslation();
  return (
    <View className="-m-4 py-1">
      <ListRow
        icon="image-outline"
        title={t("files.share.picture")}
        detail={t("files.share.pictureHelp")}
        trailing={<Icon name="chevron-forward" size={18} color={COLORS.subtle} />}
        isDisabled={isDisabled}
        onPress={onPicture}
      />
      <ListRow
        icon="chatbubble-outline"
        title={t("files.share.text")}
        detail={t("files.share.textHelp")}
        isDisabled={isDisabled}
        onPress={onText}
      />
      <View className="mx-4 my-1 h-px bg-divider" />
      {FILES.map(({ extension, ...row }) => (
        <ListRow
          key={extension}
          {...row}
          detail={t(`files.share.${extension}`)}
          isDisabled={isDisabled}
          onPress={() => onFile(extension)}
        />
      ))}
    </View>
  );
}
