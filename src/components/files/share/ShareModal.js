import { useRef, useState } from "react";
import { View } from "react-native";
import { deviceRegion } from "../../../services/device/device";
import { useTranslation } from "../../../state/app/languageStore";
import { sharedGridOf } from "../../../utils/files/fields";
import { paperFor } from "../../../utils/plan/paper";
import Button from "../../common/Button";
import CardModal from "../../common/dialogs/CardModal";
import HintStrip from "../../common/messages/HintStrip";
import PlanChoices from "./PlanChoices";
import ShapePicture from "./ShapePicture";
import ShareChoices from "./ShareChoices";
import { useShare } from "./useShare";

// The dialog stays up under the system's sheet: iOS drops a sheet that opens while a dialog is closing.
function OpenShare({ measurements, favorites, title, mapType, onDismiss }) {
  const { t } = useTranslation();
  const share = useShare({ measurements, favorites }, onDismiss, title);
  const picture = useRef(null);
  const [step, setStep] = useState(null);
  const [paper, setPaper] = useState(() => paperFor(deviceRegion()));

  const footer = (step || share.failure) && (
    <View className="flex-1 gap-2 pt-3">
      {share.failure && <HintStrip tone="danger" icon="alert-circle" text={share.failure} />}
      {step && (
        <View className="flex-row flex-wrap gap-2">
          <Button title={t("common.back")} tone="neutral" className="grow" onPress={() => setStep(null)} />
          <Button
            title={t(step === "plan" ? "files.share.sendPlan" : "files.share.sendPicture")}
            icon="share-outline"
            className="grow-[3]"
            isBusy={share.isBusy}
            onPress={() => (step === "plan" ? share.asPlan(paper) : share.asPicture(picture.current.capture))}
          />
        </View>
      )}
    </View>
  );

  return (
    <CardModal isVisible title={t("files.share.title")} icon="share-outline" footer={footer} onDismiss={onDismiss}>
      {step === "plan" && <PlanChoices title={share.title} paper={paper} onPaperChange={setPaper} />}
      {step === "picture" && (
        <ShapePicture
          ref={picture}
          shapes={share.items}
          points={share.points}
          title={share.title}
          note={share.overlapText}
          mapType={mapType}
        />
      )}
      {!step && (
        <ShareChoices
          grid={sharedGridOf(measurements)}
          isDisabled={share.isBusy}
          hasShapes={measurements.length > 0}
          onOpen={setStep}
          onText={share.asText}
          onFile={share.asFile}
        />
      )}
    </CardModal>
  );
}

const NONE = [];

/** Shares saved `measurements` and `favorites`, or one unsaved shape. `title` names several.
 * `mapType` overrules the user's own for the picture. */
export default function ShareModal({ isVisible, measurements = NONE, favorites = NONE, ...share }) {
  if (!isVisible || measurements.length + favorites.length === 0) return null;
  return <OpenShare measurements={measurements} favorites={favorites} {...share} />;
}
