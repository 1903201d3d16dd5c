import { useEffect } from "react";

import { useServices } from "./use-services";

/** Sends `message` to the screen reader whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined) {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [message, screenReader]);
}
