import type { Purchase } from "@/lib/api/schema.gen";

/** The subscription products by billing period. Both stores use the same IDs. */
export const PRODUCT_IDS = { month: "dilo_monthly", year: "dilo_annual" } as const;

export interface Product {
  id: string;
  period: keyof typeof PRODUCT_IDS;
  /** The price of one period, formatted by the store. */
  displayPrice: string;
  /** The price of one period, in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** Absent when the store account has already used the free trial. */
  trialDays?: number;
}

/** The body of `POST /entitlement/purchases`. Only the server decides what it grants. */
export type StoreReceipt = Purchase;

export type PurchaseResult =
  { status: "purchased"; receipt: StoreReceipt } | { status: "pending" } | { status: "cancelled" };

/** The app store's billing. Each method rejects when the store fails or is unavailable. */
export interface BillingService {
  /** Returns the monthly product, then the annual one. */
  getProducts(): Promise<Product[]>;
  /** Tags the purchase with `userId`, which the store reports to the server. */
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** Refreshes purchases from the store, which may prompt for sign-in, and returns the latest receipt. */
  restore(): Promise<StoreReceipt | null>;
  /**
   * Returns the latest receipt without prompting, even if it is refunded or expired. Submitting it
   * reports a renewal or a refund to the server, and completes an interrupted purchase.
   */
  currentEntitlement(): Promise<StoreReceipt | null>;
  openSubscriptionManagement(): Promise<void>;
}
