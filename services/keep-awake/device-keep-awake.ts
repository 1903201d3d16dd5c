import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwakeService } from "./keep-awake-service";

export const deviceKeepAwake: KeepAwakeService = {
  acquireLock() {
    void activateKeepAwakeAsync();
    return () => void deactivateKeepAwake();
  },
};
