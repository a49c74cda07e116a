import type * as languageCommon from "@zxcvbn-ts/language-common";

/** What someone would try first against this product. docs/security.md lists them. */
const CONTEXT_WORDS = ["inchstones", "inchstone", "therapist", "terapeuta", "contraseña"];

function extractLetters(text: string): string {
  return text.replace(/\P{L}/gu, "");
}

/** Whether `password`, in any case, is on the list, is `email`, or is a context word with only digits and symbols added. */
export function isCommonPassword(password: string, email: string): boolean {
  const lowercased = password.toLowerCase();
  if (lowercased === email || CONTEXT_WORDS.includes(extractLetters(lowercased))) return true;
  // Loaded at first use, so that it does not delay the server's start. A scan is too quick to need an index.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { dictionary }: typeof languageCommon = require("@zxcvbn-ts/language-common");
  return dictionary["passwords-common"].includes(lowercased);
}
