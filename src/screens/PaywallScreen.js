import PlanOffer from "../components/billing/PlanOffer";
import Page from "../components/common/Page";
import { useTranslation } from "../state/app/languageStore";

export default function PaywallScreen({ navigation, route }) {
  const { t } = useTranslation();
  // The user may have left while the store was answering.
  const handleUnlocked = () => navigation.isFocused() && navigation.goBack();
  return (
    <Page title={t("billing.title")}>
      <PlanOffer reason={route.params?.reason} onUnlocked={handleUnlocked} />
    </Page>
  );
}
