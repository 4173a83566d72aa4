import { Linking, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { classes } from "../../../theme/classes";
import AppText from "../../common/AppText";
import Tappable from "../../common/Tappable";

/** Who publishes a camera, as a link to its own page where it has one. */
export default function Credit({ camera: { credit, pageUrl }, className }) {
  const { t } = useTranslation();
  const text = t("webcams.credit", { credit });
  const Box = pageUrl ? Tappable : View;
  const link = pageUrl && { role: "link", label: text, onPress: () => Linking.openURL(pageUrl) };
  return (
    <Box {...link} className={classes("min-h-11 justify-center", className)}>
      <AppText variant="tiny" numberOfLines={3} className={classes("font-regular", pageUrl && "text-action underline")}>
        {text}
      </AppText>
    </Box>
  );
}
