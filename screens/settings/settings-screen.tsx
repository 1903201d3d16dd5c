import { useNavigation } from "@react-navigation/native";
import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { ScreenContainer } from "@/components/screen-container";
import { TabHeader } from "@/components/tab-header";
import { AppText } from "@/components/ui/app-text";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";

import { AccountSection } from "./account-section";
import { AppearanceRow } from "./appearance-row";
import { DownloadsRow } from "./downloads-row";
import { LearningSection } from "./learning-section";
import { ReminderRow } from "./reminder-row";
import { SettingsRow } from "./settings-row";
import { SubscriptionCard } from "./subscription-card";
import { SubscriptionSection } from "./subscription-section";
import { WidgetRow } from "./widget-row";

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<TabHeader title={t("common.settingsTab")} />}>
      <SubscriptionCard />
      <LearningSection />
      <Section title={t("settings.preferences")}>
        <ListCard>
          <ReminderRow />
          <WidgetRow />
          <DownloadsRow />
          <AppearanceRow />
        </ListCard>
      </Section>
      <SubscriptionSection />
      <AccountSection />
      <AboutSection />
    </ScreenContainer>
  );
}

function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t("settings.about")}>
      <ListCard>
        <SettingsRow
          icon="document-text"
          title={t("legal.terms.title")}
          onPress={() => navigation.navigate("Legal", { document: "terms" })}
        />
        <SettingsRow
          icon="shield-checkmark"
          hue="success"
          title={t("legal.privacy.title")}
          onPress={() => navigation.navigate("Legal", { document: "privacy" })}
        />
        <SettingsRow
          icon="heart"
          hue="pink"
          title={t("settings.credits.title")}
          onPress={() => navigation.navigate("Credits")}
        />
      </ListCard>
      <AppText variant="caption" color="muted" className="mt-4 text-center">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </AppText>
    </Section>
  );
}
