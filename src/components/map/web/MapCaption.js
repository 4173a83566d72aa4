import { memo } from "react";
import { View } from "react-native";
import AppText from "../../common/AppText";

/** The map's credit, and a line about what it cannot show. They keep their size, as the map's own labels do. */
export default memo(function MapCaption({ credit, note, inset }) {
  return (
    <View pointerEvents="none" className="absolute inset-x-0.5 items-start gap-0.5" style={{ bottom: inset + 2 }}>
      {Boolean(note) && (
        <AppText
          testID="map-note"
          variant="tiny"
          allowFontScaling={false}
          className="rounded-pill bg-smoke px-1.5 py-0.5 text-white"
        >
          {note}
        </AppText>
      )}
      {Boolean(credit) && (
        <AppText
          testID="map-credit"
          variant="tiny"
          allowFontScaling={false}
          className="rounded-pill bg-glass px-1 font-regular tracking-tight"
        >
          {credit}
        </AppText>
      )}
    </View>
  );
});
