import { memo, useMemo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useWebcamsAround } from "../../../state/webcams/webcamQueries";
import { COLORS } from "../../../theme/tokens";
import { metersBetween } from "../../../utils/geo/geodesic";
import Chip from "../../common/Chip";
import { useSteadyCallback } from "../../common/useSteadyCallback";
import CameraShelf from "./CameraShelf";

const SHOWN = 12;
const NEAR_M = 150_000;

const Shelves = memo(function Shelves({ cameras, index, onOpen, onTour }) {
  const { t } = useTranslation();
  const camera = cameras[index];
  const next = useMemo(() => cameras.slice(index + 1, index + 1 + SHOWN), [cameras, index]);
  const near = useWebcamsAround(camera, { limit: SHOWN }).filter((other) => metersBetween(camera, other) < NEAR_M);
  const tour = onTour && (
    <Chip title={t("webcams.tour.start")} icon="airplane" iconColor={COLORS.action} onPress={onTour} />
  );
  return (
    <View className="w-full max-w-2xl self-center">
      <CameraShelf title={t("webcams.upNext")} cameras={next} action={tour} onOpen={onOpen} />
      <CameraShelf title={t("webcams.around")} cameras={near} origin={camera} onOpen={onOpen} />
    </View>
  );
});

/** What comes next in the queue and what is near, as seen from the camera `id`. */
export default function MoreCameras({ queue, id, onTour }) {
  const found = queue.cameras.findIndex((camera) => camera.id === id);
  const index = found < 0 ? queue.index : found;
  const startTour = useSteadyCallback(() => onTour());
  return (
    <Shelves
      cameras={queue.cameras}
      index={index}
      onOpen={useSteadyCallback(queue.detour)}
      onTour={onTour && startTour}
    />
  );
}
