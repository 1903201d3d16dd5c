import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";

import { useServices } from "@/hooks/use-services";
import { useSessionStore } from "@/hooks/use-session";
import { startTokenRevocation } from "@/lib/account/sign-out";

import { AccountLoader } from "./account-loader";
import { AccountNavigator } from "./account-navigator";
import { AuthStack } from "./auth-stack";
import { ThemedContainer } from "./themed-container";

export function RootNavigator({ overlay }: { overlay: ReactNode }) {
  const services = useServices();
  const sessionStore = useSessionStore();
  const user = useStore(sessionStore, (state) => state.session?.user);
  useEffect(() => startTokenRevocation(services, sessionStore), [services, sessionStore]);

  if (!user) {
    return (
      <ThemedContainer>
        <AuthStack />
        {overlay}
      </ThemedContainer>
    );
  }
  return (
    <AccountLoader key={user.id} user={user}>
      <AccountNavigator overlay={overlay} />
    </AccountLoader>
  );
}
