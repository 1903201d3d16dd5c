import { useQuery } from "@tanstack/react-query";

import { InitialSyncGate } from "@/components/initial-sync-gate";
import { QueryContent } from "@/components/query-content";
import { ScreenContainer } from "@/components/screen-container";
import { ScreenHeader } from "@/components/screen-header";
import { useAccount, useStudyScope } from "@/hooks/use-account";
import { useHasInitialData } from "@/hooks/use-initial-sync-state";
import { startStudySession } from "@/lib/study/study-session";
import type { ScreenProps } from "@/navigation/routes";

import { EmptyQueue, SKELETON_HEIGHTS } from "./empty-queue";
import { SessionView } from "./session-view";
import { StudySessionContext } from "./use-study-session";

export function StudyScreen({ route }: ScreenProps<"Study">) {
  const collectionId = route.params?.collectionId;
  const account = useAccount();
  const scope = useStudyScope();
  // A sync stores words before their review states. Grading such a word as new would replace its schedule.
  const hasInitialData = useHasInitialData();
  // The key omits `scope` and the result is never stale, so that only `refetch` replaces a running session.
  const sessionQuery = useQuery({
    queryKey: ["studySession", route.key, collectionId],
    queryFn: () => startStudySession(account, scope, collectionId),
    enabled: hasInitialData,
    staleTime: "static",
    structuralSharing: false,
  });
  const { data: session, refetch: restartSession } = sessionQuery;

  if (session && session.state.getState().queue.length > 0) {
    return (
      <StudySessionContext value={session}>
        <SessionView collectionId={collectionId} onRestart={restartSession} />
      </StudySessionContext>
    );
  }
  return (
    <ScreenContainer header={<ScreenHeader exitKind="close" />}>
      <InitialSyncGate skeletonHeights={SKELETON_HEIGHTS}>
        <QueryContent query={sessionQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {() => <EmptyQueue collectionId={collectionId} onWordsAvailable={restartSession} />}
        </QueryContent>
      </InitialSyncGate>
    </ScreenContainer>
  );
}
