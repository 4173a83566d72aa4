import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clearNotice, useNoticeStore } from "../../../state/app/noticeStore";
import { scaled } from "../../../theme/scale";
import { MOTION } from "../../../theme/tokens";
import NoticeBubble from "./NoticeBubble";

const READING_MS_PER_LETTER = 60;

/** Announces and times each notice, and shows it unless a NoticeSpot does. */
export default function NoticeToast() {
  const notice = useNoticeStore((state) => state.notice);
  const hasSpot = useNoticeStore((state) => state.spotCount > 0);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const leastMs = notice.action ? MOTION.undoMs : MOTION.noticeMs;
    const timer = setTimeout(clearNotice, Math.max(leastMs, notice.text.length * READING_MS_PER_LETTER));
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice || hasSpot) return null;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + scaled(100) }}
    >
      <NoticeBubble {...notice} />
    </View>
  );
}
