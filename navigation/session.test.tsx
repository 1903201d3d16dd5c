import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { setBackgroundColorAsync } from "expo-system-ui";

import { TEST_TOKEN } from "@/test/fakes/fake-server";
import { pressButton, renderApp, renderSignedOutApp } from "@/test/render-app";
import { palettes } from "@/theme.config";

import { App } from "./app";

jest.mock("expo-system-ui", () => ({ setBackgroundColorAsync: jest.fn() }));

async function signOut() {
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  await pressButton("Sign out, learner@example.com");
  await userEvent.press(screen.getByLabelText("Sign out"));
  await screen.findByRole("button", { name: "Create account" });
}

describe("a sign-out", () => {
  async function signOutOffline() {
    const { services } = await renderApp();
    act(() => services.network.isOnline.setState(false));
    await signOut();
    return services;
  }

  test("revokes the token and removes it from the phone", async () => {
    const { services } = await renderApp();

    await signOut();

    await waitFor(() => expect(services.secureStorage.items.get("session")).not.toContain(TEST_TOKEN));
    expect(services.server.listRequestBodies("POST /auth/sign-out")).toHaveLength(1);
  });

  test("that was made offline reaches the server on reconnection", async () => {
    const services = await signOutOffline();

    await act(async () => services.network.isOnline.setState(true));

    await waitFor(() => expect(services.server.listRequestBodies("POST /auth/sign-out")).toHaveLength(1));
  });

  test("that was made offline reaches the server at the next launch", async () => {
    const services = await signOutOffline();
    screen.unmount();
    services.network.isOnline.setState(true);

    await renderSignedOutApp(services);

    await waitFor(() => expect(services.server.listRequestBodies("POST /auth/sign-out")).toHaveLength(1));
  });
});

describe("the dark appearance on a light phone", () => {
  const setBackgroundColor = jest.mocked(setBackgroundColorAsync);
  const listBackgroundColors = () => [...new Set(setBackgroundColor.mock.calls.flat())];

  async function renderDarkApp() {
    const { account, services } = await renderApp();
    await act(async () => account.profile.update({ appearance: "dark" }));
    setBackgroundColor.mockClear();
    return services;
  }

  test("applies from the first screen of a launch", async () => {
    const services = await renderDarkApp();
    screen.unmount();

    render(<App services={services} />);

    await screen.findByRole("tab", { name: "Home" });
    expect(listBackgroundColors()).toEqual([palettes.dark.background]);
  });

  test("remains after a sign-out", async () => {
    await renderDarkApp();

    await signOut();

    expect(listBackgroundColors()).toEqual([palettes.dark.background]);
  });
});
