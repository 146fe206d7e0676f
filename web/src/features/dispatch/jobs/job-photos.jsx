import { formatCoordinates } from "@recovery/common/rules/distance";
import { labelOf } from "@recovery/common/rules/typed-text";
import { formatUkDateTime } from "@recovery/common/rules/uk-time";

import { PhotoGrid, PrivatePhoto } from "../components/private-photo";
import { ClockTime } from "../components/times";

const STAGE_LABELS = { load: "Load", delivery: "Delivery", problem: "Problem" };
const DISCARDS = { replaced: "replaced", beforeLoading: "taken before loading" };

/** `asEvidence` captions each photo with its full date, its place and who took it. */
export function JobPhotos({ photos, asEvidence = false }) {
  if (photos.length === 0) return <p className="muted">No photos have been taken.</p>;
  const numberOf = (photo) => photos.filter(({ stage }) => stage === photo.stage).indexOf(photo) + 1;
  return (
    <PhotoGrid large={asEvidence}>
      {photos.map((photo) => (
        <PrivatePhoto
          key={photo.id}
          mediaUrl={photo.mediaUrl}
          label={`${labelOf(STAGE_LABELS, photo.stage)} photo ${numberOf(photo)}`}
          caption={
            <>
              {asEvidence ? <Evidence photo={photo} /> : <ClockTime at={photo.takenAt} />}
              {photo.discarded && <span>Not proof: {labelOf(DISCARDS, photo.discarded)}</span>}
            </>
          }
        />
      ))}
    </PhotoGrid>
  );
}

function Evidence({ photo }) {
  return (
    <>
      <span>{formatUkDateTime(photo.takenAt)}</span>
      <span>{photo.lat == null ? "No position recorded" : formatCoordinates(photo)}</span>
      <span>Taken by {photo.operatorName}</span>
    </>
  );
}
