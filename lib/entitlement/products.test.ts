import { noop } from "es-toolkit";

import { createFakeBilling } from "@/dev/billing/fake-billing";
import { REQUEST_TIMEOUT_MS } from "@/lib/api/api-client";

import { loadProducts } from "./products";

test("a store that exceeds the request timeout is unavailable", async () => {
  const products = loadProducts({ ...createFakeBilling(), getProducts: () => new Promise(noop) });

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(products).rejects.toMatchObject({ code: "store_unavailable" });
});
