import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "../../../state/app/languageStore";
import { useIsInForeground } from "../../../state/app/useIsInForeground";
import { scaled } from "../../../theme/scale";
import RoundButton from "../../common/RoundButton";
import CameraPage from "./CameraPage";
import Pager from "./Pager";
import PlayerPanel from "./PlayerPanel";
import { layOutStage, StageLayout } from "./stageLayout";
import { useFullScreen } from "./useFullScreen";
import { useOutcomes } from "./useOutcomes";
import { usePreload } from "./usePreload";

/** Plays a `useWebcamQueue`. In landscape or full screen the picture fills the window, and a tap shows the panel. */
export default function Player({ queue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isSeen = useIsInForeground() && isFocused;
  const { id } = queue.cameras[queue.index];
  const [outcomes, onOutcome] = useOutcomes();
  const { preloadStep, preloadToward } = usePreload(id, queue.direction, id in outcomes);
  const [isFullScreen, toggleFullScreen] = useFullScreen();
  const [isMuted, setIsMuted] = useState(true);
  const [pausedId, setPausedId] = useState(null);
  const [isPanelCalled, setIsPanelCalled] = useState(false);
  const [panelHeight, setPanelHeight] = useState(0);
  const isWide = width > height;
  const isFilling = isWide || isFullScreen;
  const hasPanel = !isFilling || isPanelCalled;
  const isPaused = pausedId === id;
  if (pausedId !== null && !isPaused) setPausedId(null);
  const sides = { paddingLeft: insets.left + scaled(16), paddingRight: insets.right + scaled(16) };

  const renderCamera = (camera, step) => (
    <CameraPage
      camera={camera}
      isCurrent={step === 0}
      isOpen={isSeen && (step === 0 || step === preloadStep)}
      isMuted={isMuted || step !== 0}
      isPaused={camera.id === pausedId}
      onBlocked={() => step === 0 && setPausedId(id)}
      onOutcome={onOutcome}
      onWatch={queue.detour}
    />
  );

  return (
    <View className="flex-1 justify-between bg-space">
      {isFocused && <StatusBar style="light" hidden={isFilling} />}
      <StageLayout value={layOutStage({ width, height, insets, panelHeight: hasPanel ? panelHeight : 0, isFilling })}>
        <Pager
          items={queue.cameras}
          index={queue.index}
          width={width}
          onMove={queue.move}
          onDragToward={preloadToward}
          onTap={isFilling ? () => setIsPanelCalled(!isPanelCalled) : undefined}
          renderItem={renderCamera}
        />
      </StageLayout>
      <View
        pointerEvents="box-none"
        className="flex-row gap-2"
        style={{ ...sides, paddingTop: insets.top + scaled(10) }}
      >
        <RoundButton icon="chevron-back" look="glass" label={t("common.back")} onPress={navigation.goBack} />
        <View pointerEvents="none" className="flex-1" />
        {isFilling && (
          <RoundButton
            icon="information"
            look="glass"
            label={t("webcams.details")}
            aria-expanded={isPanelCalled}
            onPress={() => setIsPanelCalled(!isPanelCalled)}
          />
        )}
        <RoundButton
          icon={isFullScreen ? "contract" : "expand"}
          look="glass"
          label={t(isFullScreen ? "webcams.leaveFullScreen" : "webcams.fullScreen")}
          onPress={toggleFullScreen}
        />
      </View>
      {hasPanel && (
        <View
          pointerEvents="box-none"
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
          className="w-full self-center pt-2"
          style={{ ...sides, maxWidth: scaled(isWide ? 760 : 512), paddingBottom: insets.bottom + scaled(16) }}
        >
          <PlayerPanel
            queue={queue}
            isWide={isWide}
            isMuted={isMuted}
            isPaused={isPaused}
            hasFailed={outcomes[id] === "failed"}
            onToggleMuted={() => setIsMuted(!isMuted)}
            onTogglePaused={() => setPausedId(isPaused ? null : id)}
          />
        </View>
      )}
    </View>
  );
}
