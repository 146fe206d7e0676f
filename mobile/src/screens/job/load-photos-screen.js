import { PHOTO_LIMITS } from "@recovery/common/rules/job-steps";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Type } from "@/components/type";
import { CameraScreen } from "@/screens/camera/camera-screen";
import { JobPhotoGrid } from "@/screens/camera/job-photo-grid";
import { useStagePhotos } from "@/screens/camera/use-stage-photos";
import { ScreenFrame } from "@/screens/frame/screen-frame";
import { LoadedButton } from "@/screens/job/loaded-button";
import { returnToJob, useJobInHand } from "@/screens/job/use-job-in-hand";

const { min, max } = PHOTO_LIMITS.load;

export function LoadPhotosScreen() {
  const job = useJobInHand();
  return job ? <LoadPhotos job={job} /> : null;
}

function LoadPhotos({ job }) {
  const { photos, grid, camera } = useStagePhotos(job, "load");
  if (camera) return <CameraScreen {...camera} />;
  return (
    <ScreenFrame
      back={returnToJob}
      title="Load photos"
      subtitle={
        photos.length < min ? `${photos.length} of ${min} taken` : `${photos.length} taken, ${max} at most`
      }
      footer={
        job.status === "arrived" ? (
          <LoadedButton job={job} onLoaded={returnToJob} />
        ) : (
          <Button size="job" label="Back to the job" onPress={returnToJob} />
        )
      }
    >
      <Type tone="soft">Front, rear, left, right, then damage close-ups. They protect you from a claim.</Type>
      {photos.some(({ uploadState }) => uploadState === "failed") ? (
        <Banner tone="danger" title="A photo could not be sent" message="Tap it to take it again." />
      ) : null}
      <JobPhotoGrid {...grid} />
    </ScreenFrame>
  );
}
