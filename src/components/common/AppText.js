import { Text } from "react-native";
import { classes } from "../../theme/classes";
import { growingText } from "../../theme/scale";

const VARIANTS = {
  page: ["heading", "text-heading font-bold text-ink"],
  title: ["title", "text-title font-bold text-ink"],
  section: ["section", "text-section font-bold text-ink"],
  strong: ["base", "text-base font-semibold text-ink"],
  body: ["base", "text-base font-regular text-body"],
  label: ["label", "text-label font-semibold text-body"],
  caption: ["caption", "text-caption font-regular text-subtle"],
  tiny: ["tiny", "text-tiny font-semibold text-subtle"],
};

export default function AppText({ variant = "body", className, style, maxFontSizeMultiplier, ...props }) {
  const [size, look] = VARIANTS[variant];
  const growth = growingText(size, props.allowFontScaling === false ? 1 : maxFontSizeMultiplier);
  return (
    <Text
      {...growth}
      className={classes(look, className)}
      style={growth.style ? [growth.style, style] : style}
      {...props}
    />
  );
}
