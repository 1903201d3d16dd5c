import { attemptAsync } from "es-toolkit";

import { ApiError, hasErrorCode } from "@/lib/api/api-error";
import type { BillingService } from "@/services/billing/billing-service";

import type { EntitlementCache } from "./entitlement-cache";

/**
 * "delayed" is a request that the store has not answered yet. "unconfirmed" is a purchase that the store completed and
 * the server has not accepted yet.
 */
export type PurchaseOutcome =
  "subscribed" | "pending" | "cancelled" | "failed" | "delayed" | "unconfirmed" | "nothingToRestore";

/** Runs `request`, and reports its failure as `store_unavailable`. */
export async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    throw new ApiError("store_unavailable", `store request failed: ${String(error)}`);
  }
}

/** Rejects when the server refuses the receipt, because a retry cannot change that. */
export async function purchaseSubscription(
  billing: BillingService,
  entitlement: EntitlementCache,
  productId: string,
  userId: string,
): Promise<PurchaseOutcome> {
  const [, result] = await attemptAsync(() => billing.purchase(productId, userId));
  if (!result) return "failed";
  if (result.status !== "purchased") return result.status;
  try {
    await entitlement.submitReceipt(result.receipt);
  } catch (error) {
    if (hasErrorCode(error, "invalid_receipt", "purchase_already_linked")) throw error;
  }
  return entitlement.state.getState().isSubscribed ? "subscribed" : "unconfirmed";
}

export async function restoreSubscription(
  billing: BillingService,
  entitlement: EntitlementCache,
): Promise<PurchaseOutcome> {
  const receipt = await callStore(() => billing.restore());
  if (!receipt) return "nothingToRestore";
  try {
    await entitlement.submitReceipt(receipt);
  } catch (error) {
    if (hasErrorCode(error, "invalid_receipt")) return "nothingToRestore";
    throw error;
  }
  return entitlement.state.getState().isSubscribed ? "subscribed" : "nothingToRestore";
}
