import { CommonActions, useNavigation } from "@react-navigation/native";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { invariant } from "es-toolkit";
import { createRef, useContext, useImperativeHandle, type Ref } from "react";
import initSqlJs from "sql.js";

import { AccountContext } from "@/hooks/use-account";
import type { Account } from "@/lib/account/account";
import { loadSessionStore } from "@/lib/account/session-store";
import { App } from "@/navigation/app";
import type { StackParams } from "@/navigation/routes";

import { TEST_TOKEN } from "./fakes/fake-server";
import { createTestDatabase } from "./fakes/sqljs-database";
import { createTestServices, type TestServices } from "./test-services";

// Compiling SQLite takes real time, which waitFor does not wait for under fake timers.
beforeAll(() => initSqlJs());

// With real timers, the navigators, lists and queries would update their state outside act().
beforeEach(() => jest.useFakeTimers());

interface AppHandle {
  account: Account;
  openScreen<Name extends keyof StackParams>(name: Name, params?: StackParams[Name]): Promise<void>;
}

/** Opens the database that `renderApp(services)` will use, to arrange its rows first. */
export async function openTestDatabase(services: TestServices) {
  return createTestDatabase({ connection: await services.database.openConnection(services.server.user.id) });
}

/** Renders the whole app, signed in, and waits for its first sync. */
export async function renderApp(services = createTestServices()) {
  const sessionStore = await loadSessionStore(services.secureStorage);
  sessionStore.setState({ session: { token: TEST_TOKEN, user: services.server.user } });

  const handleRef = createRef<AppHandle | null>();
  render(<App services={services} overlay={<AppHandleProvider ref={handleRef} />} />);
  const handle = await waitFor(() => {
    invariant(handleRef.current, "the account is not open");
    return handleRef.current;
  });
  await waitForSync(handle.account);
  return { ...handle, services };
}

export async function renderSignedOutApp(services = createTestServices()) {
  render(<App services={services} />);
  await screen.findByRole("heading");
  return { services };
}

export async function waitForSync(account: Account) {
  await act(() => Promise.allSettled([account.sync.syncNow()]));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}

export async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

function AppHandleProvider({ ref }: { ref: Ref<AppHandle | null> }) {
  const account = useContext(AccountContext);
  const navigation = useNavigation();
  const openScreen: AppHandle["openScreen"] = (name, params) =>
    act(async () => navigation.dispatch(CommonActions.navigate(name, params)));
  useImperativeHandle<AppHandle | null, AppHandle | null>(ref, () => account && { account, openScreen });
  return null;
}
