import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import X from "lucide-react-native/icons/x";
import { useEffect, useRef, useState } from "react";
import { BackHandler, Image, Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { CameraView } from "@/components/camera/camera-view";
import { ShutterButton } from "@/components/camera/shutter-button";
import { SquareButton } from "@/components/square-button";
import { Type } from "@/components/type";
import { useIsTextLarge } from "@/design/large-text";
import { colours, radii, space } from "@/design/theme";
import { findSamplePhotoMaker } from "@/mock/sample-photo";
import { NoCamera } from "@/screens/camera/no-camera";
import { useUnpinnedTitle } from "@/screens/frame/frame-title";
import { feelTap } from "@/services/haptics";
import { useJobWrite } from "@/state/job/use-job-write";
import { flashToast } from "@/state/toast-store";

const STARTING = { status: "starting" };

/** Camera, torch, preview and retake. It fills its parent, and stays on the preview if `onPhoto` rejects. */
export function PhotoCapture({ guide, facing = "back", onPhoto, onCancel }) {
  const camera = useRef(null);
  const [{ status, hasTorch }, setCameraStatus] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isShooting, setIsShooting] = useState(false);
  const [shot, setShot] = useState(null);
  const title = useUnpinnedTitle();
  const isTextLarge = useIsTextLarge();
  const makeSample = useSamplePhoto();
  const saving = useJobWrite();
  const hasNoCamera = status === "refused" || status === "unavailable";

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (shot) setShot(null);
      else onCancel();
      return true;
    });
    return () => subscription.remove();
  }, [shot, onCancel]);

  async function shoot() {
    feelTap();
    setIsShooting(true);
    try {
      setShot(await camera.current.takePhoto());
    } catch {
      flashToast("The camera didn't take that one. Try again.");
    } finally {
      setIsShooting(false);
    }
  }

  function restartCamera() {
    setCameraStatus(STARTING);
    setAttempt(attempt + 1);
  }

  async function keep() {
    if (await saving.run(() => onPhoto(shot))) setShot(null);
  }

  return (
    <View style={styles.capture}>
      {title}
      <Type aria-live="polite" variant="strong" style={styles.guide}>
        {shot ? "Is it sharp and bright enough?" : guide}
      </Type>
      <View style={styles.picture}>
        <CameraView
          key={attempt}
          ref={camera}
          facing={facing}
          isTorchOn={isTorchOn}
          onStatus={setCameraStatus}
        />
        {hasNoCamera && !shot ? (
          <NoCamera isRefused={status === "refused"} onRetry={restartCamera} onPicked={setShot} />
        ) : null}
        {shot ? (
          <Image alt="The photo just taken" source={{ uri: shot }} resizeMode="contain" style={styles.shot} />
        ) : null}
      </View>
      {shot ? (
        <View style={isTextLarge ? styles.stacked : styles.controls}>
          <Button
            variant="secondary"
            size="job"
            icon={RotateCcw}
            label="Retake"
            onPress={() => setShot(null)}
          />
          <Button size="job" label="Use photo" busy={saving.busy} onPress={keep} />
        </View>
      ) : (
        <View style={styles.controls}>
          <SquareButton icon={X} label="Close" accessibilityLabel="Close camera" onPress={onCancel} />
          {makeSample && status !== "ready" ? (
            <Button size="job" label="Use a sample photo" onPress={() => setShot(makeSample())} />
          ) : null}
          {status === "ready" || (!hasNoCamera && !makeSample) ? (
            <>
              <ShutterButton busy={isShooting || status !== "ready"} onPress={shoot} />
              <SquareButton
                icon={isTorchOn ? FlashlightOff : Flashlight}
                label="Torch"
                accessibilityLabel={isTorchOn ? "Torch off" : "Torch on"}
                disabledReason={hasTorch ? null : "This camera has no torch"}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            </>
          ) : null}
        </View>
      )}
    </View>
  );
}

/** In the browser demo, a function that makes a labelled sample photo. Null everywhere else. */
function useSamplePhoto() {
  const [makePhoto, setMakePhoto] = useState(null);
  useEffect(() => {
    findSamplePhotoMaker().then((maker) => maker && setMakePhoto(() => maker));
  }, []);
  return makePhoto;
}

const styles = StyleSheet.create({
  capture: { flex: 1, gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  guide: { textAlign: "center" },
  picture: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colours.edgeStrong,
    backgroundColor: colours.textOnBright,
  },
  shot: { position: "absolute", inset: 0, backgroundColor: colours.textOnBright },
  // Retake and Use photo leave the middle clear, so a double tap on the shutter presses neither.
  controls: {
    minHeight: 76,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
  // The harmless one takes the shutter's place.
  stacked: { flexDirection: "column-reverse", gap: space.xs },
});
