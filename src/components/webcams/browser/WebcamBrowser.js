import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import { firstInTrouble } from "../../../state/app/queryTrouble";
import { useIsInForeground } from "../../../state/app/useIsInForeground";
import { useGlobeSights } from "../../../state/webcams/useGlobeSights";
import {
  giveUpGlobe,
  pickMarker,
  useGlobeQuery,
  useWebcamBrowserStore,
} from "../../../state/webcams/webcamBrowserStore";
import { useWebcamMarkers } from "../../../state/webcams/webcamQueries";
import { classes } from "../../../theme/classes";
import { onFirstUse } from "../../common/onFirstUse";
import Globe from "../Globe";
import BrowserHeader from "./BrowserHeader";
import GlobeFooter from "./GlobeFooter";

const ListView = onFirstUse(() => require("./ListView").default);

const NO_MARKERS = { lat: [], lng: [], flags: [] };

/** The globe, with the lists laid over it so that it keeps its place while they are open. */
export default function WebcamBrowser() {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const showsGlobe = useWebcamBrowserStore((state) => state.view === "globe");
  const hasGlobe = useWebcamBrowserStore((state) => state.hasGlobe);
  const focus = useWebcamBrowserStore((state) => state.focus);
  const pick = useWebcamBrowserStore((state) => state.pick);
  const query = useGlobeQuery();
  const markers = useWebcamMarkers(query, showsGlobe);
  const sights = useGlobeSights(query, showsGlobe);
  const [pageTrouble, setPageTrouble] = useState(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1 bg-space">
      {isFocused && showsGlobe && <StatusBar style="light" />}
      {hasGlobe && (
        <View aria-hidden={!showsGlobe} className="absolute inset-0">
          <Globe
            markers={markers.data ?? NO_MARKERS}
            focus={focus}
            selected={pick}
            isActive={isFocused && isInForeground && showsGlobe}
            insets={{ top: headerHeight, bottom: footerHeight }}
            pictured={sights.cameras}
            onRest={sights.onRest}
            onPick={pickMarker}
            onTrouble={setPageTrouble}
            onUnavailable={giveUpGlobe}
          />
        </View>
      )}
      <View
        pointerEvents={showsGlobe ? "box-none" : "auto"}
        className={classes("flex-1 justify-between", showsGlobe ? "bg-transparent" : "bg-page")}
      >
        <BrowserHeader onHeight={setHeaderHeight} />
        {showsGlobe ? (
          <View
            pointerEvents="box-none"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            className="w-full shrink p-4"
          >
            <GlobeFooter
              markers={markers}
              camerasInView={sights.cameras}
              trouble={firstInTrouble(pageTrouble, markers)}
            />
          </View>
        ) : (
          <ListView />
        )}
      </View>
    </View>
  );
}
