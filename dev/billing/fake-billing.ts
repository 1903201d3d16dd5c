import { createStore, type StoreApi } from "zustand/vanilla";

import type { components } from "@/lib/api/schema.gen";
import {
  PRODUCT_IDS,
  type BillingService,
  type Product,
  type PurchaseResult,
  type StoreReceipt,
} from "@/services/billing/billing-service";

const TRIAL_DAYS = 7;

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.month, period: "month", displayPrice: "$9.99", price: 9.99, currencyCode: "USD" },
  { id: PRODUCT_IDS.year, period: "year", displayPrice: "$59.99", price: 59.99, currencyCode: "USD" },
];

export interface FakeBillingState {
  /** The result of `purchase`. "unavailable" makes every method reject. */
  outcome: PurchaseResult["status"] | "failed" | "unavailable";
  /** The status that the receipt sets on the server. With null there is no receipt, so the account keeps its status. */
  status: components["schemas"]["EntitlementStatus"] | null;
  managementOpenCount: number;
}

export interface FakeBilling extends BillingService {
  state: StoreApi<FakeBillingState>;
}

export function createFakeBilling(initialState: Partial<FakeBillingState> = {}): FakeBilling {
  const state = createStore<FakeBillingState>(() => ({
    outcome: "purchased",
    status: null,
    managementOpenCount: 0,
    ...initialState,
  }));

  function assertStoreAvailable() {
    if (state.getState().outcome === "unavailable") {
      throw new Error('Fake billing outcome is "unavailable"');
    }
  }

  function isTrialAvailable() {
    const { status } = state.getState();
    return status === null || status === "none";
  }

  async function getReceipt(): Promise<StoreReceipt | null> {
    assertStoreAvailable();
    const { status } = state.getState();
    return status === null ? null : { store: "dev", receipt: status };
  }

  return {
    state,
    async getProducts() {
      assertStoreAvailable();
      if (!isTrialAvailable()) return PRODUCTS;
      return PRODUCTS.map((product) => ({ ...product, trialDays: TRIAL_DAYS }));
    },
    async purchase(productId) {
      if (!PRODUCTS.some((product) => product.id === productId)) {
        throw new Error(`Unknown productId "${productId}"`);
      }
      const { outcome } = state.getState();
      if (outcome === "failed" || outcome === "unavailable") {
        throw new Error(`Fake billing outcome is "${outcome}"`);
      }
      if (outcome !== "purchased") return { status: outcome };
      const status = isTrialAvailable() ? "trial" : "active";
      state.setState({ status });
      return { status: "purchased", receipt: { store: "dev", receipt: status } };
    },
    restore: getReceipt,
    currentEntitlement: getReceipt,
    async openSubscriptionManagement() {
      assertStoreAvailable();
      state.setState({ managementOpenCount: state.getState().managementOpenCount + 1 });
    },
  };
}
