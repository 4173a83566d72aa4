import { View } from "react-native";
import { clearNotice } from "../../../state/app/noticeStore";
import { classes } from "../../../theme/classes";
import AppText from "../AppText";
import Tappable from "../Tappable";

export default function NoticeBubble({ text, action, className }) {
  function handleAction() {
    clearNotice();
    action.run();
  }

  return (
    <View
      role="status"
      testID="toast"
      pointerEvents={action ? "auto" : "none"}
      className={classes(
        "max-w-full flex-row items-center rounded-panel border border-outline bg-ink sm:max-w-md",
        className,
      )}
    >
      <AppText variant="label" className="shrink px-4 py-3 text-white">
        {text}
      </AppText>
      {action && (
        <Tappable label={action.title} className="pr-4" onPress={handleAction}>
          <AppText variant="strong" className="text-white underline">
            {action.title}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}
