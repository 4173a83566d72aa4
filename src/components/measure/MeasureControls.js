import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { setMeasureView } from "../../state/measure/measureViewStore";
import { scaled } from "../../theme/scale";
import NoticeSpot from "../common/messages/NoticeSpot";
import { onFirstUse } from "../common/onFirstUse";
import ControlPanel from "./panel/ControlPanel";
import MapKey from "./MapKey";
import GroupStrip from "./group/GroupStrip";
import MeasureHeader from "./header/MeasureHeader";
import UnrecordedStrip from "./gps/UnrecordedStrip";
import ProblemStrip from "./header/ProblemStrip";
import SideButtons from "./SideButtons";
import ToolModals from "./tools/ToolModals";
import { useToolMenu } from "./tools/useToolMenu";
import { useReportedLayout } from "./useReportedLayout";

const ToolMenu = onFirstUse(() => require("./tools/ToolMenu").default);

const COLUMN = "w-full max-w-md self-center px-2";

const asTop = ({ height }) => ({ top: height });
const asBottom = ({ height }) => ({ bottom: height });

// As `inset-2` below.
const INSET = scaled(8);
const reportNotes = ({ nativeEvent: { layout } }) =>
  setMeasureView({ notes: { width: INSET + layout.width, height: INSET + layout.height } });

/** All that floats over the canvas. It lies beside the canvas, not in it, so a tap on a control never adds a point. */
export default memo(function MeasureControls({ mapRef }) {
  const insets = useSafeAreaInsets();
  const menu = useToolMenu();
  const topProps = useReportedLayout(asTop);
  const bottomProps = useReportedLayout(asBottom);
  const isMenuOpen = menu.open === "menu";

  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      <View pointerEvents="box-none" className={COLUMN} style={{ paddingTop: insets.top + 6 }} {...topProps}>
        <MeasureHeader />
        <GroupStrip />
      </View>
      <View pointerEvents="box-none" className="flex-1">
        <View pointerEvents="box-none" className="absolute inset-2 flex-row gap-2">
          <View pointerEvents="box-none" className="flex-1 items-start gap-1">
            <View pointerEvents="box-none" className="max-w-full items-start gap-1" onLayout={reportNotes}>
              <ProblemStrip />
              <UnrecordedStrip />
              <MapKey mapRef={mapRef} />
            </View>
            <NoticeSpot className="mb-8 mt-auto" />
          </View>
          <SideButtons mapRef={mapRef} />
        </View>
        {isMenuOpen && (
          <>
            <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={menu.closeByTap} />
            <View testID="tool-menu" pointerEvents="box-none" className={`${COLUMN} flex-1 justify-end py-1.5`}>
              <ToolMenu onPick={menu.pick} />
            </View>
          </>
        )}
      </View>
      <View pointerEvents="box-none" className={`${COLUMN} pb-1.5`} {...bottomProps}>
        <ControlPanel mapRef={mapRef} isMoreOpen={isMenuOpen} onMore={menu.toggle} onPick={menu.pick} />
      </View>
      <ToolModals open={menu.open} mapRef={mapRef} onDismiss={menu.close} />
    </View>
  );
});
