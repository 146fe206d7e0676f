/** Upper case, without accents, spaces or punctuation, and with O as 0. */
function fold(text) {
  return text
    .normalize("NFD")
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, "")
    .replaceAll("O", "0");
}

/** Stored with each job, so a change here needs a migration. */
export function searchKeyOf({ customerName, registration }) {
  return `${fold(customerName)} ${fold(registration)}`;
}

/** A job matches when its search key holds every one of these. */
export function searchWordsOf(typed) {
  return [...new Set(typed.split(/[\s,]+/).map(fold))].filter(Boolean);
}
