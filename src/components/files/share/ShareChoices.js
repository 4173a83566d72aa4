import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { COLORS } from "../../../theme/tokens";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";

/** A Shapefile comes in WGS84, and also in the `grid` that the shapes came in. */
const filesFor = (grid, t) => [
  { extension: "kml", title: "KML", icon: "earth-outline", detail: t("files.share.kml") },
  { extension: "geojson", title: "GeoJSON", icon: "layers-outline", detail: t("files.share.geojson") },
  { extension: "gpx", title: "GPX", icon: "navigate-outline", detail: t("files.share.gpx") },
  { extension: "csv", title: "CSV", icon: "grid-outline", detail: t("files.share.csv") },
  ...(grid ? [grid, undefined] : [undefined]).map((one) => ({
    extension: "zip",
    grid: one,
    title: "Shapefile",
    icon: "business-outline",
    detail: t("files.share.shapefile", { system: one?.name ?? "WGS84" }),
  })),
  {
    extension: "corners.csv",
    title: t("files.share.corners"),
    icon: "list-outline",
    detail: t("files.share.cornersHelp"),
  },
];

export default function ShareChoices({ grid, hasShapes, isDisabled, onOpen, onText, onFile }) {
  const { t } = useTranslation();
  const stepRow = (step, icon) => (
    <ListRow
      icon={icon}
      title={t(`files.share.${step}`)}
      detail={t(`files.share.${step}Help`)}
      trailing={<Icon name="chevron-forward" size={18} color={COLORS.subtle} />}
      isDisabled={isDisabled}
      onPress={() => onOpen(step)}
    />
  );
  const files = filesFor(grid, t).filter(({ extension }) => hasShapes || extension !== "corners.csv");
  return (
    <View className="-m-4 py-1">
      {hasShapes && stepRow("picture", "image-outline")}
      {stepRow("plan", "print-outline")}
      <ListRow
        icon="chatbubble-outline"
        title={t("files.share.text")}
        detail={t("files.share.textHelp")}
        isDisabled={isDisabled}
        onPress={onText}
      />
      <View className="mx-4 my-1 h-px bg-divider" />
      {files.map(({ extension, grid: fileGrid, ...row }) => (
        <ListRow key={row.detail} {...row} isDisabled={isDisabled} onPress={() => onFile(extension, fileGrid)} />
      ))}
    </View>
  );
}
