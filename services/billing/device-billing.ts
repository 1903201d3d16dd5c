import { loadStoreBillingModule, type NativeProduct } from "@/modules/store-billing";

import { PRODUCT_IDS, type BillingService, type Product, type StoreReceipt } from "./billing-service";

const ISO_DURATION_PATTERN = /^P(?=\d)(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/** Returns the BillingService of the App Store or Google Play. */
export function createDeviceBilling(nativeModule = loadStoreBillingModule()): BillingService {
  const { store } = nativeModule;

  function toStoreReceipt(receipt: string | null): StoreReceipt | null {
    return receipt ? { store, receipt } : null;
  }

  return {
    async getProducts() {
      const nativeProducts = await nativeModule.getProducts(Object.values(PRODUCT_IDS));
      return [selectProduct(nativeProducts, "month"), selectProduct(nativeProducts, "year")];
    },
    async purchase(productId, userId) {
      const result = await nativeModule.purchase(productId, userId);
      if (result.status !== "purchased") return { status: result.status };
      return { status: "purchased", receipt: { store, receipt: result.receipt } };
    },
    restore: async () => toStoreReceipt(await nativeModule.restoreLatestReceipt()),
    currentEntitlement: async () => toStoreReceipt(await nativeModule.getLatestReceipt()),
    openSubscriptionManagement: () => nativeModule.openSubscriptionManagement(),
  };
}

function selectProduct(nativeProducts: NativeProduct[], period: Product["period"]): Product {
  const nativeProduct = nativeProducts.find(({ id }) => id === PRODUCT_IDS[period]);
  if (!nativeProduct) throw new Error(`The store has no product with ID "${PRODUCT_IDS[period]}"`);
  const { trialPeriod, ...product } = nativeProduct;
  return { ...product, period, trialDays: trialPeriod ? parseTrialDays(trialPeriod) : undefined };
}

function parseTrialDays(trialPeriod: string): number {
  const match = ISO_DURATION_PATTERN.exec(trialPeriod);
  if (!match) throw new Error(`trialPeriod "${trialPeriod}" is not an ISO 8601 duration`);
  const [, years = 0, months = 0, weeks = 0, days = 0] = match;
  return Number(years) * 365 + Number(months) * 30 + Number(weeks) * 7 + Number(days);
}
