import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { reportLayout } from "../../state/measure/measureViewStore";
import NoticeSpot from "../common/NoticeSpot";
import ControlPanel from "./panel/ControlPanel";
import MapKey from "./MapKey";
import GroupStrip from "./group/GroupStrip";
import MeasureHeader from "./header/MeasureHeader";
import UnrecordedStrip from "./gps/UnrecordedStrip";
import ProblemStrip from "./header/ProblemStrip";
import SideButtons from "./SideButtons";
import ToolMenu from "./tools/ToolMenu";
import ToolModals from "./tools/ToolModals";
import { useToolMenu } from "./tools/useToolMenu";

const COLUMN = "w-full max-w-md self-center px-2";

const reportHeight =
  (name) =>
  ({ nativeEvent: { layout } }) =>
    layout.height > 0 && reportLayout({ [name]: layout.height });

/** All that floats over the canvas. It lies beside the canvas, not in it, so a tap on a control never adds a point. */
export default function MeasureControls({ mapRef, saved }) {
  const insets = useSafeAreaInsets();
  const menu = useToolMenu();
  const isMenuOpen = menu.open === "menu";

  return (
    <View pointerEvents="box-none" className="absolute inset-0">
      <View
        pointerEvents="box-none"
        className={COLUMN}
        style={{ paddingTop: insets.top + 6 }}
        onLayout={reportHeight("top")}
      >
        <MeasureHeader />
        <GroupStrip />
      </View>
      <View pointerEvents="box-none" className="flex-1">
        <View pointerEvents="box-none" className="absolute inset-2 flex-row gap-2">
          <View pointerEvents="box-none" className="flex-1 items-start gap-1">
            <ProblemStrip />
            <UnrecordedStrip />
            <MapKey mapRef={mapRef} measurements={saved.inView} />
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
      <View pointerEvents="box-none" className={`${COLUMN} pb-1.5`} onLayout={reportHeight("bottom")}>
        <ControlPanel mapRef={mapRef} isMoreOpen={isMenuOpen} onMore={menu.toggle} onPick={menu.pick} />
      </View>
      <ToolModals open={menu.open} mapRef={mapRef} onDismiss={menu.close} />
    </View>
  );
}
