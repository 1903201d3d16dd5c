import { act, screen } from "@testing-library/react-native";
import { addDays, format } from "date-fns";
import { noop } from "es-toolkit";

import type { FakeBillingState } from "@/dev/billing/fake-billing";
import { createErrorResponse } from "@/test/fakes/fake-server";
import { pressButton, renderApp, selectOption } from "@/test/render-app";
import { createTestServices } from "@/test/test-services";

const PURCHASE_ROUTE = "POST /entitlement/purchases";

function createServices(billingState: Partial<FakeBillingState> = {}) {
  const services = createTestServices({ entitlement: { status: "none" } });
  services.billing.state.setState(billingState);
  return services;
}

async function renderPaywall(services = createServices()) {
  const app = await renderApp(services);
  await app.openScreen("Paywall");
  return app;
}

describe("the offer", () => {
  test("shows a skeleton while the store loads", async () => {
    const services = createServices();
    jest.spyOn(services.billing, "getProducts").mockReturnValue(new Promise(noop));

    await renderPaywall(services);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("has the store's prices and trial length", async () => {
    const services = createServices();
    jest.spyOn(services.billing, "getProducts").mockResolvedValue([
      { id: "monthly", period: "month", displayPrice: "€5.00", price: 5, currencyCode: "EUR", trialDays: 14 },
      { id: "annual", period: "year", displayPrice: "€45.00", price: 45, currencyCode: "EUR", trialDays: 14 },
    ]);

    await renderPaywall(services);

    expect(await screen.findByRole("heading", { name: "Try everything free for 14 days" })).toBeOnTheScreen();
    expect(screen.getByText("Day 12")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Monthly, €5.00 a month" })).not.toBeChecked();
    expect(screen.getByRole("radio", { name: "Annual, €45.00 a year, Save 25%" })).toBeChecked();
  });

  test("states the date and amount of the selected plan's first charge, and that it renews", async () => {
    await renderPaywall();

    await selectOption(/^Monthly/);

    const chargeDate = format(addDays(Date.now(), 7), "d MMMM");
    expect(
      screen.getByText(`Then $9.99 a month from ${chargeDate}. Renews automatically until you cancel.`),
    ).toBeOnTheScreen();
  });

  test("charges today when the trial is already used", async () => {
    await renderPaywall(createServices({ status: "expired" }));

    expect(await screen.findByRole("button", { name: "Subscribe" })).toBeEnabled();
    expect(screen.getByText(/^\$59.99 a year, starting today/)).toBeOnTheScreen();
  });

  test("loads after a retry when the store was unavailable", async () => {
    const { services } = await renderPaywall(createServices({ outcome: "unavailable" }));
    await screen.findByRole("heading", { name: "The store isn’t answering" });
    services.billing.state.setState({ outcome: "purchased" });

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Start free trial" })).toBeEnabled();
  });

  test("omits the trial's timeline while a purchase notice is shown", async () => {
    await renderPaywall(createServices({ outcome: "pending" }));
    await screen.findByText("Day 5");

    await pressButton("Start free trial");

    await screen.findByText(/waiting for approval/);
    expect(screen.queryByText("Day 5")).not.toBeOnTheScreen();
  });

  test("cannot be bought offline", async () => {
    const { services } = await renderPaywall();

    act(() => services.network.isOnline.setState(false));

    expect(await screen.findByRole("button", { name: "Start free trial" })).toBeDisabled();
    expect(screen.getByText("Connect to the internet to subscribe.")).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  test("requests the selected plan", async () => {
    const { services } = await renderPaywall();
    const purchase = jest.spyOn(services.billing, "purchase");
    await selectOption(/^Monthly/);

    await pressButton("Start free trial");

    await screen.findByRole("heading", { name: "You’re all set!" });
    expect(purchase).toHaveBeenCalledWith("dilo_monthly", services.server.user.id);
  });

  test("that succeeds returns to the previous screen after its confirmation", async () => {
    const { account } = await renderPaywall();

    await pressButton("Start free trial");
    await screen.findByRole("heading", { name: "You’re all set!" });
    await pressButton("Continue");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
    expect(account.entitlement.state.getState().isSubscribed).toBe(true);
  });

  test.each([
    ["pending", /waiting for approval/],
    ["cancelled", /haven’t been charged/],
    ["failed", /didn’t go through/],
  ] as const)("that is %s is explained and grants nothing", async (outcome, expectedMessage) => {
    const { account } = await renderPaywall(createServices({ outcome }));

    await pressButton("Start free trial");

    expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
    expect(account.entitlement.state.getState().isSubscribed).toBe(false);
  });

  test("that is approved later completes on return to the foreground", async () => {
    const { services } = await renderPaywall(createServices({ outcome: "pending" }));
    await pressButton("Start free trial");

    services.billing.state.setState({ status: "trial" });
    act(() => services.lifecycle.isForeground.setState(false));
    act(() => services.lifecycle.isForeground.setState(true));

    expect(await screen.findByRole("heading", { name: "You’re all set!" })).toBeOnTheScreen();
  });

  test("that the server could not confirm cannot be repeated", async () => {
    const { services } = await renderPaywall();
    services.server.setHandler(PURCHASE_ROUTE, () => createErrorResponse(503, "service_unavailable"));

    await pressButton("Start free trial");

    expect(await screen.findByRole("alert")).toHaveTextContent(/Your purchase is safe/);
    expect(screen.getByRole("button", { name: "Start free trial" })).toBeDisabled();
  });
});

describe.each(["Start free trial", "Restore purchases"])("a store that hangs after %s", (buttonName) => {
  async function startHangingRequest() {
    const { services } = await renderPaywall(createServices({ outcome: "hanging" }));
    await pressButton(buttonName);
    await screen.findByRole("button", { name: buttonName, busy: true });
    return services;
  }

  test("keeps the button disabled", async () => {
    await startHangingRequest();

    expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
  });

  test("replaces the spinner with a message", async () => {
    await startHangingRequest();

    act(() => jest.advanceTimersByTime(15_000));

    expect(screen.getByRole("alert")).toHaveTextContent(/^Still waiting for the store/);
    expect(screen.getByRole("button", { name: buttonName, busy: false })).toBeEnabled();
  });

  test("unlocks on a late success", async () => {
    const { billing } = await startHangingRequest();
    act(() => jest.advanceTimersByTime(15_000));

    billing.state.setState({ outcome: "purchased", status: "active" });

    expect(await screen.findByRole("heading", { name: "You’re all set!" })).toBeOnTheScreen();
  });

  test("shows no message while its own sheet is open", async () => {
    const { lifecycle } = await startHangingRequest();

    act(() => lifecycle.isActive.setState(false));
    act(() => jest.advanceTimersByTime(20_000));

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});

describe("restoring", () => {
  test("activates the store's subscription", async () => {
    const { services } = await renderPaywall();
    services.billing.state.setState({ status: "active" });

    await pressButton("Restore purchases");

    expect(await screen.findByRole("heading", { name: "You’re all set!" })).toBeOnTheScreen();
  });

  test.each([null, "none", "expired"] as const)("finds nothing when the receipt is %s", async (status) => {
    await renderPaywall(createServices({ status }));

    await pressButton("Restore purchases");

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test.each([
    [400, "invalid_receipt", /^Nothing to restore/],
    [409, "purchase_already_linked", /belongs to another Dilo account/],
    [503, "store_unavailable", /store isn’t answering/],
  ] as const)("explains the response %i %s", async (httpStatus, code, expectedMessage) => {
    const { services } = await renderPaywall();
    services.billing.state.setState({ status: "active" });
    services.server.setHandler(PURCHASE_ROUTE, () => createErrorResponse(httpStatus, code));

    await pressButton("Restore purchases");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
