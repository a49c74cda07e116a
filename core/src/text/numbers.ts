export type NumberParseResult =
  | { status: "ok"; value: number }
  | { status: "blank" }
  | { status: "invalid" }
  /** The separator can be a thousands separator or a decimal mark, as in "1,200". */
  | { status: "ambiguous"; asInteger: number; asDecimal: number };

/** Code point of zero in each decimal script that phone keyboards offer. NFKC folds full-width digits. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1810,
];

export function convertDigitsToAscii(text: string): string {
  return Array.from(text.normalize("NFKC"), (character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
    return zero === undefined ? character : String(codePoint - zero);
  }).join("");
}

const BIDI_MARKS = /[\u061c\u200e\u200f]/g;
const PERCENT_SIGN = /^[%٪]|[%٪]$/;
const PLUS_SIGN = /^\+(?=[\d.,٫])/;
const AMBIGUOUS_SEPARATOR = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_INTEGER = /^-?[1-9]\d{0,2}([ '’٬.,])\d{3}(\1\d{3})*$/;
const DECIMAL = /^-?(\d+[.,٫]?\d*|[.,٫]\d+)$/;
/** NFKC would turn "2²" into "22". */
const NON_DECIMAL_NUMERAL = /\p{No}/u;
const MAX_INPUT_LENGTH = 64;

/** Parses a typed number with either decimal mark, an optional percent sign and digits of any script. */
export function parseTypedNumber(input: string): NumberParseResult {
  if (input.length > MAX_INPUT_LENGTH || NON_DECIMAL_NUMERAL.test(input)) return { status: "invalid" };
  const trimmed = convertDigitsToAscii(input).replace(BIDI_MARKS, "").trim();
  if (trimmed === "") return { status: "blank" };

  const text = trimmed.replace(PERCENT_SIGN, "").replace(PLUS_SIGN, "").replace("−", "-").trim();
  const asInteger = Number(text.replace(/[^\d-]/g, ""));
  const asDecimal = Number(text.replace(/[,٫]/, "."));
  if (AMBIGUOUS_SEPARATOR.test(text)) return { status: "ambiguous", asInteger, asDecimal };
  if (GROUPED_INTEGER.test(text)) return { status: "ok", value: asInteger };
  if (DECIMAL.test(text)) return { status: "ok", value: asDecimal };
  return { status: "invalid" };
}

/** For a fraction typed into a percent field (0.8), returns the percent that it may mean (80). */
export function suggestPercentForFraction(value: number): number | null {
  return value > 0 && value < 1 ? Number((value * 100).toPrecision(12)) : null;
}
