import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";

/** The server emails its reminder this many days before a trial ends. */
const REMINDER_LEAD_DAYS = 2;
const MAX_FONT_SCALE = 1.3;

export function TrialTimeline({ trialDays }: { trialDays: number }) {
  const { t } = useTranslation();
  const events = [
    { name: "access", icon: "lock-open", title: t("time.today") },
    { name: "reminder", icon: "mail", title: t("paywall.timeline.day", { day: trialDays - REMINDER_LEAD_DAYS }) },
    { name: "charge", icon: "card", title: t("paywall.timeline.day", { day: trialDays }) },
  ] as const;

  return (
    <Card className="flex-row px-1 py-3">
      {events.map(({ name, icon, title }) => (
        <View key={name} accessible className="flex-1 items-center">
          <IconTile icon={icon} size={42} />
          <AppText variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE} className="mt-1.5">
            {title}
          </AppText>
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
            {t(`paywall.timeline.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
