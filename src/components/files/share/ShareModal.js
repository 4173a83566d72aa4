import { useRef, useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { sharedGridOf } from "../../../utils/files/fields";
import Button from "../../common/Button";
import CardModal from "../../common/CardModal";
import HintStrip from "../../common/HintStrip";
import ShapePicture from "./ShapePicture";
import ShareChoices from "./ShareChoices";
import { useShare } from "./useShare";

// The dialog stays up under the system's sheet: iOS drops a sheet that opens while a dialog is closing.
function OpenShare({ measurements, title, mapType, onDismiss }) {
  const { t } = useTranslation();
  const share = useShare(measurements, onDismiss, title);
  const picture = useRef(null);
  const [showPicture, setShowPicture] = useState(false);

  const footer = (showPicture || share.failure) && (
    <View className="flex-1 gap-2 pt-3">
      {share.failure && <HintStrip tone="danger" icon="alert-circle" text={share.failure} />}
      {showPicture && (
        <View className="flex-row flex-wrap gap-2">
          <Button title={t("common.back")} tone="neutral" className="grow" onPress={() => setShowPicture(false)} />
          <Button
            title={t("files.share.sendPicture")}
            icon="share-outline"
            className="grow-[3]"
            isBusy={share.isBusy}
            onPress={() => share.asPicture(picture.current.capture)}
          />
        </View>
      )}
    </View>
  );

  return (
    <CardModal isVisible title={t("files.share.title")} icon="share-outline" footer={footer} onDismiss={onDismiss}>
      {showPicture ? (
        <ShapePicture
          ref={picture}
          shapes={share.items}
          title={share.title}
          note={share.overlapText}
          mapType={mapType}
        />
      ) : (
        <ShareChoices
          grid={sharedGridOf(measurements)}
          isDisabled={share.isBusy}
          onPicture={() => setShowPicture(true)}
          onText={share.asText}
          onFile={share.asFile}
        />
      )}
    </CardModal>
  );
}

/** Shares saved `measurements`, or one unsaved shape. `title` names several.
 * `mapType` overrules the user's own for the picture. */
export default function ShareModal({ isVisible, ...share }) {
  return isVisible && share.measurements.length > 0 ? <OpenShare {...share} /> : null;
}
