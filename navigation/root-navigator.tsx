import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useSessionStore } from "@/hooks/use-session";

import { AccountLoader } from "./account-loader";
import { AccountNavigator } from "./account-navigator";
import { AuthStack } from "./auth-stack";
import { ThemedContainer } from "./themed-container";

export function RootNavigator({ overlay }: { overlay: ReactNode }) {
  const user = useStore(useSessionStore(), (state) => state.session?.user);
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
