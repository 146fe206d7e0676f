// Photos wait in IndexedDB. Their address is `<object URL>#<name>`, and only the name outlives a reload.
const STORE = "photos";

export function nameOfPhoto(uri) {
  return uri.split("#").pop();
}

const addressOf = (blob, name) => `${URL.createObjectURL(blob)}#${name}`;

function inStore(mode, act) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open("recovery");
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, mode);
      const request = act(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

export function listStoredPhotos() {
  return inStore("readonly", (store) => store.getAllKeys());
}

async function blobAt(uri) {
  return (await fetch(uri)).blob();
}

export async function sizeOfPhoto(uri) {
  return (await blobAt(uri)).size;
}

export async function storePhoto(uri, name) {
  const blob = await blobAt(uri);
  await inStore("readwrite", (store) => store.put(blob, name));
  return addressOf(blob, name);
}

export async function findStoredPhoto(uri) {
  const blob = await inStore("readonly", (store) => store.get(nameOfPhoto(uri)));
  return blob ? addressOf(blob, nameOfPhoto(uri)) : null;
}

export async function removeStoredPhoto(uri) {
  await inStore("readwrite", (store) => store.delete(nameOfPhoto(uri)));
}

export async function readStoredPhoto(uri) {
  return new Uint8Array(await (await blobAt(uri)).arrayBuffer());
}

export async function isPhotoStored(uri) {
  return (await inStore("readonly", (store) => store.count(nameOfPhoto(uri)))) > 0;
}
