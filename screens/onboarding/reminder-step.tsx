import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorNotice } from "@/components/error-notice";
import { Luna } from "@/components/luna/luna";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Picture } from "@/components/ui/picture";
import { useAccount, useEntitlement, useUser } from "@/hooks/use-account";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";
import { useReminderActivation } from "@/hooks/use-reminder-activation";
import { DEFAULT_REMINDER_TIME } from "@/lib/reminders/reminder-time";

import { IllustrationCard } from "./illustration-card";
import { StepLayout } from "./step-layout";

export function ReminderStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useAccount();
  const { isSubscribed } = useEntitlement();
  const activation = useReminderActivation();
  const isDenied = activation.data === false;

  // For a non-subscriber, closing the Paywall completes Onboarding.
  const finishStep = () => (isSubscribed ? profile.update({ isOnboarded: true }) : navigation.navigate("Paywall"));

  const footer = isDenied ? (
    <>
      <Notice hue="warning" icon="notifications-off" message={t("onboarding.reminder.notSet")} />
      <Button label={t("common.continue")} onPress={finishStep} />
    </>
  ) : (
    <>
      <ErrorNotice error={activation.error} />
      <Button
        label={t("onboarding.reminder.enable")}
        icon="notifications"
        isLoading={activation.isPending}
        onPress={() =>
          activation.mutate(DEFAULT_REMINDER_TIME, { onSuccess: (isGranted) => isGranted && finishStep() })
        }
      />
      <Button label={t("onboarding.reminder.skip")} variant="neutral" onPress={finishStep} />
    </>
  );

  return (
    <StepLayout step="reminder" title={t("onboarding.reminder.title")} footer={footer}>
      <AppText color="muted">{t("onboarding.reminder.message")}</AppText>
      <LockScreenPreview />
    </StepLayout>
  );
}

function LockScreenPreview() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const term = t("onboarding.sample.term", { lng: useUser().targetLang });
  return (
    <IllustrationCard>
      <View className="mb-1 items-center gap-3">
        {!isNarrow && <Picture name="alarm-clock" size={112} />}
        <AppText variant="display">{DEFAULT_REMINDER_TIME}</AppText>
      </View>
      <View className="flex-row items-center gap-2 rounded-card bg-neutral-fill p-2.5">
        <Luna size={52} expression="happy" />
        <View className="flex-1">
          <AppText variant="bodyStrong">Dilo</AppText>
          <AppText variant="caption">{t("reminders.notificationTitle", { term })}</AppText>
        </View>
      </View>
    </IllustrationCard>
  );
}
