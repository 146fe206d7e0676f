import { useQuery } from "@tanstack/react-query";

import { authorisedImageSource } from "@/services/media-source";

/** An `<Image source>` for a private photo, or null until there is one. */
export function useMediaSource(mediaUrl) {
  const { data } = useQuery({
    queryKey: ["media", mediaUrl],
    queryFn: () => authorisedImageSource(mediaUrl),
    enabled: Boolean(mediaUrl),
    staleTime: "static",
  });
  return data ?? null;
}
