import { PHOTO_LIMITS, photosFor } from "@recovery/common/rules/job-steps";
import { useState } from "react";

import { guideAt, guideFor, guidesToTake } from "@/screens/camera/photo-guides";
import { addPhoto, retakePhoto } from "@/state/job/photo-actions";

/**
 * One stage's photos: `grid` is the props of a `JobPhotoGrid`, and `camera` those of a `CameraScreen` while
 * it is open. The camera stays open from one required photo to the next.
 */
export function useStagePhotos(job, stage) {
  const photos = photosFor(job, stage);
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
    if (retaking?.uploadState === "failed") await retakePhoto(retaking.id, uri);
    else await addPhoto({ stage, uri, replaces: retaking?.id });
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
      // Once its step is taken, a photo is part of the record.
      canReplace: stage !== "load" || job.status !== "loaded",
      onAdd: () => setIsAdding(true),
      onRetake: ({ id }) => setRetakingId(id),
    },
    camera:
      isAdding || retaking
        ? { title: guide.label, subtitle, guide: guide.prompt, onPhoto: keep, onClose: close }
        : null,
  };
}
