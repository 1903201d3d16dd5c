import type { KeepAwakeService } from "@/services/keep-awake/keep-awake-service";

export function createFakeKeepAwake() {
  let lockCount = 0;
  const service: KeepAwakeService = {
    acquireLock() {
      lockCount++;
      return () => void lockCount--;
    },
  };
  return { ...service, isLocked: () => lockCount > 0 };
}
