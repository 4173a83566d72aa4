import { memo, useLayoutEffect } from "react";
import { createPortal } from "react-dom";
import { useTranslation } from "../../../state/app/languageStore";
import Tappable from "../../common/Tappable";
import LocationDot from "../LocationDot";
import MapName from "../MapName";
import MapPin from "../MapPin";
import { ACCURACY_FILL } from "../mapStyling";

const ANCHOR = { position: "absolute", left: 0, top: 0 };
const ACCURACY = { ...ANCHOR, borderRadius: "50%", background: ACCURACY_FILL };

const anchorAt = ({ lat, lng }, rise) => ({ "data-lat": lat, "data-lng": lng, "data-rise": rise });

const Pin = memo(function Pin({ pin, onPress }) {
  const anchor = anchorAt(pin, pin.lines ? "-50%" : "-100%");
  const face = pin.lines ? <MapName {...pin} /> : <MapPin {...pin} />;
  if (!onPress) {
    return (
      <div {...anchor} style={ANCHOR} role="img" aria-label={pin.label}>
        {face}
      </div>
    );
  }
  return (
    <div {...anchor} style={{ ...ANCHOR, pointerEvents: "auto" }}>
      <Tappable label={pin.label} onPress={() => onPress(pin.id)}>
        {face}
      </Tappable>
    </div>
  );
});

/** The pins and the location dot. React draws them, and `map` moves them with the ground. */
export default memo(function GroundAnchors({ map, pins, userFix, onPinPress }) {
  const { t } = useTranslation();
  useLayoutEffect(() => map.placeAnchors(), [map, pins, userFix]);
  return createPortal(
    <>
      {userFix?.accuracyM > 0 && (
        <div {...anchorAt(userFix, "-50%")} data-radius={userFix.accuracyM} style={ACCURACY} />
      )}
      {userFix && (
        <div {...anchorAt(userFix, "-50%")} style={ANCHOR} role="img" aria-label={t("map.myLocation")}>
          <LocationDot />
        </div>
      )}
      {pins.map((pin) => (
        <Pin key={pin.id} pin={pin} onPress={onPinPress} />
      ))}
    </>,
    map.overlay,
  );
});
