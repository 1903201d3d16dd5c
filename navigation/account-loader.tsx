import { useQuery } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ErrorState } from "@/components/error-state";
import { Button } from "@/components/ui/button";
import { Skeleton } from "@/components/ui/skeleton";
import { AccountContext } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { useSessionStore } from "@/hooks/use-session";
import { openAccount } from "@/lib/account/account";
import { signOut } from "@/lib/account/sign-out";
import type { User } from "@/lib/api/schema.gen";

import { ThemedContainer } from "./themed-container";

/** Opens the account of `user` and provides it to the children. */
export function AccountLoader({ user, children }: PropsWithChildren<{ user: User }>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const sessionStore = useSessionStore();
  const account = useQuery({
    queryKey: ["account", user.id],
    queryFn: () => openAccount(services, sessionStore, user),
    staleTime: "static",
  });

  if (account.data) return <AccountContext value={account.data}>{children}</AccountContext>;
  return (
    <ThemedContainer>
      <View
        className="flex-1 bg-background px-4"
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
      >
        {account.isError ? (
          <>
            <ErrorState error={account.error} onRetry={() => void account.refetch()} />
            <Button label={t("common.back")} variant="plain" onPress={() => signOut(sessionStore)} />
          </>
        ) : (
          <Skeleton blockHeights={[52, 260, 76, 170]} />
        )}
      </View>
    </ThemedContainer>
  );
}
