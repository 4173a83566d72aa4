import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "../../state/app/languageStore";
import { shapeColor } from "../../theme/shapeColor";
import { kindOf } from "../../utils/geo/shape";
import AppText from "../common/AppText";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import ShareModal from "../files/share/ShareModal";
import DetailsModal from "../measurements/DetailsModal";
import ProblemNote from "../measurements/ProblemNote";
import ShapeThumbnail from "../measurements/ShapeThumbnail";
import MapSheet from "../map/MapSheet";
import SheetAction from "../map/SheetAction";
import { useSizeSummary } from "../measurements/useSizeSummary";

export default function MeasurementSheet({ measurement, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSizeSummary();
  const [dialog, setDialog] = useState(null);
  const dismiss = () => setDialog(null);

  return (
    <>
      <MapSheet
        testID="measurement-sheet"
        title={measurement.name}
        subtitle={summary(measurement)}
        leading={<ShapeThumbnail shape={measurement} color={shapeColor(measurement)} size={44} />}
        onClose={onClose}
        actions={
          <>
            <SheetAction isMain icon="list" title={t("saved.details.title")} onPress={() => setDialog("details")} />
            <SheetAction
              icon="create-outline"
              title={t("saved.editShape")}
              onPress={() => navigation.navigate("Measure", { measurementId: measurement.id })}
            />
            <SheetAction icon="share-outline" title={t("saved.share")} onPress={() => setDialog("share")} />
          </>
        }
      >
        <ChipRow className="-mx-4">
          {kindOf(measurement).hasArea && (
            <Chip
              title={t("measure.tools.split")}
              icon="grid-outline"
              onPress={() => navigation.navigate("Measure", { measurementId: measurement.id, isSplitting: true })}
            />
          )}
          <Chip
            title={t("measure.tools.peg")}
            icon="flag-outline"
            onPress={() => navigation.navigate("Measure", { pegsOf: measurement.id })}
          />
        </ChipRow>
        <ProblemNote measurements={[measurement]} />
        {Boolean(measurement.notes) && (
          <AppText numberOfLines={2} className="pt-2">
            {measurement.notes}
          </AppText>
        )}
      </MapSheet>
      <DetailsModal isVisible={dialog === "details"} measurement={measurement} onDismiss={dismiss} />
      <ShareModal isVisible={dialog === "share"} measurements={[measurement]} onDismiss={dismiss} />
    </>
  );
}
