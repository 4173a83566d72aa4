import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { COLORS } from "../../theme/tokens";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import RoundButton from "../common/RoundButton";
import SegmentedControl from "../common/SegmentedControl";
import Tappable from "../common/Tappable";

function End({ label, name, icon, color, onPress }) {
  return (
    <Tappable
      label={`${label}: ${name}`}
      onPress={onPress}
      className="flex-row items-center gap-2 rounded-field bg-white px-3 py-1"
    >
      <Icon name={icon} size={16} color={color} />
      <AppText variant="strong" numberOfLines={2} className="flex-1">
        {name}
      </AppText>
    </Tappable>
  );
}

/** The top of Directions. `onEdit` is called with "origin" or "destination". */
export default function TripEnds({ originName, destinationName, mode, onMode, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-start py-2 pr-2">
      <RoundButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
      <View className="flex-1 gap-1">
        <End
          label={t("directions.from")}
          name={originName}
          icon="radio-button-on"
          color={COLORS.actionBright}
          onPress={() => onEdit("origin")}
        />
        <End
          label={t("directions.to")}
          name={destinationName}
          icon="flag"
          color={COLORS.dangerBright}
          onPress={() => onEdit("destination")}
        />
        <SegmentedControl
          label={t("directions.mode")}
          options={["drive", "walk"].map((value) => ({ value, title: t(`directions.${value}`) }))}
          value={mode}
          onChange={onMode}
        />
      </View>
    </View>
  );
}
