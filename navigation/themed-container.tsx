import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme as nativeColorScheme } from "nativewind";
import { useEffect, type PropsWithChildren } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";

import { ErrorState } from "@/components/error-state";
import { ToastProvider } from "@/components/toast-provider";
import { ThemeScope } from "@/components/ui/theme-scope";
import { useSessionStore } from "@/hooks/use-session";
import { palettes } from "@/theme.config";

/** The navigation container in the colors of the stored appearance. */
export function ThemedContainer({ children }: PropsWithChildren) {
  const appearance = useStore(
    useSessionStore(),
    (state) => state.appearance ?? state.session?.user.appearance ?? "system",
  );
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = appearance === "system" ? systemColorScheme : appearance;
  const isDark = colorScheme === "dark";
  const { background } = palettes[colorScheme];

  // The keyboard and system dialogs follow the native color scheme.
  useEffect(() => nativeColorScheme.set(appearance), [appearance]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeScope colorScheme={colorScheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <ErrorBoundary FallbackComponent={RenderErrorState}>
        <ToastProvider>
          <NavigationContainer
            theme={{ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }}
          >
            {children}
          </NavigationContainer>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeScope>
  );
}

function RenderErrorState({ error, resetErrorBoundary }: FallbackProps) {
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}
