import Card from "../components/common/Card";
import Page from "../components/common/Page";
import BackupRows from "../components/files/backup/BackupRows";
import AboutCards from "../components/settings/AboutCards";
import PreferenceCards from "../components/settings/PreferenceCards";
import SubscriptionCard from "../components/settings/SubscriptionCard";
import { useTranslation } from "../state/app/languageStore";

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Page isScrolling title={t("settings.title")}>
      <SubscriptionCard />
      <PreferenceCards />
      <Card title={t("settings.backup")}>
        <BackupRows />
      </Card>
      <AboutCards />
    </Page>
  );
}
