import { useEffect, useState } from "react";

/** Returns true once `isWaiting` has been true for `delayMs`, so that a warning does not flash on a good connection. */
export function useIsOverdue(isWaiting: boolean, delayMs: number): boolean {
  const [isOverdue, setIsOverdue] = useState(false);
  if (isOverdue && !isWaiting) setIsOverdue(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsOverdue(true), delayMs);
    return () => clearTimeout(timer);
  }, [isWaiting, delayMs]);
  return isOverdue;
}
