import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useUser } from "@/hooks/use-account";
import { useNotificationPermission } from "@/hooks/use-notification-permission";
import { formatTime } from "@/lib/reminders/reminder-time";

import { ReminderSheet } from "./reminder-sheet";
import { SettingsRow } from "./settings-row";

export function ReminderRow() {
  const { t, i18n } = useTranslation();
  const { reminderTime } = useUser();
  const permission = useNotificationPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The time can come from another device, and the permission can be revoked in the system settings.
  const isBlocked = reminderTime !== null && permission.isSuccess && permission.data !== "granted";

  return (
    <>
      <SettingsRow
        icon={isBlocked ? "notifications-off" : "notifications"}
        hue="warning"
        title={t("reminders.title")}
        subtitle={isBlocked ? t("reminders.notAllowed") : undefined}
        value={reminderTime ? formatTime(reminderTime, i18n.language) : t("reminders.off")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReminderSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
