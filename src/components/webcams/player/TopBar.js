import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { shareLink } from "../../../services/webcams/links";
import { useTranslation } from "../../../state/app/languageStore";
import { postNotice } from "../../../state/app/noticeStore";
import { COLORS } from "../../../theme/tokens";
import { isOwn } from "../../../utils/webcams/ownWebcam";
import RoundButton from "../../common/RoundButton";

/** `tour`, `fullScreen` and, over a picture that fills the window, `details` are each `{ isOn, toggle }`. */
export default function TopBar({ camera, tour, details, fullScreen, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const button = (icon, key, onPress, props) => (
    <RoundButton icon={icon} look="glass" label={t(key)} onPress={onPress} {...props} />
  );
  const showsAll = !details || details.isOn;

  async function share() {
    const { isCopied, link } = await shareLink(camera);
    if (link) postNotice(isCopied ? t("webcams.linkCopied") : link);
  }

  return (
    <View pointerEvents="box-none" className="flex-row gap-2" style={style}>
      {button("chevron-back", "common.back", navigation.goBack)}
      <View pointerEvents="none" className="flex-1" />
      {tour.isOn && button("stop", "webcams.tour.stop", tour.toggle, { color: COLORS.danger })}
      {!tour.isOn && details?.isOn && button("airplane", "webcams.tour.start", tour.toggle)}
      {showsAll && !isOwn(camera) && button("share-outline", "webcams.share", share)}
      {details && button("information", "webcams.details", details.toggle, { "aria-expanded": details.isOn })}
      {fullScreen.isOn
        ? button("contract", "webcams.leaveFullScreen", fullScreen.toggle)
        : button("expand", "webcams.fullScreen", fullScreen.toggle)}
    </View>
  );
}
