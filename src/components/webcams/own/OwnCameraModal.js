import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { useLocationStore } from "../../../state/gps/locationStore";
import { useViewpointStore } from "../../../state/map/viewpointStore";
import { deleteWithUndo } from "../../../state/saved/deletion";
import { removeOwnWebcam } from "../../../state/webcams/ownWebcamsStore";
import { MAX_NAME_LENGTH } from "../../../utils/measurements/names";
import AppText from "../../common/AppText";
import Button from "../../common/Button";
import CardModal from "../../common/dialogs/CardModal";
import Chip from "../../common/Chip";
import TextField from "../../common/TextField";
import PositionChoices from "../../places/PositionChoices";
import { positionText, useOwnCameraForm } from "./useOwnCameraForm";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

/** Adds a camera, or changes the stored `record`. */
export default function OwnCameraModal({ record, onDismiss }) {
  const { t } = useTranslation();
  const form = useOwnCameraForm(record, onDismiss);
  const fix = useLocationStore((state) => state.fix);
  const viewpoint = useViewpointStore((state) => state.viewpoint);
  const [isLeaving, setIsLeaving] = useState(false);
  const position = form.field("position");
  const placeAt = (point, icon, key) => (
    <Chip title={t(key)} icon={icon} onPress={() => position.onChangeText(positionText(point))} />
  );
  const remove = async () => (await deleteWithUndo([record], () => removeOwnWebcam(record.id))) && onDismiss();

  const footer = isLeaving ? (
    <>
      <AppText variant="strong" role="alert" className="w-full">
        {t("saved.form.discardTitle")}
      </AppText>
      <Button title={t("common.cancel")} tone="neutral" className="grow" onPress={() => setIsLeaving(false)} />
      <Button title={t("saved.form.discard")} tone="danger" className="grow" onPress={onDismiss} />
    </>
  ) : (
    <>
      {form.hasWriteFailed && (
        <AppText variant="caption" role="alert" className="w-full text-danger">
          {t("common.writeFailed")}
        </AppText>
      )}
      {record.id && <Button title={t("common.delete")} tone="neutral" className="grow" onPress={remove} />}
      <Button
        title={t(form.isSilent ? "webcams.own.saveAnyway" : "common.save")}
        isBusy={form.isSaving}
        className="grow"
        onPress={form.save}
      />
    </>
  );

  return (
    <CardModal
      isVisible
      title={t(record.id ? "webcams.own.edit" : "webcams.own.add")}
      icon="videocam"
      footer={footer}
      onDismiss={form.isChanged ? () => setIsLeaving(true) : onDismiss}
    >
      <TextField
        label={t("webcams.own.address")}
        placeholder="https://…/live.m3u8"
        inputMode="url"
        {...VERBATIM}
        {...form.field("url")}
      />
      <TextField label={t("saved.form.name")} maxLength={MAX_NAME_LENGTH} {...form.field("name")} />
      <TextField label={t("webcams.own.position")} placeholder="46.0207, 7.7491" {...VERBATIM} {...position} />
      {form.choices && (
        <PositionChoices points={form.choices} onChoose={(point) => position.onChangeText(positionText(point))} />
      )}
      <View className="-mt-2 flex-row flex-wrap gap-x-2">
        {fix && placeAt(fix, "navigate", "webcams.own.here")}
        {placeAt(viewpoint, "map-outline", "webcams.own.mapCentre")}
      </View>
    </CardModal>
  );
}
