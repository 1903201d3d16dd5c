import { useQuery } from "@tanstack/react-query";

import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { useAccount, useStudyScope } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { createSpeakingPreloader } from "@/lib/study/preloaders";
import { startStudySession } from "@/lib/study/study-session";
import type { ScreenProps } from "@/navigation/routes";

import { EmptyQueue, SKELETON_HEIGHTS } from "./empty-queue";
import { SessionView } from "./session-view";
import { StudySessionContext } from "./use-study-session";

export function StudyScreen({ route }: ScreenProps<"Study">) {
  const { collectionId, isPlanStep = false } = route.params ?? {};
  const account = useAccount();
  const services = useServices();
  const scope = useStudyScope();
  // The key omits `scope` and the result is never stale, so that only `refetch` replaces a running session.
  const sessionQuery = useQuery({
    queryKey: ["studySession", route.key, collectionId],
    queryFn: ({ client, queryKey }) => {
      // The limits and words of the route apply to its first session only.
      const isRestart = client.getQueryData(queryKey) !== undefined;
      const options = isRestart ? { collectionId } : route.params;
      return startStudySession(account, scope, options, createSpeakingPreloader(account.api, services));
    },
    staleTime: "static",
    structuralSharing: false,
  });
  const { data: session, refetch: restartSession } = sessionQuery;

  if (session && session.state.getState().queue.length > 0) {
    return (
      <StudySessionContext value={session}>
        <SessionView collectionId={collectionId} isPlanStep={isPlanStep} onRestart={restartSession} />
      </StudySessionContext>
    );
  }
  return (
    <ScreenContainer header={<ScreenHeader exitKind="close" />}>
      <QueryContent query={sessionQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {() => <EmptyQueue collectionId={collectionId} onWordsAvailable={restartSession} />}
      </QueryContent>
    </ScreenContainer>
  );
}
