import { View } from "react-native";
import { useTranslation } from "../../state/app/languageStore";
import { classes } from "../../theme/classes";
import AppText from "../common/AppText";
import Tappable from "../common/Tappable";
import { useTripText } from "./useTripText";

export default function RouteChoices({ routes, chosen, onChoose }) {
  const { t } = useTranslation();
  const tripText = useTripText();
  return (
    <View role="radiogroup" aria-label={t("directions.routes")} className="flex-row gap-1.5">
      {routes.map((route) => {
        const { duration, distance, arrival } = tripText(route.durationS, route.distanceM);
        const isChosen = route === chosen;
        return (
          <Tappable
            key={route.id}
            role="radio"
            label={`${duration}, ${distance}, ${arrival}`}
            aria-checked={isChosen}
            onPress={() => onChoose(route)}
            className={classes(
              "flex-1 items-center rounded-field border-2 px-1 py-2",
              isChosen ? "border-actionBright bg-white" : "border-transparent bg-track",
            )}
          >
            <AppText variant="strong" className={classes("text-center", isChosen && "text-action")}>
              {duration}
            </AppText>
            <AppText variant="caption" className="text-body">
              {distance}
            </AppText>
            <AppText variant="caption" className="text-center text-body">
              {arrival}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
