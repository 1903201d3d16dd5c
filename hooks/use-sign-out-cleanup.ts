import { noop } from "es-toolkit";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { cancelReminders } from "@/lib/reminders/schedule-reminders";
import { buildStatusTimeline } from "@/lib/widget/widget-timeline";

import { useServices } from "./use-services";

/** For the signed-out app: clears the widget and the reminders, and discards taps on them. */
export function useSignOutCleanup() {
  const { t } = useTranslation();
  const services = useServices();

  useEffect(() => {
    void services.widget.setTimeline(buildStatusTimeline(t, "signedOut", Date.now()));
    void cancelReminders(services);
  }, [t, services]);
  useEffect(() => services.widget.subscribeToTaps(noop), [services]);
  useEffect(() => services.notifications.subscribeToTaps(noop), [services]);
}
