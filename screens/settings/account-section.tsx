import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { SignOutSheet } from "@/components/sign-out-sheet";
import { ListCard } from "@/components/ui/list-card";
import { Section } from "@/components/ui/section";
import { useUser } from "@/hooks/use-account";

import { SettingsRow } from "./settings-row";
import { SyncRow } from "./sync-row";

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Section title={t("settings.account")}>
      <ListCard>
        <SyncRow />
        <SettingsRow
          icon="log-out"
          title={t("settings.signOut.action")}
          subtitle={email}
          onPress={() => setIsSigningOut(true)}
        />
        <SettingsRow
          icon="trash"
          hue="error"
          title={t("settings.deletion.title")}
          titleColor="error"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ListCard>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Section>
  );
}
