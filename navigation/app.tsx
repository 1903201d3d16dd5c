import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext } from "@/hooks/use-services";
import { createI18n } from "@/lib/i18n/create-i18n";
import type { AppServices } from "@/services/app-services";

import { createQueryClient } from "./query-client";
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
