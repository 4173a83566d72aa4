import { ActivityIndicator, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useSurprise } from "../../../state/webcams/useWatchWebcam";
import { openSection } from "../../../state/webcams/webcamBrowserStore";
import { scaled, textScale } from "../../../theme/scale";
import { COLORS } from "../../../theme/tokens";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import Tappable from "../../common/Tappable";

// Two to a row on a phone, four on a tablet, and fewer with large text.
const TILE_WIDTH = 146;

const SECTIONS = [
  { kind: "sunset", icon: "partly-sunny", color: COLORS.caution },
  { kind: "sunrise", icon: "sunny", color: COLORS.caution },
  { kind: "nearest", icon: "navigate", color: COLORS.actionBright },
  { kind: "favorites", icon: "heart", color: COLORS.dangerBright },
  { kind: "recent", icon: "time", color: COLORS.success },
  { kind: "own", icon: "videocam", color: COLORS.body },
];

function Tile({ title, icon, color, isBusy = false, onPress }) {
  return (
    <View className="grow p-1" style={{ flexBasis: scaled(TILE_WIDTH) * textScale() }}>
      <Tappable
        label={title}
        isDisabled={isBusy}
        onPress={onPress}
        className="min-h-12 grow flex-row items-center justify-start gap-2 rounded-button border border-divider bg-white px-3 py-1.5"
      >
        {isBusy ? <ActivityIndicator color={color} /> : <Icon name={icon} color={color} />}
        <AppText variant="label" className="shrink text-ink">
          {title}
        </AppText>
      </Tappable>
    </View>
  );
}

export default function Shortcuts() {
  const { t } = useTranslation();
  const { surprise, isPending } = useSurprise();
  return (
    <View className="flex-row flex-wrap px-3">
      <Tile title={t("webcams.surprise")} icon="shuffle" color={COLORS.premium} isBusy={isPending} onPress={surprise} />
      {SECTIONS.map(({ kind, ...look }) => (
        <Tile key={kind} title={t(`webcams.section.${kind}`)} {...look} onPress={() => openSection(kind)} />
      ))}
    </View>
  );
}
