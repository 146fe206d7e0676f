import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { DarkTheme, SplashScreen, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ChooserProvider } from "@/components/chooser";
import { fontFiles } from "@/design/font-files";
import { colours } from "@/design/theme";
import { stopRinging } from "@/services/push-channel";
import { startApp } from "@/state/app/start-app";
import { queryClient } from "@/state/query-client";
import { useSessionStore } from "@/state/session/session-store";

import { GestureRoot } from "./gesture-root";
import { RootStack } from "./root-stack";

const NIGHT_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colours.ground } };

SplashScreen.preventAutoHideAsync();

/** An open app may be beside a sleeping operator, so it takes a touch to show that a ring was heard. */
function noteTouch() {
  stopRinging();
  return false;
}

export function RootLayout() {
  // Should the fonts fail to load, the system's will do.
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isRestored = useSessionStore((session) => session.phase !== "loading");
  const isReady = isRestored && (hasFonts || Boolean(fontError));

  useEffect(() => {
    startApp();
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <GestureRoot style={styles.root} onStartShouldSetResponderCapture={noteTouch}>
      <StatusBar style="light" />
      {/* The router gives a browser insets of zero. */}
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={NIGHT_THEME}>
            <ChooserProvider>{isReady ? <RootStack /> : <></>}</ChooserProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.ground },
});
