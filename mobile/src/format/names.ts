import { splitGraphemes } from "unicode-segmenter/grapheme";

/** The first grapheme of the first two words. Hermes has no Intl.Segmenter. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => [...splitGraphemes(word)][0])
    .join("")
    .toUpperCase();
}

const LEFT_TO_RIGHT_MARK = "\u200e";

/** Text takes its direction from its first letter, so a leading Arabic or Hebrew name would reverse `sentence`. */
export function forceLeftToRight(sentence: string): string {
  return LEFT_TO_RIGHT_MARK + sentence;
}
