import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clearNotice, useNoticeStore } from "../../state/noticeStore";
import { scaled } from "../../theme/scale";
import { MOTION } from "../../theme/tokens";
import AppText from "./AppText";

const READING_MS_PER_LETTER = 60;

export default function NoticeToast() {
  const notice = useNoticeStore((state) => state.notice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(clearNotice, Math.max(MOTION.noticeMs, notice.text.length * READING_MS_PER_LETTER));
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + scaled(100) }}
    >
      <View role="status" className="max-w-md rounded-panel bg-ink px-5 py-3">
        <AppText variant="strong" className="text-center text-white">
          {notice.text}
        </AppText>
      </View>
    </View>
  );
}
