import { useFocusEffect } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useCallback, useState } from "react";

import { useAccount } from "./use-account";

/** Returns `Database.getTime()`. It updates when the screen gains focus, and then once a minute. */
export function useCurrentTime(): number {
  const { database } = useAccount();
  const [now, setNow] = useState(() => database.getTime());
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(database.getTime());
      updateTime();
      const timer = setInterval(updateTime, millisecondsInMinute);
      return () => clearInterval(timer);
    }, [database]),
  );
  return now;
}
