import { deburr } from "es-toolkit";

/** Lower case without accents, strokes or ligatures, so that "Łucja" and "lucja" are equal. */
export function foldSearchText(text: string): string {
  // A Greek sigma has another form at the end of a word, and so at the end of a partly typed one.
  return deburr(text.normalize("NFKD")).toLowerCase().replaceAll("ς", "σ").replaceAll("’", "'");
}

/** True if `text` contains every word of `query`, after both are folded. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldSearchText(text);
  return foldSearchText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
