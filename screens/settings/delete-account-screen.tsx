import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorNotice } from "@/components/error-notice";
import { Luna } from "@/components/luna/luna";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { useAccount, useEntitlement, useUser } from "@/hooks/use-account";
import { deleteAccount } from "@/lib/account/delete-account";

import { useSubscriptionManagement } from "./use-subscription-management";

const deletedData = [
  { name: "account", icon: "person" },
  { name: "words", icon: "albums" },
  { name: "calls", icon: "call" },
  { name: "phone", icon: "phone-portrait" },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { email } = useUser();
  const { status } = useEntitlement();
  const openManagement = useSubscriptionManagement();

  return (
    <ScreenContainer header={<ScreenHeader title={t("settings.deletion.title")} />} footer={<DeletionForm />}>
      <View className="flex-row items-center gap-3">
        <Luna size={68} expression="concerned" />
        <AppText role="heading" variant="heading" className="flex-1">
          {t("settings.deletion.heading")}
        </AppText>
      </View>
      <Notice hue="warning" icon="card" message={t("settings.deletion.subscriptionWarning")}>
        {status !== "none" && (
          <Button label={t("settings.manageSubscription")} variant="outlined" size="compact" onPress={openManagement} />
        )}
      </Notice>
      <Section title={t("settings.deletion.dataTitle")}>
        <Card className="gap-3">
          {deletedData.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3">
              <IconTile icon={icon} hue="error" size={36} />
              <AppText className="flex-1">{t(`settings.deletion.data.${name}`, { email })}</AppText>
            </View>
          ))}
        </Card>
      </Section>
    </ScreenContainer>
  );
}

function DeletionForm() {
  const { t } = useTranslation();
  const account = useAccount();
  const deletion = useMutation({ mutationFn: () => deleteAccount(account) });
  const [confirmation, setConfirmation] = useState("");
  const word = t("settings.deletion.confirmationWord");
  const isConfirmed = confirmation.trim().toUpperCase() === word;

  return (
    <>
      <ErrorNotice error={deletion.error} />
      <TextField
        label={t("settings.deletion.confirmationLabel", { word })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label={t("settings.deletion.action")}
        variant="destructive"
        isDisabled={!isConfirmed}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
    </>
  );
}
