import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren } from "react";

import { useServices } from "@/hooks/use-services";
import { SessionStoreContext } from "@/hooks/use-session";
import { loadSessionStore, type SessionStore } from "@/lib/account/session-store";

const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font };

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen visible until the fonts and the stored session are loaded. */
export function StartupLoader({ children }: PropsWithChildren) {
  const { secureStorage } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [sessionStore, setSessionStore] = useState<SessionStore | null>(null);
  const isReady = sessionStore !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadSessionStore(secureStorage).then(setSessionStore);
  }, [secureStorage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? <SessionStoreContext value={sessionStore}>{children}</SessionStoreContext> : null;
}
