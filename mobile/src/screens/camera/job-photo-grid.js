import { formatUkDateTime } from "@recovery/common/rules/uk-time";
import { useState } from "react";
import { Image, StyleSheet } from "react-native";

import { LaterPhotoTile, NextPhotoTile, PhotoGrid, PhotoTile } from "@/components/photo-grid";
import { Sheet } from "@/components/sheet";
import { Type } from "@/components/type";
import { colours, radii } from "@/design/theme";
import { guideFor } from "@/screens/camera/photo-guides";
import { useMediaSource } from "@/state/queries/media";

/** `toTake` lists the guides of photos still to come. A refused photo calls `onRetake(photo)`. */
export function JobPhotoGrid({ photos, toTake = [], onAdd, onRetake }) {
  return (
    <PhotoGrid>
      {photos.map((photo) => (
        <JobPhoto key={photo.id} photo={photo} label={guideFor(photo, photos).label} onRetake={onRetake} />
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

function JobPhoto({ photo, label, onRetake }) {
  const [isOpen, setIsOpen] = useState(false);
  const uploaded = useMediaSource(photo.localUri ? null : photo.mediaUrl);
  const source = photo.localUri ? { uri: photo.localUri } : uploaded;
  const needsRetaking = photo.uploadState === "failed" && onRetake;
  return (
    <>
      <PhotoTile
        source={source}
        label={label}
        uploadState={photo.uploadState}
        onPress={() => (needsRetaking ? onRetake(photo) : setIsOpen(true))}
      />
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        {source ? <Image alt={label} source={source} resizeMode="contain" style={styles.whole} /> : null}
        <Type variant="small" tone="soft">
          Taken {formatUkDateTime(photo.takenAt)}
        </Type>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  whole: { width: "100%", aspectRatio: 1, borderRadius: radii.sm, backgroundColor: colours.ground },
});
