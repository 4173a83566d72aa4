import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsInForeground } from "../../../state/app/useIsInForeground";
import { useRewind } from "../../../state/webcams/useRewind";
import { scaled } from "../../../theme/scale";
import PastPage from "../rewind/PastPage";
import RewindOffers from "../rewind/RewindOffers";
import RewindPanel from "../rewind/RewindPanel";
import Tour from "../tour/Tour";
import CameraPage from "./CameraPage";
import MoreCameras from "./MoreCameras";
import Pager from "./Pager";
import PlayerPanel from "./PlayerPanel";
import { layOutStage, StageLayout } from "./stageLayout";
import TopBar from "./TopBar";
import { useFullScreen } from "./useFullScreen";
import { useLeftId } from "./useLeftId";
import { useOutcomes } from "./useOutcomes";
import { usePreload } from "./usePreload";

/** Plays a `useWebcamQueue`. In landscape or full screen the picture fills the window, and a tap shows the panel. */
export default function Player({ queue, startsTouring = false }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSeen = useIsInForeground() && isFocused;
  const camera = queue.cameras[queue.index];
  const { id } = camera;
  const [outcomes, onOutcome] = useOutcomes();
  const { preloadStep, preloadToward } = usePreload(id, queue.direction, id in outcomes);
  const leftId = useLeftId(id);
  const rewind = useRewind(camera, isSeen && !leftId);
  const [isFullScreen, toggleFullScreen] = useFullScreen();
  const [isTouring, setIsTouring] = useState(startsTouring);
  const [isMuted, setIsMuted] = useState(true);
  const [pausedId, setPausedId] = useState(null);
  const [isPanelCalled, setIsPanelCalled] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);
  const isWide = width > height;
  const isFilling = isWide || isFullScreen;
  const isPaused = pausedId === id;
  if (pausedId !== null && !isPaused) setPausedId(null);
  const isMovingOn = isTouring && isSeen && !isPaused && !rewind.past;
  const togglePanel = () => setIsPanelCalled(!isPanelCalled);
  const layout = layOutStage({ width, height, insets, panelHeight: isPanelCalled ? panelHeight : 0, isFilling });
  const sides = { paddingLeft: insets.left + scaled(16), paddingRight: insets.right + scaled(16) };
  const paddingBottom = insets.bottom + scaled(16);

  const isOpenBeside = (shown, step) => (leftId ? shown.id === leftId : step === (isMovingOn ? 1 : preloadStep));
  const renderCamera = (shown, step) =>
    step === 0 && rewind.past ? (
      isSeen && <PastPage camera={shown} rewind={rewind} />
    ) : (
      <CameraPage
        camera={shown}
        isCurrent={step === 0}
        isOpen={isSeen && (step === 0 || isOpenBeside(shown, step))}
        isMuted={isMuted || step !== 0}
        isPaused={shown.id === pausedId}
        onBlocked={() => step === 0 && setPausedId(id)}
        onOutcome={onOutcome}
        onWatch={queue.detour}
      />
    );

  const panel = (
    <View
      pointerEvents="box-none"
      onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      className="w-full self-center pt-2"
      style={{ ...sides, maxWidth: scaled(isWide ? 760 : 680), paddingBottom: isFilling ? paddingBottom : 0 }}
    >
      {rewind.past ? (
        <RewindPanel camera={camera} rewind={rewind} />
      ) : (
        <PlayerPanel
          queue={queue}
          isWide={isWide}
          isMuted={isMuted}
          isPaused={isPaused}
          hasFailed={outcomes[id] === "failed"}
          onToggleMuted={() => setIsMuted(!isMuted)}
          onTogglePaused={() => setPausedId(isPaused ? null : id)}
        />
      )}
      {!rewind.past && <RewindOffers camera={camera} rewind={rewind} />}
    </View>
  );

  return (
    <View className="flex-1 justify-between bg-space">
      {isFocused && <StatusBar style="light" hidden={isFilling} />}
      <StageLayout value={{ ...layout, onTap: isFilling ? togglePanel : undefined }}>
        <Pager
          items={queue.cameras}
          index={queue.index}
          width={width}
          onMove={queue.move}
          onDragToward={preloadToward}
          renderItem={renderCamera}
        />
      </StageLayout>
      {isMovingOn && <Tour queue={queue} outcomes={outcomes} frame={layout.frame} />}
      <TopBar
        camera={camera}
        style={{ ...sides, paddingTop: insets.top + scaled(10) }}
        tour={{ isOn: isTouring, toggle: () => setIsTouring(!isTouring) }}
        details={isFilling && { isOn: isPanelCalled, toggle: togglePanel }}
        fullScreen={{ isOn: isFullScreen, toggle: toggleFullScreen }}
      />
      {isFilling ? (
        isPanelCalled && panel
      ) : (
        <ScrollView
          style={{ position: "absolute", top: layout.frame.top + layout.frame.height, bottom: 0, width }}
          contentContainerStyle={{ paddingBottom }}
        >
          {panel}
          <MoreCameras queue={queue} id={leftId ?? id} onTour={isTouring ? undefined : () => setIsTouring(true)} />
        </ScrollView>
      )}
    </View>
  );
}
