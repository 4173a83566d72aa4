import { ScrollView, useWindowDimensions, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useNetworkStore } from "../../../state/app/networkStore";
import { useSettingsStore } from "../../../state/app/settingsStore";
import { useAddressProblem } from "../../../state/webcams/useOwnWebcam";
import { useWebcamsAround } from "../../../state/webcams/webcamQueries";
import { scaled } from "../../../theme/scale";
import { COLORS } from "../../../theme/tokens";
import { metersBetween } from "../../../utils/geo/geodesic";
import { isOwn } from "../../../utils/webcams/ownWebcam";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import GlassPanel from "../../common/GlassPanel";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";
import Thumbnail from "../Thumbnail";

function AddressProblem({ url }) {
  const { t } = useTranslation();
  const found = useAddressProblem(url);
  return (
    found && (
      <AppText variant="caption" className="shrink text-center">
        {t(`webcams.own.problem.${found.problem}`, found)}
      </AppText>
    )
  );
}

/** Blames the camera only while the device is online, and no `backendFailure` keeps its picture away. */
export default function OfflineMessage({ camera, backendFailure, onRetry, onWatch }) {
  const { t, format } = useTranslation();
  const isOnline = useNetworkStore((state) => state.isOnline);
  const lengthUnit = useSettingsStore((state) => state.lengthUnit);
  const [nearest] = useWebcamsAround(camera, { media: "video" });
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  const ownTrouble = isOnline ? backendFailure : "offline";
  const detail =
    nearest && `${t("webcams.nearestLive")} · ${format.travel(metersBetween(camera, nearest), lengthUnit)}`;
  return (
    <GlassPanel style={{ width: "100%", maxWidth: scaled(isWide ? 520 : 340), flexShrink: 1 }}>
      <ScrollView style={{ flexGrow: 0 }}>
        <View className={isWide ? "flex-row items-center justify-between gap-3 px-4 py-2" : "gap-3 p-4"}>
          <View role="alert" className="shrink flex-row items-center justify-center gap-2">
            <Icon name={ownTrouble ? "cloud-offline" : "videocam-off"} color={COLORS.subtle} />
            <AppText variant="section" className="shrink">
              {t(ownTrouble ? `common.${ownTrouble}` : "webcams.offline")}
            </AppText>
          </View>
          {isOwn(camera) && <AddressProblem url={camera.streamUrl} />}
          <Button title={t("common.retry")} icon="refresh" onPress={onRetry} />
        </View>
        {isOnline && nearest && (
          <ListRow
            title={nearest.title}
            detail={detail}
            leading={<Thumbnail camera={nearest} className="h-12 w-16 rounded-segment" />}
            trailing={<Icon name="play" size={16} color={COLORS.action} />}
            onPress={() => onWatch(nearest)}
            className="border-t border-divider py-2"
          />
        )}
      </ScrollView>
    </GlassPanel>
  );
}
