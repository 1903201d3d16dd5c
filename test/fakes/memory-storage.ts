import type { StorageService } from "@/services/storage/storage-service";

export function createMemoryStorage() {
  const items = new Map<string, string>();
  const storage: StorageService = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
  return { ...storage, items };
}
