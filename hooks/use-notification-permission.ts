import { useQuery } from "@tanstack/react-query";

import { useServices } from "./use-services";

/** The query reloads on return to the foreground, so it follows a change in the system settings. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  return useQuery({ queryKey: ["notificationPermission"], queryFn: () => notifications.getPermission() });
}
