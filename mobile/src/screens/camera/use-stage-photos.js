import { PHOTO_LIMITS } from "@recovery/common/rules/job-steps";
import { useState } from "react";

import { guideAt, guideFor, guidesToTake } from "@/screens/camera/photo-guides";
import { addPhoto, retakePhoto } from "@/state/job/job-actions";

/**
 * One stage's photos: `grid` is the props of a `JobPhotoGrid`, and `camera` those of a `CameraScreen` while
 * it is open. The camera stays open from one required photo to the next.
 */
export function useStagePhotos(job, stage) {
  const photos = job.photos.filter((photo) => photo.stage === stage);
  const { min, max } = PHOTO_LIMITS[stage];
  const [isAdding, setIsAdding] = useState(false);
  const [retakingId, setRetakingId] = useState(null);
  const retaking = photos.find(({ id }) => id === retakingId);
  const guide = retaking ? guideFor(retaking, photos) : guideAt(stage, photos.length);

  function close() {
    setIsAdding(false);
    setRetakingId(null);
  }

  async function keep(uri) {
    await (retaking ? retakePhoto(retaking.id, uri) : addPhoto({ stage, uri }));
    if (retaking || photos.length + 1 >= min) close();
  }

  const number = photos.length + 1;
  const subtitle = retaking
    ? "Retake"
    : `Photo ${number} of ${number <= min && min > 1 ? min : `up to ${max}`}`;
  return {
    photos,
    grid: {
      photos,
      toTake: guidesToTake(stage, photos.length),
      onAdd: () => setIsAdding(true),
      onRetake: ({ id }) => setRetakingId(id),
    },
    camera:
      isAdding || retaking
        ? { title: guide.label, subtitle, guide: guide.prompt, onPhoto: keep, onClose: close }
        : null,
  };
}
