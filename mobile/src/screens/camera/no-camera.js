import CameraOff from "lucide-react-native/icons/camera-off";
import { Platform, ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { StateView } from "@/components/state-view";
import { colours, space } from "@/design/theme";
import { shootWithCameraApp } from "@/services/photo-picker";
import { openSystemSettings } from "@/services/system-settings";
import { flashToast } from "@/state/toast-store";

/**
 * A job can't be finished without photos, so a camera that won't start leaves another way. It is never the
 * library, since each photo is recorded as taken here and now.
 */
export function NoCamera({ isRefused, onRetry, onPicked }) {
  // On a phone, the camera app needs the same permission.
  const needsSettings = isRefused && Platform.OS !== "web";

  async function openCameraApp() {
    const uri = await shootWithCameraApp().catch(() => flashToast("That won't open either. Call support."));
    if (uri) onPicked(uri);
  }

  return (
    <ScrollView style={styles.cover} contentContainerStyle={styles.content}>
      <StateView
        tone="warning"
        icon={CameraOff}
        title={isRefused ? "The camera isn't allowed" : "The camera won't start"}
        message={isRefused ? "Allow it in settings to take photos." : "Try again, or use the camera app."}
      />
      {needsSettings ? (
        <Button variant="secondary" label="Open settings" onPress={openSystemSettings} />
      ) : (
        <>
          <Button variant="secondary" label="Try again" onPress={onRetry} />
          <Button variant="secondary" label="Use the camera app" onPress={openCameraApp} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colours.groundRaised },
  content: { flexGrow: 1, gap: space.xs, padding: space.md },
});
