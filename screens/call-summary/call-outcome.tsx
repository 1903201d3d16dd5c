import { isToday } from "date-fns";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import type { LunaExpression } from "@/components/luna/luna-face";
import { SummaryHeadline } from "@/components/summary-headline";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useCallTitle } from "@/hooks/use-missions";
import type { Call } from "@/lib/api/schema.gen";
import { rateCall, type CallRating } from "@/lib/call/rate-call";
import { formatMinutesAndSeconds } from "@/lib/i18n/format-duration";

const expressionsByRating: Record<CallRating, LunaExpression> = {
  completed: "happy",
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
  server_error: "alert-circle",
  capacity_reached: "time",
  silent: "bulb",
  silence_timeout: "time",
} as const;

export function CallHeadline({ call }: { call: Call }) {
  const { t } = useTranslation();
  const title = useCallTitle(call);
  const interfaceLang = useInterfaceLang();
  const rating = rateCall(call);
  // Luna praises in the language of the call.
  const titleLang = rating === "completed" || rating === "great" ? call.lang : interfaceLang;
  const date = new Date(call.startedAt);
  const lines = [
    `${title} · ${formatMinutesAndSeconds(call.durationSec)}`,
    !isToday(date) && t("call.summary.date", { date }),
  ];
  return (
    <SummaryHeadline
      title={t(`call.summary.headlines.${rating}`, { lng: titleLang })}
      titleLang={titleLang}
      message={compact(lines).join("\n")}
      expression={expressionsByRating[rating]}
      isCelebration={rating === "completed"}
    />
  );
}

interface CallNoteProps {
  call: Call;
  unsentText: string | null | undefined;
  onCallAgain: () => void;
}

/** Explains why a call ended abnormally. It renders nothing for a normal end. */
export function CallNote({ call, unsentText, onCallAgain }: CallNoteProps) {
  const { t } = useTranslation();
  const note = selectNote(call);
  if (!note) return null;
  return (
    <Notice hue="warning" icon={noteIcons[note]} message={t(`call.summary.notes.${note}`)}>
      {unsentText ? (
        <AppText variant="bodyStrong" selectable>
          {t("call.unsentLine", { text: unsentText })}
        </AppText>
      ) : null}
      <Button label={t("call.summary.callAgain")} icon="call" size="compact" onPress={onCallAgain} />
    </Notice>
  );
}

export function selectNote(call: Call) {
  const rating = rateCall(call);
  if (call.endReason === "server_error" || call.endReason === "capacity_reached") return call.endReason;
  if (rating === "dropped" || rating === "unconnected" || rating === "silent") return rating;
  return call.endReason === "silence_timeout" ? call.endReason : null;
}
