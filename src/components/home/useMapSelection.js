import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { haptics } from "../../services/device/haptics";
import { useMeasurementsStore } from "../../state/saved/measurementsStore";
import { scaled } from "../../theme/scale";
import { viewpointFitting } from "../../utils/geo/bounds";
import { outlineOf } from "../../utils/geo/shape";
import { createViewport, MAX_ZOOM, shiftViewpoint } from "../../utils/geo/viewport";
import { zoomForPlace } from "../places/placeKinds";

// Roughly what the search bar and the sheets cover.
const COVERED = {
  top: scaled(130),
  side: scaled(32),
  credit: scaled(36),
  placeSheet: scaled(300),
  measurementSheet: scaled(190),
};
const CROWD_PADDING = { top: scaled(190), bottom: scaled(110), left: scaled(48), right: scaled(48) };

const findMeasurement = (state, id) => (id ? state.measurements.find((each) => each.id === id) : undefined);
const coveredByPlace = (sheetHeight) => Math.max(COVERED.placeSheet, sheetHeight + COVERED.credit);
const aboveSheet = ({ lat, lng }, zoom, sheetHeight) =>
  shiftViewpoint({ lat, lng, zoom }, 0, (coveredByPlace(sheetHeight) - COVERED.top) / 2);

function flyToTarget(map, { place, measurementId }, topInset, sheetHeight) {
  const measurement = findMeasurement(useMeasurementsStore.getState(), measurementId);
  const { top, side, measurementSheet } = COVERED;
  const padding = {
    top: top + topInset,
    left: side,
    right: side,
    bottom: Math.max(measurementSheet, sheetHeight) + side,
  };
  if (measurement) map.fitPoints(outlineOf(measurement), padding);
  else if (place) map.flyTo(aboveSheet(place, zoomForPlace(place), sheetHeight));
}

/** What the Map screen's sheet shows: a `place`, a `measurement` or neither. `request` comes from other screens. */
export function useMapSelection(map, { request, viewpoint, size, topInset, sheetHeight }) {
  const [selection, setSelection] = useState({ request, target: request });
  if (selection.request !== request) setSelection({ request, target: request ?? selection.target });
  const select = useCallback((target) => setSelection((current) => ({ ...current, target })), []);
  const { place, measurementId } = selection.target ?? {};
  const measurement = useMeasurementsStore((state) => findMeasurement(state, measurementId));

  const isFocused = useIsFocused();
  const flownTo = useRef(null);
  useEffect(() => {
    if (!isFocused || !request || request === flownTo.current) return;
    flownTo.current = request;
    flyToTarget(map.current, request, topInset, sheetHeight);
  }, [isFocused, request, map, topInset, sheetHeight]);

  function uncover(spot) {
    const { y } = createViewport({ ...viewpoint, ...size }).project(spot);
    if (y > size.height - coveredByPlace(sheetHeight)) map.current.flyTo(aboveSheet(spot, viewpoint.zoom, sheetHeight));
  }

  // Notes and large text make the sheet taller, which is known only once it is laid out.
  const frameAgain = useEffectEvent(() => {
    if (!isFocused) return;
    if (measurementId) flyToTarget(map.current, { measurementId }, topInset, sheetHeight);
    if (!place || coveredByPlace(sheetHeight) === COVERED.placeSheet) return;
    if (selection.target === request) flyToTarget(map.current, request, topInset, sheetHeight);
    else uncover(place);
  });
  useEffect(() => frameAgain(), [sheetHeight]);

  function openPlace(spot) {
    select({ place: spot });
    uncover(spot);
  }

  function openMeasurement(id) {
    select({ measurementId: id });
    flyToTarget(map.current, { measurementId: id }, topInset, sheetHeight);
  }

  // Pins on one spot fit the view long before they part, so each tap goes closer.
  function partCrowd(pins) {
    const fitting = viewpointFitting(pins, size, CROWD_PADDING);
    map.current.flyTo({ ...fitting, zoom: Math.min(MAX_ZOOM, Math.max(fitting.zoom, viewpoint.zoom + 1)) });
  }

  return {
    place,
    measurement,
    openMeasurement,
    close: useCallback(() => select(null), [select]),
    dropPin(point) {
      haptics.medium();
      openPlace(point);
    },
    followPin({ target }) {
      if (target.crowd) partCrowd(target.crowd);
      else if (target.place) openPlace(target.place);
      else openMeasurement(target.measurementId);
    },
  };
}
