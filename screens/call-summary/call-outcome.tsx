import { isToday } from "date-fns";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Luna } from "@/components/luna/luna";
import type { LunaExpression } from "@/components/luna/luna-face";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import type { Call } from "@/lib/api/schema.gen";
import { rateCall, type CallRating } from "@/lib/call/rate-call";

const expressionsByRating: Record<CallRating, LunaExpression> = {
  great: "happy",
  good: "happy",
  brief: "listening",
  silent: "listening",
  dropped: "concerned",
  unconnected: "concerned",
};

const noteIcons = {
  dropped: "cloud-offline",
  unconnected: "cloud-offline",
  silent: "bulb",
  silence_timeout: "time",
} as const;

/** The summary's headline, and a note when the call did not run its course. */
export function CallOutcome({ call, onCallAgain }: { call: Call; onCallAgain: () => void }) {
  const { t } = useTranslation();
  const rating = rateCall(call);
  const note = selectNote(call, rating);
  // Luna praises in the language of the call.
  const headlineLang = rating === "great" ? call.lang : undefined;
  const date = new Date(call.startedAt);
  return (
    <>
      <View className="flex-row items-center gap-3 pt-1">
        <Luna size={92} expression={expressionsByRating[rating]} />
        <View className="flex-1">
          <AppText role="heading" variant="title" accessibilityLanguage={headlineLang}>
            {t(`call.summary.headlines.${rating}`, { lng: headlineLang })}
          </AppText>
          <AppText color="muted" numberOfLines={3}>
            {call.customScenario
              ? t("call.summary.customSubtitle", { text: call.customScenario })
              : t("call.summary.subtitle", { scenario: t(`scenarios.${call.scenario}`) })}
          </AppText>
          {!isToday(date) && (
            <AppText variant="caption" color="muted">
              {t("call.summary.date", { date })}
            </AppText>
          )}
        </View>
      </View>
      {note && (
        <Notice hue="warning" icon={noteIcons[note]} message={t(`call.summary.notes.${note}`)}>
          <Button label={t("call.summary.callAgain")} icon="call" size="compact" onPress={onCallAgain} />
        </Notice>
      )}
    </>
  );
}

function selectNote({ endReason }: Call, rating: CallRating) {
  if (rating === "dropped" || rating === "unconnected" || rating === "silent") return rating;
  return endReason === "silence_timeout" ? endReason : null;
}
