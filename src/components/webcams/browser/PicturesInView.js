import { memo } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useWatchWebcam } from "../../../state/webcams/useWatchWebcam";
import { scaled } from "../../../theme/scale";
import AppText from "../../common/AppText";
import PictureStrip, { TILE } from "../PictureStrip";

/** `cameras` is undefined while unknown. The height never changes, since that would move the globe and so the view. */
export default memo(function PicturesInView({ cameras }) {
  const { t } = useTranslation();
  const watch = useWatchWebcam();
  return (
    <View pointerEvents="box-none" className="justify-end" style={{ height: scaled(TILE.height) }}>
      {cameras?.length > 0 && (
        <PictureStrip
          isCentered
          cameras={cameras}
          label={t("webcams.inView")}
          onOpen={(camera) => watch(camera, { cameras })}
        />
      )}
      {cameras?.length === 0 && (
        <View pointerEvents="none" className="self-center rounded-field bg-smoke px-3 py-1.5">
          <AppText variant="caption" maxFontSizeMultiplier={1.3} className="text-center text-white">
            {t("webcams.noneInView")}
          </AppText>
        </View>
      )}
    </View>
  );
});
