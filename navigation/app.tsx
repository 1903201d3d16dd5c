import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext } from "@/hooks/use-services";
import { createI18n } from "@/lib/i18n/create-i18n";
import type { AppServices } from "@/services/app-services";
import type { LifecycleService } from "@/services/lifecycle/lifecycle-service";

import { RootNavigator } from "./root-navigator";
import { StartupLoader } from "./startup-loader";

interface AppProps {
  services: AppServices;
  /** Rendered above every screen, inside all providers. */
  overlay?: ReactNode;
}

export function App({ services, overlay }: AppProps) {
  const [i18n] = useState(() => createI18n(services.languageTag));
  const [queryClient] = useState(() => createQueryClient(services.lifecycle));
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StartupLoader>
                  <RootNavigator overlay={overlay} />
                </StartupLoader>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

function createQueryClient(lifecycle: LifecycleService): QueryClient {
  // Queries reload on return to the foreground, when more words can be due.
  focusManager.setEventListener((setFocused) =>
    lifecycle.isForeground.subscribe((isForeground) => setFocused(isForeground)),
  );
  // Most queries and mutations use the local database, so none of them waits for the network.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false, gcTime: 0 },
      // The cache polls a pending mutation of a closed screen every gcTime, so 0 would be a busy loop.
      mutations: { networkMode: "always", gcTime: 250 },
    },
  });
}
