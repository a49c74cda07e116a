/** A file name can have 255 bytes, and a code point up to 4. */
const MAX_NAME_CODE_POINTS = 50;

/** Names a saved file after its child, as in "inchstones-Robin-2026-03-31.csv" for the `suffix` "2026-03-31.csv". */
export function buildFileName(childName: string, suffix: string): string {
  const shortName = Array.from(childName).slice(0, MAX_NAME_CODE_POINTS).join("");
  // Punctuation is left out, because file systems and file URIs reserve much of it.
  const words = shortName.match(/[\p{L}\p{M}\p{N}\p{So}]+/gu) ?? [];
  return ["inchstones", ...words, suffix].join("-");
}
