import { createFakeBilling } from "./fake-billing";

it("has no receipt by default", async () => {
  expect(await createFakeBilling().currentEntitlement()).toBeNull();
});

it("offers both products with a 7-day trial", async () => {
  expect(await createFakeBilling().getProducts()).toMatchObject([
    { id: "dilo_monthly", displayPrice: "$9.99", trialDays: 7 },
    { id: "dilo_annual", displayPrice: "$59.99", trialDays: 7 },
  ]);
});

it("offers no trial after one has expired", async () => {
  const products = await createFakeBilling({ status: "expired" }).getProducts();

  expect(products.map(({ trialDays }) => trialDays)).toEqual([undefined, undefined]);
});

it.each([
  [null, "trial"],
  ["expired", "active"],
] as const)("changes status %s to %s on purchase", async (status, expectedStatus) => {
  const billing = createFakeBilling({ status });
  const receipt = { store: "dev", receipt: expectedStatus };

  expect(await billing.purchase("dilo_annual", "user")).toEqual({ status: "purchased", receipt });
  expect(await billing.restore()).toEqual(receipt);
});

it.each(["pending", "cancelled"] as const)("has no receipt after a %s purchase", async (outcome) => {
  const billing = createFakeBilling({ outcome });

  expect(await billing.purchase("dilo_annual", "user")).toEqual({ status: outcome });
  expect(await billing.currentEntitlement()).toBeNull();
});

it("rejects a purchase when the outcome is failed", async () => {
  await expect(createFakeBilling({ outcome: "failed" }).purchase("dilo_annual", "user")).rejects.toThrow("failed");
});

it("rejects getProducts when the store is unavailable", async () => {
  await expect(createFakeBilling({ outcome: "unavailable" }).getProducts()).rejects.toThrow("unavailable");
});

it("restores another account's receipt when the outcome is otherAccount", async () => {
  expect(await createFakeBilling({ outcome: "otherAccount" }).restore()).toEqual({
    store: "dev",
    receipt: "otherAccount",
  });
});
