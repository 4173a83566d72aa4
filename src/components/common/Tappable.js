import { Pressable } from "react-native";
import { haptics } from "../../services/device/haptics";
import { noteTap } from "../../state/app/lastTapStore";
import { classes } from "../../theme/classes";

/** The base of every control: a 44-point target that dims when pressed and gives a light haptic. */
export default function Tappable({ label, role = "button", isDisabled = false, onPress, className, ...props }) {
  function handlePress(event) {
    noteTap(event?.nativeEvent);
    haptics.light();
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className={classes("min-h-11 min-w-11 justify-center active:opacity-60", isDisabled && "opacity-40", className)}
      {...props}
    />
  );
}
