const PHONE_NUMBER = /\+?\d(?:[ ()-]{0,2}\d){8,}/g;
const wordsOf = (text) => text.match(/[\p{L}\p{N}]+/gu) ?? [];

/**
 * Takes a customer out of text that has to stay: each word of their `names`, each part of their `addresses`
 * but the `towns`, and any phone number. Case, spacing and punctuation don't matter.
 */
export function redact(text, { names, addresses, towns }) {
  const addressParts = addresses
    .flatMap((address) => address.split(","))
    .filter((part) => !towns.includes(part.trim()));
  const nameParts = names.flatMap((name) => [...name.split(" "), ...wordsOf(name)]);
  const phrases = [...addressParts, ...nameParts]
    .filter((phrase) => wordsOf(phrase).join("").length > 1)
    .flatMap((phrase) => [phrase, phrase.normalize("NFD").replace(/\p{M}/gu, "")])
    .map((phrase) => wordsOf(phrase).join("[^\\p{L}\\p{N}]*"))
    .sort((a, b) => b.length - a.length);
  const withoutNumbers = text.replace(PHONE_NUMBER, "…");
  if (phrases.length === 0) return withoutNumbers;
  const anyPhrase = new RegExp(`(?<![\\p{L}\\p{N}])(?:${phrases.join("|")})(?![\\p{L}\\p{N}])`, "giu");
  return withoutNumbers.replace(anyPhrase, "…");
}
