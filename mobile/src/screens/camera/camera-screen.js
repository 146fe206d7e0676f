import { PhotoCapture } from "@/screens/camera/photo-capture";
import { ScreenFrame } from "@/screens/frame/screen-frame";

/** The camera, in the place of the screen that opened it. */
export function CameraScreen({ title, subtitle, guide, facing, onPhoto, onClose }) {
  return (
    <ScreenFrame title={title} subtitle={subtitle} scroll={false}>
      <PhotoCapture guide={guide} facing={facing} onPhoto={onPhoto} onCancel={onClose} />
    </ScreenFrame>
  );
}
