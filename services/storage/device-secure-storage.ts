import * as SecureStore from "expo-secure-store";

import type { StorageService } from "./storage-service";

// Listen mode keeps the app running while the phone is locked, and the token can be renewed then.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: StorageService = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
