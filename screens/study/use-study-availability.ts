import { useCurrentTime } from "@/hooks/use-current-time";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { getStudyAvailability } from "@/lib/study/study-availability";

/** Reloads once a minute, because words become due without a database write. */
export function useStudyAvailability(collectionId: string | undefined) {
  const now = useCurrentTime();
  const query = useDatabaseQuery(["studyAvailability", collectionId, now], (database, scope) =>
    getStudyAvailability(database, scope, collectionId),
  );
  return { query, now };
}
