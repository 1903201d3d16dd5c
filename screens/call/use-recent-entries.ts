import { useEffect, useState } from "react";

const DISPLAY_DURATION_MS = 2000;

/** Returns the entries that were just appended to `entries`. They expire one at a time, oldest first. */
export function useRecentEntries<Entry>(entries: Entry[]): Entry[] {
  const [expiredCount, setExpiredCount] = useState(entries.length);
  const hasRecentEntry = expiredCount < entries.length;
  useEffect(() => {
    if (!hasRecentEntry) return;
    const timer = setTimeout(() => setExpiredCount(expiredCount + 1), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasRecentEntry, expiredCount]);
  return entries.slice(expiredCount);
}
