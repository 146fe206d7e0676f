import { useEffect, useState } from "react";

import { findSamplePhotoMaker } from "@/mock/sample-photo";

/** In the browser demo, a function that makes a labelled sample photo. Null everywhere else. */
export function useSamplePhoto() {
  const [makePhoto, setMakePhoto] = useState(null);
  useEffect(() => {
    findSamplePhotoMaker().then((maker) => maker && setMakePhoto(() => maker));
  }, []);
  return makePhoto;
}
