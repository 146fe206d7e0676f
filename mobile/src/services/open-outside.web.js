/** A tab of its own, since expo-linking would replace the page that is sharing the truck's position. */
export async function openOutside(link) {
  window.open(link, "_blank", "noopener,noreferrer");
  return true;
}
