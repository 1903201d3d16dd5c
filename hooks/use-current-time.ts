import { useFocusEffect } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useCallback, useState } from "react";

/** Returns the time in epoch milliseconds. It updates when the screen gains focus, and then once a minute. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(() => Date.now());
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(Date.now());
      updateTime();
      const timer = setInterval(updateTime, millisecondsInMinute);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
