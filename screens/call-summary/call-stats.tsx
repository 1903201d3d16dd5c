import { useTranslation } from "react-i18next";

import { StatTiles } from "@/components/stat-tiles";
import type { Call } from "@/lib/api/schema.gen";
import { formatMinutesAndSeconds } from "@/lib/i18n/format-duration";

export function CallStats({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { durationSec, usedWordIds, suggestedWordIds, corrections } = call;
  const stats = [
    { hue: "primary", value: formatMinutesAndSeconds(durationSec), label: t("call.summary.duration") },
    { hue: "success", value: `${usedWordIds.length} / ${suggestedWordIds.length}`, label: t("call.summary.usedWords") },
    { hue: "warning", value: corrections.length, label: t("call.summary.corrections", { count: corrections.length }) },
  ] as const;
  return <StatTiles stats={stats} />;
}
