import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";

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
    <View className="mb-1 mt-3 flex-row">
      <View className="absolute inset-x-[16%] top-[13px] h-1 bg-primary-outline" />
      {events.map(({ name, icon, title }) => (
        <View key={name} accessible className="flex-1 items-center">
          <View className="size-[30px] items-center justify-center rounded-full bg-primary-fill">
            <Icon name={icon} size={15} color="on-fill" />
          </View>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} className="mt-1">
            {title}
          </AppText>
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
            {t(`paywall.timeline.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
