import CameraOff from "lucide-react-native/icons/camera-off";
import { Platform, ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { StateView } from "@/components/state-view";
import { colours, space } from "@/design/theme";
import { pickPhoto } from "@/services/photo-library";
import { openSystemSettings } from "@/services/system-settings";
import { showToast } from "@/state/toast-store";

/** A job can't be finished without photos, so a camera that won't start always leaves another way. */
export function NoCamera({ isRefused, onRetry, onPicked }) {
  async function chooseFromLibrary() {
    const uri = await pickPhoto().catch(() => showToast("That photo can't be opened. Choose another."));
    if (uri) onPicked(uri);
  }

  return (
    <ScrollView style={styles.cover} contentContainerStyle={styles.content}>
      <StateView
        tone="warning"
        icon={CameraOff}
        title={isRefused ? "The camera isn't allowed" : "The camera won't start"}
        message={isRefused ? "Allow it in settings, or choose a photo." : "Try again, or choose a photo."}
      />
      {isRefused && Platform.OS !== "web" ? (
        <Button variant="secondary" label="Open settings" onPress={openSystemSettings} />
      ) : (
        <Button variant="secondary" label="Try again" onPress={onRetry} />
      )}
      <Button variant="secondary" label="Choose a photo" onPress={chooseFromLibrary} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colours.groundRaised },
  content: { flexGrow: 1, gap: space.xs, padding: space.md },
});
