import { Text } from "react-native";
import { classes } from "../../theme/classes";

const VARIANTS = {
  hero: "text-hero font-bold text-ink",
  page: "text-heading font-bold text-ink",
  title: "text-title font-bold text-ink",
  section: "text-section font-bold text-ink",
  strong: "text-base font-semibold text-ink",
  body: "text-base font-regular text-body",
  label: "text-label font-semibold text-body",
  caption: "text-caption font-regular text-subtle",
  tiny: "text-tiny font-semibold text-subtle",
};

export default function AppText({ variant = "body", className, ...props }) {
  return <Text maxFontSizeMultiplier={1.6} className={classes(VARIANTS[variant], className)} {...props} />;
}
