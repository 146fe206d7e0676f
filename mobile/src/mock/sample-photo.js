/** Only the browser demo has sample photos. On a phone, every photo is a real one. */
export async function findSamplePhotoMaker() {
  return null;
}
