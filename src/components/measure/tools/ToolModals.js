import { useMemo } from "react";
import { useDrawing } from "../../../state/measure/drawingStore";
import { useTranslation } from "../../../state/app/languageStore";
import { useLocationStore } from "../../../state/gps/locationStore";
import { shapeOf } from "../../../utils/measure/drawing";
import CardModal from "../../common/CardModal";
import LocationNeeded from "../../common/LocationNeeded";
import ShareModal from "../../files/share/ShareModal";
import DetailsModal from "../../measurements/DetailsModal";
import TypedPointModal from "./TypedPointModal";
import { useCanvasMapType } from "../canvas/useCanvasMapType";
import { useReopened } from "../useReopened";

/** The dialog that `open` names; see useTools. */
export default function ToolModals({ open, mapRef, onDismiss }) {
  const { t } = useTranslation();
  const drawing = useDrawing();
  const reopened = useReopened();
  const mapType = useCanvasMapType();
  const isGranted = useLocationStore((state) => state.permission === "granted");
  const shapes = useMemo(
    () => [{ ...shapeOf(drawing), ...(reopened && { name: reopened.name, notes: reopened.notes }) }],
    [drawing, reopened],
  );

  return (
    <>
      <TypedPointModal isVisible={open === "type"} mapRef={mapRef} onDismiss={onDismiss} />
      {open === "details" && <DetailsModal isVisible measurement={shapes[0]} onDismiss={onDismiss} />}
      {open === "share" && <ShareModal isVisible measurements={shapes} mapType={mapType} onDismiss={onDismiss} />}
      <CardModal isVisible={open === "location" && !isGranted} title={t("map.myLocation")} onDismiss={onDismiss}>
        <LocationNeeded />
      </CardModal>
    </>
  );
}
