import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTranslation } from "../../../state/app/languageStore";
import { chooseCountry } from "../../../state/webcams/webcamBrowserStore";
import { COLORS } from "../../../theme/tokens";
import { flagOf } from "../../../utils/text/countries";
import AppText from "../../common/AppText";
import Icon from "../../common/Icon";
import ListRow from "../../common/lists/ListRow";

export default memo(function CountryRow({ country, isFirst, isLast }) {
  const { t } = useTranslation();
  const total = t("webcams.cameras", { count: country.total });
  const live = t("webcams.liveCount", { count: country.live });
  const stills = country.stills > 0 && t("webcams.stillCount", { count: country.stills });
  return (
    <ListRow
      label={[country.name, total, live, stills].filter(Boolean).join(", ")}
      title={country.name}
      detail={
        <>
          {total}
          {country.live > 0 && " · "}
          {country.live > 0 && (
            <AppText variant="caption" className="font-semibold text-success">
              {live}
            </AppText>
          )}
          {stills && ` · ${stills}`}
        </>
      }
      leading={
        <View aria-hidden className="h-12 w-[72px] items-center justify-center overflow-hidden rounded-segment bg-page">
          {country.thumbnailUrl && (
            <Image
              source={country.thumbnailUrl}
              recyclingKey={country.countryCode}
              cachePolicy="memory"
              accessibilityLabel=""
              style={StyleSheet.absoluteFill}
            />
          )}
          <AppText
            variant={country.thumbnailUrl ? "strong" : "page"}
            allowFontScaling={false}
            className={country.thumbnailUrl ? "absolute bottom-0 left-1" : undefined}
          >
            {flagOf(country.countryCode)}
          </AppText>
        </View>
      }
      trailing={<Icon name="chevron-forward" size={16} color={COLORS.subtle} />}
      onPress={() => chooseCountry(country)}
      className={[
        "mx-4 border-x border-b border-divider bg-white py-2.5",
        isFirst && "rounded-t-panel border-t",
        isLast && "mb-3 rounded-b-panel",
      ]}
    />
  );
});
