import { useState } from "react";
import { TextInput, View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { classes } from "../../theme/classes";
import { growingText } from "../../theme/scale";
import { COLORS } from "../../theme/tokens";
import AppText from "./AppText";
import { useAutoFocus } from "./dialogs/dialogFocus";
import Icon from "./Icon";
import RoundButton from "./RoundButton";

/** `label` is always given; `showLabel={false}` keeps it for screen readers only, as in a search bar. */
export default function TextField({ label, showLabel = true, icon, error, className, autoFocus, trailing, ...input }) {
  const { t } = useTranslation();
  const [hasFocus, setHasFocus] = useState(false);
  const focusProps = useAutoFocus(autoFocus);
  const border = error ? "border-danger" : hasFocus ? "border-actionBright" : "border-outline";
  return (
    <View className={classes("gap-1", className)}>
      {showLabel && <AppText variant="label">{label}</AppText>}
      <View className={classes("flex-row items-center gap-2 rounded-field border-2 bg-white pl-3", border)}>
        {icon && <Icon name={icon} size={18} color={COLORS.subtle} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={COLORS.subtle}
          {...growingText("base")}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          textAlignVertical={input.multiline ? "top" : "center"}
          className={classes(
            "min-h-11 min-w-0 flex-1 py-2 font-regular text-base text-ink web:outline-none",
            input.multiline && "max-h-32 min-h-20 pr-3",
          )}
          {...focusProps}
          {...input}
        />
        {Boolean(input.value) && !input.multiline && (
          <RoundButton
            icon="close-circle"
            color={COLORS.subtle}
            label={t("common.clearText")}
            onPress={() => input.onChangeText("")}
          />
        )}
        {trailing}
      </View>
      {Boolean(error) && (
        <AppText variant="caption" role="alert" className="text-danger">
          {error}
        </AppText>
      )}
    </View>
  );
}
