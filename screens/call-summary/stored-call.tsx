import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { QueryContent } from "@/components/query-content";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import type { Call } from "@/lib/api/schema.gen";
import { getCall } from "@/lib/call-history/call-history";

/** Reads a finished call from the phone and passes it to `children`. */
export function StoredCall({ callId, children }: { callId: string; children: (call: Call) => ReactNode }) {
  const { t } = useTranslation();
  const query = useDatabaseQuery(["call", callId], (database) => getCall(database, callId));
  return (
    <QueryContent query={query} skeletonHeights={[88, 74, 172, 88]}>
      {(call) => (call ? children(call) : <EmptyState expression="concerned" title={t("call.summary.notFound")} />)}
    </QueryContent>
  );
}
