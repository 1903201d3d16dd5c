import { Mutex } from "async-mutex";
import { withTimeout } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import { getBody, REQUEST_TIMEOUT_MS, type ApiClient } from "@/lib/api/api-client";
import type { Entitlement } from "@/lib/api/schema.gen";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { BillingService, StoreReceipt } from "@/services/billing/billing-service";
import type { StorageService } from "@/services/storage/storage-service";

import { hasSubscription, type CachedEntitlement } from "./has-subscription";

interface EntitlementState extends CachedEntitlement {
  isSubscribed: boolean;
}

export interface EntitlementCache {
  state: ReadableStore<EntitlementState>;
  /** Resubmits the store's latest receipt, so that the server learns of renewals and refunds. */
  refresh(): Promise<void>;
  submitReceipt(receipt: StoreReceipt): Promise<void>;
  deleteStoredState(): Promise<void>;
}

interface EntitlementCacheOptions {
  api: ApiClient;
  billing: BillingService;
  storage: StorageService;
  userId: string;
}

/** Needs the network only the first time for `userId`, which is right after signing in. */
export async function loadEntitlementCache(options: EntitlementCacheOptions): Promise<EntitlementCache> {
  const { api, billing, storage, userId } = options;
  const storageKey = `entitlement.${userId}`;
  const mutex = new Mutex();
  const fetchEntitlement = () => getBody(api.GET("/entitlement"));

  async function storeEntitlement(entitlement: Entitlement): Promise<CachedEntitlement> {
    const cached = { entitlement, checkedAt: Date.now() };
    await storage.setItem(storageKey, JSON.stringify(cached));
    return cached;
  }

  const storedJson = await storage.getItem(storageKey);
  const initial = storedJson
    ? (JSON.parse(storedJson) as CachedEntitlement)
    : await storeEntitlement(await fetchEntitlement());
  const state = createStore(() => evaluateCache(initial));

  // Requests run one at a time, so that an earlier response never replaces a later one.
  const updateState = (request: () => Promise<Entitlement>) =>
    mutex.runExclusive(async () => state.setState(evaluateCache(await storeEntitlement(await request()))));

  const submitReceipt = (receipt: StoreReceipt) =>
    updateState(() => getBody(api.POST("/entitlement/purchases", { body: receipt })));

  async function refreshEntitlement() {
    state.setState(evaluateCache);
    try {
      const receipt = await withTimeout(() => billing.currentEntitlement(), REQUEST_TIMEOUT_MS);
      await (receipt ? submitReceipt(receipt) : updateState(fetchEntitlement));
    } catch {
      // The store can be unavailable, or hold the receipt of another account.
      await updateState(fetchEntitlement);
    }
  }

  return {
    state,
    refresh: refreshEntitlement,
    submitReceipt,
    deleteStoredState: () => mutex.runExclusive(() => storage.removeItem(storageKey)),
  };
}

function evaluateCache(cached: CachedEntitlement): EntitlementState {
  return { ...cached, isSubscribed: hasSubscription(cached, Date.now()) };
}
