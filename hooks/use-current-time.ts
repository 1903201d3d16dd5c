import { useFocusEffect } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useCallback, useState } from "react";

import { useAccount } from "./use-account";
import { useServices } from "./use-services";

/** Returns `Database.getTime()`. It updates on focus, on return to the foreground, and once a minute. */
export function useCurrentTime(): number {
  const { database } = useAccount();
  const { lifecycle } = useServices();
  const [now, setNow] = useState(() => database.getTime());
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(database.getTime());
      updateTime();
      const timer = setInterval(updateTime, millisecondsInMinute);
      const unsubscribe = lifecycle.isForeground.subscribe(updateTime);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [database, lifecycle]),
  );
  return now;
}
