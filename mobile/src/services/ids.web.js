// A page on plain HTTP, as in a trial over Wi-Fi, has no crypto.randomUUID. An object URL ends in a UUID.
export function newId() {
  const url = URL.createObjectURL(new Blob());
  URL.revokeObjectURL(url);
  return url.slice(-36);
}
