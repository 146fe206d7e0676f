import { useQuery } from "@tanstack/react-query";
import { Hourglass, ImageOff } from "lucide-react";
import { useCallback, useState } from "react";

import { Modal } from "@/components/ui/modal";
import { request } from "@/services/http";

import { withStaffToken } from "../queries/desk-api";
import "./private-photo.css";

/** Photos are private, so an image tag can't fetch them by itself. They never change once stored. */
export function photoQuery(mediaUrl) {
  return {
    queryKey: ["photos", mediaUrl],
    queryFn: () => withStaffToken((token) => request(mediaUrl, { token, as: "blob" })),
    staleTime: "static",
    refetchInterval: false,
  };
}

export function PhotoGrid({ large = false, children }) {
  return (
    <div className="photo-grid" data-large={large}>
      {children}
    </div>
  );
}

/** A photo that opens large. With no `mediaUrl`, it has been taken but is still on the operator's phone. */
export function PrivatePhoto({ mediaUrl, label, caption }) {
  return (
    <figure className="photo">
      {mediaUrl ? (
        <StoredPhoto mediaUrl={mediaUrl} label={label} />
      ) : (
        <div className="photo-tile muted">
          <Hourglass size={20} aria-hidden />
          Still to come
        </div>
      )}
      <figcaption className="muted">
        <strong>{label}</strong>
        {caption}
      </figcaption>
    </figure>
  );
}

function StoredPhoto({ mediaUrl, label }) {
  const { data: bytes, isError, refetch } = useQuery(photoQuery(mediaUrl));
  const [isLarge, setIsLarge] = useState(false);

  if (isError) {
    return (
      <button type="button" className="photo-tile muted" onClick={() => refetch()}>
        <ImageOff size={20} aria-hidden />
        Not loaded. Try again
      </button>
    );
  }
  if (!bytes) return <div className="photo-tile muted">Loading…</div>;
  return (
    <>
      <button
        type="button"
        className="photo-tile"
        aria-label={`Enlarge ${label}`}
        onClick={() => setIsLarge(true)}
      >
        <BlobImage bytes={bytes} alt={label} />
      </button>
      {isLarge && (
        <Modal title={label} wide onClose={() => setIsLarge(false)}>
          <BlobImage className="photo-large" bytes={bytes} alt={label} />
        </Modal>
      )}
    </>
  );
}

function BlobImage({ bytes, ...imageProps }) {
  const show = useCallback(
    (image) => {
      const url = URL.createObjectURL(bytes);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [bytes],
  );
  return <img ref={show} {...imageProps} />;
}
