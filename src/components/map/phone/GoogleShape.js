import { memo } from "react";
import { Polygon, Polyline } from "react-native-maps";
import { SHAPE_FILL_OPACITY } from "../../../theme/tokens";
import { drawnOutline } from "../../../utils/geo/drawnOutline";
import { wrapLng } from "../../../utils/geo/viewport";
import { strokesOf, withOpacity } from "../mapStyling";

const toPath = (line) => line.map(([lng, lat]) => ({ latitude: lat, longitude: wrapLng(lng) }));

// On iOS a polygon ignores `geodesic`, so long edges come already curved.
export default memo(function GoogleShape({ shape }) {
  const { lines, fill } = drawnOutline(shape);
  if (lines.length === 0) return null;
  const [coordinates, ...inner] = lines.map(toPath);
  const holes = inner.filter((ring) => ring.length > 3);
  // iOS takes holes with the same number of corners to be unchanged, so a moved corner needs a new polygon.
  const holesKey = holes.flat().reduce((sum, { latitude, longitude }) => sum + latitude + Math.PI * longitude, 0);

  return strokesOf(shape).map(({ width, opacity }, index) => {
    const stroke = { coordinates, tappable: false, strokeWidth: width, strokeColor: withOpacity(shape.color, opacity) };
    if (fill.length === 0) return <Polyline key={width} {...stroke} lineCap="round" lineJoin="round" />;
    const fillColor = withOpacity(shape.color, index === 0 ? SHAPE_FILL_OPACITY : 0);
    return <Polygon key={`${width} ${holesKey}`} {...stroke} holes={holes} fillColor={fillColor} />;
  });
});
