import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Luna } from "@/components/luna/luna";
import { AppText } from "@/components/ui/app-text";
import { Gradient } from "@/components/ui/gradient";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { formatReminder } from "@/lib/reminders/plan-reminders";
import { listScheduledWords } from "@/lib/review/study-queue";

/** A picture of the notification, with the learner's next word. */
export function ReminderPreview() {
  const { t } = useTranslation();
  const words = useDatabaseQuery(["nextScheduledWord"], (database, scope) =>
    listScheduledWords(database, scope, { limit: 1 }),
  );
  const word = words.data?.[0];
  const { title, body } = word
    ? formatReminder(t, word)
    : { title: t("reminders.sampleTitle"), body: t("reminders.sampleBody") };

  return (
    <View aria-hidden className="overflow-hidden rounded-card px-4 py-5">
      <Gradient name="cover" />
      <View className="flex-row items-center gap-2 rounded-option bg-background py-2 pl-2 pr-3">
        <Luna size={52} />
        <View className="flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {body}
          </AppText>
        </View>
      </View>
    </View>
  );
}
