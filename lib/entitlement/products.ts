import { monthsInYear } from "date-fns/constants";
import { keyBy, withTimeout } from "es-toolkit";

import { REQUEST_TIMEOUT_MS } from "@/lib/api/api-client";
import type { BillingService, Product } from "@/services/billing/billing-service";

import { callStore } from "./purchase";

export type ProductsByPeriod = Record<Product["period"], Product>;

export async function loadProducts(billing: BillingService): Promise<ProductsByPeriod> {
  const products = await callStore(() => withTimeout(() => billing.getProducts(), REQUEST_TIMEOUT_MS));
  return keyBy(products, (product) => product.period);
}

/** Compares the annual price with twelve monthly payments. */
export function getAnnualSavingPercent({ month, year }: ProductsByPeriod): number {
  return Math.round(100 * (1 - year.price / (monthsInYear * month.price)));
}
