import { useLayoutEffect, useRef } from "react";
import { reportLayout, takeLayout } from "../../state/measure/measureViewStore";

/**
 * The props for a view whose size measureViewStore holds, as `changesFor({ width, height })` gives it. The size is
 * read as the view mounts, so that the first frame is drawn with it. A hidden tab is laid out with no size on the web.
 */
export function useReportedLayout(changesFor) {
  const ref = useRef(null);
  useLayoutEffect(() => {
    const { offsetWidth: width, offsetHeight: height } = ref.current;
    takeLayout(height > 0 ? changesFor({ width, height }) : {});
  }, [changesFor]);
  return { ref, onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && reportLayout(changesFor(layout)) };
}
