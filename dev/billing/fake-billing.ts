import { createStore, type StoreApi } from "zustand/vanilla";

import type { EntitlementStatus } from "@/lib/api/schema.gen";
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

const OTHER_ACCOUNT_RECEIPT: StoreReceipt = { store: "dev", receipt: "otherAccount" };

export interface FakeBillingState {
  /**
   * The result of `purchase`. "unavailable" makes every method reject. "hanging" blocks `purchase` and `restore` until
   * the outcome changes. "otherAccount" gives a receipt that the server refuses as another account's.
   */
  outcome: PurchaseResult["status"] | "failed" | "unavailable" | "hanging" | "otherAccount";
  /** The status that the receipt sets on the server. With null there is no receipt, so the account keeps its status. */
  status: EntitlementStatus | null;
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

  async function waitWhileHanging() {
    if (state.getState().outcome !== "hanging") return;
    await new Promise<void>((resolve) => {
      const unsubscribe = state.subscribe(({ outcome }) => {
        if (outcome === "hanging") return;
        unsubscribe();
        resolve();
      });
    });
  }

  function isTrialAvailable() {
    const { status } = state.getState();
    return status === null || status === "none";
  }

  async function getReceipt(): Promise<StoreReceipt | null> {
    assertStoreAvailable();
    const { outcome, status } = state.getState();
    if (outcome === "otherAccount") return OTHER_ACCOUNT_RECEIPT;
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
      await waitWhileHanging();
      const { outcome } = state.getState();
      if (outcome === "failed" || outcome === "unavailable") {
        throw new Error(`Fake billing outcome is "${outcome}"`);
      }
      if (outcome === "otherAccount") return { status: "purchased", receipt: OTHER_ACCOUNT_RECEIPT };
      if (outcome === "pending" || outcome === "cancelled") return { status: outcome };
      const status = isTrialAvailable() ? "trial" : "active";
      state.setState({ status });
      return { status: "purchased", receipt: { store: "dev", receipt: status } };
    },
    restore: () => waitWhileHanging().then(getReceipt),
    currentEntitlement: getReceipt,
    async openSubscriptionManagement() {
      assertStoreAvailable();
      state.setState({ managementOpenCount: state.getState().managementOpenCount + 1 });
    },
  };
}
