import { useNavigation } from "@react-navigation/native";
import { parseISO, secondsToMilliseconds } from "date-fns";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { QueryContent } from "@/components/query-content";
import { getMissionPicture, scenarioStyles } from "@/components/scenario-styles";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { ListRow } from "@/components/ui/list-row";
import { PictureTile } from "@/components/ui/picture";
import { Section } from "@/components/ui/section";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useCallTitle } from "@/hooks/use-missions";
import type { Call } from "@/lib/api/schema.gen";
import { listCalls } from "@/lib/call-history/call-history";
import { formatDuration } from "@/lib/i18n/format-duration";
import { joinDetails } from "@/lib/i18n/join-details";

const PAGE_SIZE = 10;

export function PastCallsSection() {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // The extra row tells whether there is another page.
  const callsQuery = useDatabaseQuery(["calls", visibleCount], (database) => listCalls(database, visibleCount + 1));

  return (
    <Section title={t("progress.pastCalls")}>
      <QueryContent query={callsQuery} skeletonHeights={[66]}>
        {(calls) => (
          <ListCard>
            {calls.length === 0 && <FirstCallRow />}
            {calls.slice(0, visibleCount).map((call) => (
              <CallRow key={call.id} call={call} />
            ))}
            {calls.length > visibleCount && (
              <Button
                label={t("progress.showMoreCalls")}
                variant="plain"
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}

function CallRow({ call }: { call: Call }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useCallTitle(call);
  const { picture, hue } = scenarioStyles[call.scenario];
  const details = [
    t("progress.shortDate", { date: parseISO(call.localDate) }),
    formatDuration(t, secondsToMilliseconds(call.durationSec)),
    t("progress.usedWordCount", { count: call.usedWordIds.length }),
  ];
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(details)}
      leading={<PictureTile name={call.mission ? getMissionPicture(call.mission) : picture} hue={hue} size={44} />}
      onPress={() => navigation.navigate("CallSummary", { callId: call.id })}
    />
  );
}

function FirstCallRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t("progress.firstCallTitle")}
      subtitle={t("progress.firstCallMessage")}
      leading={<IconTile icon="chatbubbles" />}
      onPress={() => navigation.navigate("CallSetup")}
    />
  );
}
