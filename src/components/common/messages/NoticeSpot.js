import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { offerSpot, useNoticeStore } from "../../../state/app/noticeStore";
import NoticeBubble from "./NoticeBubble";

/** Shows the toast here while its screen is in front, for a screen with controls where the toast would float. */
export default function NoticeSpot({ className }) {
  const isFocused = useIsFocused();
  const notice = useNoticeStore((state) => (isFocused ? state.notice : null));
  useLayoutEffect(() => (isFocused ? offerSpot() : undefined), [isFocused]);
  return notice && <NoticeBubble {...notice} className={className} />;
}
