import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { useState } from "react";
import { Image, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { LaterPhotoTile, NextPhotoTile, PhotoGrid, PhotoTile } from "@/components/photo-grid";
import { Sheet } from "@/components/sheet";
import { Type } from "@/components/type";
import { colours, radii } from "@/design/theme";
import { guideFor } from "@/screens/camera/photo-guides";
import { resendPhoto } from "@/state/job/photo-actions";
import { useJobWrite } from "@/state/job/use-job-write";
import { useMediaSource } from "@/state/queries/media";

/**
 * `toTake` lists the guides of photos still to come. `onRetake(photo)` is offered for a refused photo, and
 * with `canReplace` for any.
 */
export function JobPhotoGrid({ photos, toTake = [], canReplace, onAdd, onRetake }) {
  return (
    <PhotoGrid>
      {photos.map((photo) => (
        <JobPhoto
          key={photo.id}
          photo={photo}
          label={guideFor(photo, photos).label}
          canReplace={canReplace}
          onRetake={onRetake}
        />
      ))}
      {toTake.map(({ label }, index) =>
        index ? (
          <LaterPhotoTile key={label} label={label} />
        ) : (
          <NextPhotoTile key={label} label={label} onPress={onAdd} />
        ),
      )}
    </PhotoGrid>
  );
}

function JobPhoto({ photo, label, canReplace, onRetake }) {
  const [isOpen, setIsOpen] = useState(false);
  const { run } = useJobWrite();
  const uploaded = useMediaSource(photo.localUri ? null : photo.mediaUrl);
  const source = photo.localUri ? { uri: photo.localUri } : uploaded;
  const wasRefused = photo.uploadState === "failed";
  const closeAnd = (act) => () => {
    setIsOpen(false);
    act();
  };
  return (
    <>
      <PhotoTile
        source={source}
        label={label}
        uploadState={photo.uploadState}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {source ? <Image alt={label} source={source} resizeMode="contain" style={styles.whole} /> : null}
        <Type variant="small" tone="soft">
          Taken {formatUkDateTime(photo.takenAt)}
        </Type>
        {wasRefused ? (
          <Button size="job" label="Send again" onPress={closeAnd(() => run(() => resendPhoto(photo.id)))} />
        ) : null}
        {onRetake && (wasRefused || canReplace) ? (
          <Button
            variant="secondary"
            size="job"
            label="Replace photo"
            onPress={closeAnd(() => onRetake(photo))}
          />
        ) : null}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  whole: { width: "100%", aspectRatio: 1, borderRadius: radii.sm, backgroundColor: colours.ground },
});
