import { request } from "@/services/http";

import { withStaffToken } from "./desk-api";

export const PHOTOS_KEY = ["photos"];

/** Photos are private, so an image tag can't fetch them by itself. They never change once stored. */
export function photoQuery(mediaUrl) {
  return {
    queryKey: [...PHOTOS_KEY, mediaUrl],
    queryFn: () => withStaffToken((token) => request(mediaUrl, { token, as: "blob" })),
    staleTime: "static",
    refetchInterval: false,
  };
}
