import { parseAppLink } from "../links";
import { convertDigitsToAscii } from "./numbers";

export const CODE_LENGTH = 8;
/** Crockford base32. */
export const CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

const MAX_TYPED_LENGTH = 8 * CODE_LENGTH;

/** Removes case, separators and look-alike letters from a typed code, or takes the code from a pasted link. */
export function normalizeCode(input: string): string {
  return convertDigitsToAscii(parseAppLink(input)?.code ?? input.trim().slice(0, MAX_TYPED_LENGTH))
    .toUpperCase()
    .replace(/[\s\u200b-\u200f\u2010-\u2015\u2212-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

/** Formats a normalized code for display, as ABCD-2345. */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}
