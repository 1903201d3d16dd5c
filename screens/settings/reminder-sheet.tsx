import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "@/components/error-notice";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useAccount, useUser } from "@/hooks/use-account";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { useReminderActivation } from "@/hooks/use-reminder-activation";
import { useServices } from "@/hooks/use-services";
import { DEFAULT_REMINDER_TIME } from "@/lib/reminders/reminder-time";

import { ReminderPreview } from "./reminder-preview";
import { ReminderTimeField } from "./reminder-time-field";

export function ReminderSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { profile } = useAccount();
  const { reminderTime } = useUser();
  const permission = useNotificationPermission().data;
  const activation = useReminderActivation();
  const [time, setTime] = useState(reminderTime ?? DEFAULT_REMINDER_TIME);

  const isActive = reminderTime !== null && permission === "granted";
  // Android stays "undetermined" after the first refusal.
  const isDenied = permission === "denied" || (permission === "undetermined" && activation.data === false);

  function disableReminder() {
    profile.update({ reminderTime: null });
    onClose();
  }

  return (
    <Sheet title={t("reminders.title")} onClose={onClose}>
      <AppText color="muted">{t("reminders.description")}</AppText>
      {isDenied ? (
        <>
          <Notice
            hue="warning"
            icon="notifications-off"
            title={t("reminders.notAllowed")}
            message={t("reminders.notAllowedMessage")}
          />
          <Button label={t("reminders.openSettings")} onPress={() => void notifications.openSystemSettings()} />
        </>
      ) : (
        <>
          <ReminderPreview />
          <ReminderTimeField time={time} onChange={setTime} />
          <ErrorNotice error={activation.error} />
          <Button
            label={isActive ? t("common.save") : t("reminders.turnOn")}
            isLoading={activation.isPending}
            onPress={() => activation.mutate(time, { onSuccess: (isGranted) => isGranted && onClose() })}
          />
        </>
      )}
      {reminderTime !== null && <Button label={t("reminders.turnOff")} variant="plain" onPress={disableReminder} />}
    </Sheet>
  );
}
