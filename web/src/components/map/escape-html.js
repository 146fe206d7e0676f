/** Leaflet takes labels as HTML, and a plate or a town name must stay text. */
export function escapeHtml(text) {
  return Object.assign(document.createElement("span"), { textContent: text }).innerHTML;
}
