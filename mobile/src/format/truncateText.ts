import { splitGraphemes } from "unicode-segmenter/grapheme";

/** `text` on one line, cut to `maxLength` graphemes. */
export function truncateText(text: string, maxLength: number): string {
  const graphemes = [...splitGraphemes(text.replace(/\s+/g, " "))];
  return graphemes.length > maxLength
    ? `${graphemes.slice(0, maxLength).join("").trimEnd()}…`
    : graphemes.join("");
}
