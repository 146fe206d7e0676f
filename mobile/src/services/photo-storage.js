// Where photos wait. The camera, picker and manipulator all write to folders that the system purges.
import { Directory, File, Paths } from "expo-file-system";

const FOLDER = "photos";

/** Photos are found by name, since iOS moves the documents folder when the app is updated. */
export function nameOfPhoto(uri) {
  return uri.split("/").pop();
}

const storedFile = (uri) => new File(Paths.document, FOLDER, nameOfPhoto(uri));

export async function listStoredPhotos() {
  const folder = new Directory(Paths.document, FOLDER);
  return folder.exists ? folder.list().map(({ uri }) => nameOfPhoto(uri)) : [];
}

export async function sizeOfPhoto(uri) {
  return new File(uri).size;
}

export async function storePhoto(uri, name) {
  new Directory(Paths.document, FOLDER).create({ idempotent: true, intermediates: true });
  const target = storedFile(name);
  await new File(uri).move(target);
  return target.uri;
}

/** The present address of a photo that was kept in an earlier run, or null if it has gone. */
export async function findStoredPhoto(uri) {
  const file = storedFile(uri);
  return file.exists ? file.uri : null;
}

export async function removeStoredPhoto(uri) {
  const file = storedFile(uri);
  if (file.exists) file.delete();
}

export async function readStoredPhoto(uri) {
  return storedFile(uri).bytes();
}

export async function isPhotoStored(uri) {
  return storedFile(uri).exists;
}
