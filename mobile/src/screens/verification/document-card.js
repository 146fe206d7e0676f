import Camera from "lucide-react-native/icons/camera";
import IdCard from "lucide-react-native/icons/id-card";
import Images from "lucide-react-native/icons/images";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScanFace from "lucide-react-native/icons/scan-face";
import { Image, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { FieldMessage } from "@/components/field-message";
import { ProgressBar } from "@/components/progress-bar";
import { Type } from "@/components/type";
import { colours, radii, space } from "@/design/theme";
import { useMediaSource } from "@/state/queries/media";

export function DocumentCard({ label, hint, isSelfie, upload, onCamera, onLibrary, onRetry }) {
  const Placeholder = isSelfie ? ScanFace : IdCard;
  const uploaded = useMediaSource(upload?.uri ? null : upload?.mediaUrl);
  const source = upload?.uri ? { uri: upload.uri } : uploaded;
  const control = (name, icon, onPress) => (
    <Button
      variant="secondary"
      icon={icon}
      label={name}
      accessibilityLabel={`${name}: ${label}`}
      style={styles.control}
      onPress={onPress}
    />
  );
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View aria-hidden style={styles.thumbnail}>
          {source ? (
            <Image source={source} resizeMethod="resize" style={StyleSheet.absoluteFill} />
          ) : (
            <Placeholder color={colours.violetSoft} size={26} />
          )}
        </View>
        <View style={styles.words}>
          <Type variant="strong">{label}</Type>
          <UploadState label={label} hint={hint} upload={upload} />
        </View>
      </View>
      {upload?.error && upload.uri ? control("Retry", RotateCw, onRetry) : null}
      <View style={styles.controls}>
        {control("Camera", Camera, onCamera)}
        {control("Library", Images, onLibrary)}
      </View>
    </Card>
  );
}

function UploadState({ label, hint, upload }) {
  if (!upload || upload.error) return <FieldMessage error={upload?.error} hint={hint} />;
  if (!upload.mediaUrl) return <ProgressBar value={upload.progress} label={`Uploading: ${label}`} />;
  return (
    <Type aria-live="polite" variant="label" tone="good">
      Uploaded
    </Type>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  top: { flexDirection: "row", alignItems: "center", gap: space.sm },
  thumbnail: {
    width: 72,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.xs,
    backgroundColor: colours.wash,
  },
  words: { flex: 1, gap: space.xxs },
  controls: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  control: { flexGrow: 1 },
});
