import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS, MOTION } from "../../theme/tokens";
import Icon from "../common/Icon";
import ListRow from "../common/lists/ListRow";
import useOpenPanorama from "./useOpenPanorama";

// A 360° picture is stretched above and below, so only the band along its horizon shows.
const HORIZON = [StyleSheet.absoluteFill, { transform: [{ scale: 2.2 }] }];

export default memo(function LandmarkRow({ landmark: { name, countryCode, panoId, picture, credit, isSample } }) {
  const { t, countryName } = useTranslation();
  const openPanorama = useOpenPanorama();
  const title = isSample ? t("panoramas.sampleStreet") : name;
  return (
    <ListRow
      title={title}
      detail={isSample ? t("panoramas.sampleNote") : [countryName(countryCode), credit].filter(Boolean).join("\n")}
      leading={
        <View className="h-16 w-20 items-center justify-center overflow-hidden rounded-field bg-track">
          <Icon name="eye-outline" color={COLORS.subtle} />
          <Image
            source={picture}
            recyclingKey={panoId}
            allowDownscaling={false}
            transition={MOTION.fadeMs}
            accessibilityLabel=""
            style={HORIZON}
          />
        </View>
      }
      className="border-b border-divider px-3"
      onPress={() => openPanorama(panoId, title)}
    />
  );
});
