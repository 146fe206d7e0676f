import { SplashScreen } from "expo-router";
import Wrench from "lucide-react-native/icons/wrench";
import { useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/button";
import { Ground } from "@/components/ground";
import { StateView } from "@/components/state-view";
import { MAX_CONTENT_WIDTH, space } from "@/design/theme";
import { UnopenedSheet } from "@/screens/contact/unopened-sheet";
import { SupportCallButton } from "@/screens/support/support-call-button";

/** Stands outside the usual frame, since the frame or the navigator may be what broke. */
export function CrashScreen({ retry }) {
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);
  return (
    <Ground>
      <SafeAreaView role="main" style={styles.column}>
        <ScrollView contentContainerStyle={styles.content}>
          <StateView
            tone="warning"
            icon={Wrench}
            title="Something went wrong"
            message="Your job, and anything waiting to be sent, are safe on this phone."
          />
          <Button label="Try again" size="job" onPress={retry} />
          <SupportCallButton wide />
        </ScrollView>
      </SafeAreaView>
      <UnopenedSheet />
    </Ground>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, gap: space.sm, padding: space.md },
});
