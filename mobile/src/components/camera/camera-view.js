import { useEffect, useImperativeHandle, useState } from "react";
import { AppState, StyleSheet } from "react-native";
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  usePhotoOutput,
} from "react-native-vision-camera";

// iPhones default to HEIC, which the server can't read.
const PHOTO_OPTIONS = { containerFormat: "jpeg", targetResolution: CommonResolutions.QHD_4_3 };
// The list of cameras loads in a moment, and until then looks the same as having none.
const FIND_CAMERA_MILLIS = 4000;

function useIsInFront() {
  const [isInFront, setIsInFront] = useState(AppState.currentState !== "background");
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => setIsInFront(state !== "background"));
    return () => subscription.remove();
  }, []);
  return isInFront;
}

/**
 * The live picture. `ref.takePhoto()` resolves to a JPEG's uri, and `onStatus` hears
 * `{ status: "ready" | "refused" | "unavailable", hasTorch }`.
 */
export function CameraView({ ref, facing, isTorchOn, onStatus }) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice(facing);
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
  const isInFront = useIsInFront();
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: "off" }, {});
      return `file://${filePath}`;
    },
  }));

  useEffect(() => {
    if (hasPermission) return;
    const refuse = () => onStatus({ status: "refused" });
    if (canRequestPermission) requestPermission().then((isGranted) => isGranted || refuse(), refuse);
    else refuse();
  }, [hasPermission, canRequestPermission, requestPermission, onStatus]);

  useEffect(() => {
    if (!hasPermission || device) return;
    const timer = setTimeout(() => onStatus({ status: "unavailable" }), FIND_CAMERA_MILLIS);
    return () => clearTimeout(timer);
  }, [hasPermission, device, onStatus]);

  if (!hasPermission || !device) return null;
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isInFront}
      // A camera that has no torch, or is not running, rejects even "off".
      torchMode={device.hasTorch && isRunning ? (isTorchOn ? "on" : "off") : undefined}
      // The whole of what will be saved is shown, so that no corner of the vehicle is cut off unseen.
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setIsRunning(true);
        onStatus({ status: "ready", hasTorch: device.hasTorch });
      }}
      onStopped={() => setIsRunning(false)}
      // A torch or a focus that fails leaves a running camera usable.
      onError={() => isRunning || onStatus({ status: "unavailable" })}
      style={StyleSheet.absoluteFill}
    />
  );
}
