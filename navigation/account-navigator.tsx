import { useEffect, type ReactNode } from "react";

import { useAccount, useUser } from "@/hooks/use-account";
import { useDatabaseInvalidation } from "@/hooks/use-database-query";
import { useInterfaceLang } from "@/hooks/use-interface-lang";
import { useReminderUpdates } from "@/hooks/use-reminder-updates";
import { useServices } from "@/hooks/use-services";
import { useSessionStore } from "@/hooks/use-session";
import { useWidgetUpdates } from "@/hooks/use-widget-updates";
import { startBackgroundUpdates } from "@/lib/account/background-updates";

import { AccountStack } from "./account-stack";
import { ThemedContainer } from "./themed-container";

/** The signed-in app, and the work that continues on every one of its screens. */
export function AccountNavigator({ overlay }: { overlay: ReactNode }) {
  const account = useAccount();
  const services = useServices();
  const sessionStore = useSessionStore();
  const { appearance } = useUser();
  const interfaceLang = useInterfaceLang();

  // The server writes emails and explanations in the interface language.
  useEffect(() => {
    const { profile } = account;
    if (profile.state.getState().user.interfaceLang !== interfaceLang) profile.update({ interfaceLang });
  }, [account, interfaceLang]);
  useEffect(() => void sessionStore.setState({ appearance }), [sessionStore, appearance]);
  useEffect(() => startBackgroundUpdates(account, services, sessionStore), [account, services, sessionStore]);
  useDatabaseInvalidation();
  useReminderUpdates();
  useWidgetUpdates();

  return (
    <ThemedContainer>
      <AccountStack />
      {overlay}
    </ThemedContainer>
  );
}
