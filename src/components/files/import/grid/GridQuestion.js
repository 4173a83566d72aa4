import { useState } from "react";
import { View } from "react-native";
import { useTranslation } from "../../../../state/app/languageStore";
import { useSettledText } from "../../../../state/app/useSettled";
import { rememberGridChoice } from "../../../../state/files/gridChoicesStore";
import { useGridOffers } from "../../../../state/files/useGridOffers";
import AppText from "../../../common/AppText";
import Card from "../../../common/Card";
import QueryStatus from "../../../common/messages/QueryStatus";
import SearchField from "../../../common/SearchField";
import ImportButton from "../ImportButton";
import GridOfferRow from "./GridOfferRow";

/** Asks which coordinate system a file is in. `sample` is one of its corners, and `cause` says why it must ask. */
export default function GridQuestion({ sample, cause, onChoose }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const query = useGridOffers(sample, useSettledText(text.trim()));
  const offers = query.data;

  function choose({ definition, isSwapped }) {
    rememberGridChoice({ definition, isSwapped });
    onChoose({ definition, isSwapped });
  }

  return (
    <>
      <View className="gap-1 px-1">
        <AppText variant="section" role="heading">
          {t("files.grid.question")}
        </AppText>
        {Boolean(cause) && <AppText>{cause}</AppText>}
      </View>
      <SearchField
        label={t("files.grid.system")}
        placeholder={t("files.grid.search")}
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
      />
      {!offers && <QueryStatus query={query} isCompact />}
      {offers?.length === 0 && (
        <AppText aria-live="polite" className="px-4 text-center">
          {t("files.grid.none")}
        </AppText>
      )}
      {offers?.length > 0 && (
        <Card className="py-1">
          {offers.map((offer) => (
            <GridOfferRow key={`${offer.definition} ${offer.isSwapped}`} offer={offer} onPress={() => choose(offer)} />
          ))}
        </Card>
      )}
      <ImportButton hasTitle title={t("files.import.another")} />
    </>
  );
}
