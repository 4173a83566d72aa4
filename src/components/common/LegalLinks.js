import { Linking, View } from "react-native";
import { buildSettings } from "../../services/device/device";
import { useTranslation } from "../../state/app/languageStore";
import { classes } from "../../theme/classes";
import AppText from "./AppText";
import Tappable from "./Tappable";

/** Links to the publisher's privacy policy and terms, where the build has their addresses. */
export default function LegalLinks({ className }) {
  const { t } = useTranslation();
  const { privacyUrl, termsUrl } = buildSettings();
  const links = [
    [t("common.legal.privacy"), privacyUrl],
    [t("common.legal.terms"), termsUrl],
  ].filter(([, url]) => url);
  if (links.length === 0) return null;
  return (
    <View className={classes("flex-row flex-wrap justify-center gap-x-6", className)}>
      {links.map(([title, url]) => (
        <Tappable key={title} role="link" label={title} onPress={() => Linking.openURL(url)}>
          <AppText variant="label" className="text-action underline">
            {title}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}
