import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";

export const CommonResolutions = { QHD_4_3: { width: 1920, height: 2560 } };

/** The phone's camera: its `permission`, the `answer` to the prompt, and whether it `hasTorch` or `isBroken`. */
export const cameraHardware = {};
export const capturePhotoToFile = jest.fn();

export function useCameraPermission() {
  const [status, setStatus] = useState(cameraHardware.permission);
  const requestPermission = useCallback(async () => {
    Object.assign(cameraHardware, { permission: cameraHardware.answer });
    setStatus(cameraHardware.answer);
    return cameraHardware.answer === "authorized";
  }, []);
  return {
    hasPermission: status === "authorized",
    canRequestPermission: status === "not-determined",
    requestPermission,
  };
}

export const useCameraDevice = (position) => ({ position, hasTorch: cameraHardware.hasTorch });
export const usePhotoOutput = (options) => ({ options, capturePhotoToFile });

export function Camera(props) {
  const announceStarted = useEffectEvent(() =>
    cameraHardware.isBroken ? props.onError(new Error("No session")) : props.onStarted(),
  );
  useEffect(() => {
    if (props.isActive) announceStarted();
  }, [props.isActive]);
  return <View testID="camera" {...props} />;
}

export function resetFake() {
  Object.assign(cameraHardware, {
    permission: "not-determined",
    answer: "authorized",
    hasTorch: true,
    isBroken: false,
  });
  // Like the library, this gives a bare path with no file:// in front.
  capturePhotoToFile.mockReset().mockImplementation(async () => ({
    filePath: `/cache/shot-${capturePhotoToFile.mock.calls.length}.jpg`,
  }));
}
