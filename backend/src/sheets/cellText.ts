import { convertDigitsToAscii, foldSearchText } from "@inchstones/core";

/** No date, value or known label is longer. It also bounds the work of every pattern. */
const MAX_LENGTH = 64;
const ASCII = /^[ -~]*$/;
/** NFKC would turn "1½" into "11⁄2". */
const NON_DECIMAL_NUMERAL = /\p{No}/u;

/** Lower case with ASCII digits and no accents, or undefined for text that can only be prose. */
export function foldCellText(text: string): string | undefined {
  if (text.length > MAX_LENGTH || NON_DECIMAL_NUMERAL.test(text)) return undefined;
  const folded = ASCII.test(text) ? text.toLowerCase() : foldSearchText(convertDigitsToAscii(text));
  // A leading apostrophe is how spreadsheets mark a cell as text.
  return folded
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/^'|\p{Cf}/gu, "")
    .trim();
}
