import { useEffect, useImperativeHandle, useRef } from "react";

const FACING_MODES = { back: "environment", front: "user" };
const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%", objectFit: "contain" };

const trackOf = (video) => video?.srcObject?.getVideoTracks()[0];
const hasTorch = (track) => Boolean(track?.getCapabilities?.().torch);

async function openCamera(facing) {
  const video = { facingMode: FACING_MODES[facing], width: { ideal: 1600 }, height: { ideal: 1200 } };
  return navigator.mediaDevices.getUserMedia({ video });
}

/** The browser's twin of the phone's camera, with the same `ref` and `onStatus`. */
export function CameraView({ ref, facing, isTorchOn, onStatus }) {
  const videoRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current;
      const canvas = document.createElement("canvas");
      Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
      canvas.getContext("2d").drawImage(video, 0, 0);
      return canvas.toDataURL("image/jpeg", 0.9);
    },
  }));

  useEffect(() => {
    const video = videoRef.current;
    let isWanted = true;
    const opening = openCamera(facing).then(
      (stream) => {
        if (isWanted) video.srcObject = stream;
        return stream;
      },
      (error) => {
        if (isWanted) onStatus({ status: error.name === "NotAllowedError" ? "refused" : "unavailable" });
      },
    );
    return () => {
      isWanted = false;
      opening.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, [facing, onStatus]);

  useEffect(() => {
    const track = trackOf(videoRef.current);
    // A torch that won't light leaves the camera usable.
    if (hasTorch(track)) track.applyConstraints({ advanced: [{ torch: isTorchOn }] }).catch(() => {});
  }, [isTorchOn]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={({ target }) => onStatus({ status: "ready", hasTorch: hasTorch(trackOf(target)) })}
      style={FILL}
    />
  );
}
