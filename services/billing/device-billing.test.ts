import type { NativeProduct, StoreBillingModule } from "@/modules/store-billing";

import { createDeviceBilling } from "./device-billing";

const MONTHLY = { id: "dilo_monthly", displayPrice: "9,99 €", price: 9.99, currencyCode: "EUR" };
const ANNUAL = { id: "dilo_annual", displayPrice: "59,99 €", price: 59.99, currencyCode: "EUR" };

function createNativeProducts(trialPeriod: string | null): NativeProduct[] {
  return [ANNUAL, MONTHLY].map((product) => ({ ...product, trialPeriod }));
}

function createTestBilling(store: StoreBillingModule["store"] = "apple") {
  const nativeModule: jest.Mocked<StoreBillingModule> = {
    store,
    getProducts: jest.fn(),
    purchase: jest.fn(),
    restoreLatestReceipt: jest.fn(),
    getLatestReceipt: jest.fn(),
    openSubscriptionManagement: jest.fn(),
  };
  return { nativeModule, billing: createDeviceBilling(nativeModule) };
}

describe("getProducts", () => {
  it("returns the store's prices, monthly first", async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.getProducts.mockResolvedValue(createNativeProducts("P1W"));

    expect(await billing.getProducts()).toEqual([
      { ...MONTHLY, period: "month", trialDays: 7 },
      { ...ANNUAL, period: "year", trialDays: 7 },
    ]);
    expect(nativeModule.getProducts).toHaveBeenCalledWith(["dilo_monthly", "dilo_annual"]);
  });

  it.each([
    ["P3D", 3],
    ["P4W2D", 30],
    ["P1M", 30],
    ["P1Y", 365],
    [null, undefined],
  ])("converts trialPeriod %s to trialDays %s", async (trialPeriod, expectedDays) => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.getProducts.mockResolvedValue(createNativeProducts(trialPeriod));

    const products = await billing.getProducts();

    expect(products.map(({ trialDays }) => trialDays)).toEqual([expectedDays, expectedDays]);
  });

  it("rejects a malformed trial period", async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.getProducts.mockResolvedValue(createNativeProducts("7 days"));

    await expect(billing.getProducts()).rejects.toThrow('trialPeriod "7 days"');
  });

  it("rejects when the store lacks a product", async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.getProducts.mockResolvedValue([{ ...MONTHLY, trialPeriod: null }]);

    await expect(billing.getProducts()).rejects.toThrow('no product with ID "dilo_annual"');
  });
});

describe("purchase", () => {
  it.each(["apple", "google"] as const)("returns a receipt for store %s", async (store) => {
    const { nativeModule, billing } = createTestBilling(store);
    nativeModule.purchase.mockResolvedValue({ status: "purchased", receipt: "receipt-1" });

    expect(await billing.purchase("dilo_annual", "user")).toEqual({
      status: "purchased",
      receipt: { store, receipt: "receipt-1" },
    });
    expect(nativeModule.purchase).toHaveBeenCalledWith("dilo_annual", "user");
  });

  it.each(["pending", "cancelled"] as const)("returns no receipt when %s", async (status) => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.purchase.mockResolvedValue({ status });

    expect(await billing.purchase("dilo_annual", "user")).toEqual({ status });
  });

  it("rejects when the store fails", async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.purchase.mockRejectedValue(new Error("responseCode 3"));

    await expect(billing.purchase("dilo_annual", "user")).rejects.toThrow("responseCode 3");
  });
});

describe("currentEntitlement", () => {
  it("returns a purchase of an earlier launch without a restore prompt", async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.getLatestReceipt.mockResolvedValue("receipt-1");

    expect(await billing.currentEntitlement()).toEqual({ store: "apple", receipt: "receipt-1" });
    expect(nativeModule.restoreLatestReceipt).not.toHaveBeenCalled();
  });

  it("returns null when the store account has no purchase", async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.getLatestReceipt.mockResolvedValue(null);

    expect(await billing.currentEntitlement()).toBeNull();
  });
});

describe("restore", () => {
  it("returns the refreshed receipt", async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.restoreLatestReceipt.mockResolvedValue("receipt-2");

    expect(await billing.restore()).toEqual({ store: "apple", receipt: "receipt-2" });
  });
});
