import { memo } from "react";
import { Polygon, Polyline } from "react-native-maps";
import { SHAPE_FILL_OPACITY } from "../../../theme/tokens";
import { outlineOf } from "../../../utils/geo/bounds";
import { strokesOf, withOpacity } from "../mapStyling";
import { toLatLng } from "./googleCamera";

export default memo(function GoogleShape({ shape }) {
  const outline = shape.points.length > 0 ? outlineOf(shape).map(toLatLng) : [];
  if (outline.length < 2) return null;
  const isClosed = shape.kind !== "distance" && outline.length > 2;
  const holes = (shape.holes ?? []).filter((hole) => hole.length > 2).map((hole) => hole.map(toLatLng));

  return strokesOf(shape).map(({ width, opacity }, index) => {
    const stroke = {
      coordinates: outline,
      geodesic: true,
      tappable: false,
      strokeWidth: width,
      strokeColor: withOpacity(shape.color, opacity),
      zIndex: index,
    };
    if (!isClosed) return <Polyline key={width} {...stroke} lineCap="round" lineJoin="round" />;
    const fillColor = withOpacity(shape.color, index === 0 ? SHAPE_FILL_OPACITY : 0);
    // The native polygon ignores an empty list of holes, so it is replaced when their number changes.
    return <Polygon key={`${width}:${holes.length}`} {...stroke} holes={holes} fillColor={fillColor} />;
  });
});
