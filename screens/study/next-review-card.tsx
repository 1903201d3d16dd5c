import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-content";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { formatTimeUntilDue } from "@/lib/i18n/format-duration";

import { useStudyAvailability } from "./use-study-availability";

interface NextReviewCardProps {
  collectionId: string | undefined;
  onRestart: () => void;
}

/** Shows the next due time, or offers another session if there are already words for one. */
export function NextReviewCard({ collectionId, onRestart }: NextReviewCardProps) {
  const { t } = useTranslation();
  const { query, now } = useStudyAvailability(collectionId);
  return (
    <QueryContent query={query} skeletonHeights={[70]}>
      {({ availableCount, nextDueState }) => {
        const nextDueText =
          nextDueState === null
            ? t("study.empty.nothingDueTitle")
            : t("home.nextDue", { duration: formatTimeUntilDue(t, nextDueState, now) });
        return (
          <Card className="flex-row flex-wrap items-center gap-3 p-3">
            <IconTile icon={availableCount > 0 ? "layers" : "time"} />
            <AppText variant="strong" className="min-w-28 flex-1">
              {availableCount > 0 ? t("study.summary.availableCount", { count: availableCount }) : nextDueText}
            </AppText>
            {availableCount > 0 && (
              <Button label={t("study.summary.studyMore")} variant="tinted" size="compact" onPress={onRestart} />
            )}
          </Card>
        );
      }}
    </QueryContent>
  );
}
