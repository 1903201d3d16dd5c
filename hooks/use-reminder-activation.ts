import { useMutation } from "@tanstack/react-query";

import { useAccount } from "./use-account";
import { useNotificationPermission } from "./use-notification-permission";
import { useServices } from "./use-services";

/** Returns a mutation that asks for permission and, if it is granted, sets the reminder time. Its data is `isGranted`. */
export function useReminderActivation() {
  const { profile } = useAccount();
  const { notifications } = useServices();
  const permission = useNotificationPermission();
  return useMutation({
    async mutationFn(reminderTime: string) {
      const isGranted = await notifications.requestPermission();
      await permission.refetch();
      if (isGranted) profile.update({ reminderTime });
      return isGranted;
    },
  });
}
