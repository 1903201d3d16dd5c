import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { ErrorState } from "./error-state";
import { Skeleton } from "./ui/skeleton";

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, a skeleton while it loads, or its error with a retry button. */
export function QueryContent<Data>({ query, skeletonHeights, children }: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <Skeleton blockHeights={skeletonHeights} />;
}
