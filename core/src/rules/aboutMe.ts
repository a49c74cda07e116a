import { convertDigitsToAscii } from "../text/numbers";
import type { AboutMeFields } from "../validators/aboutMe";

export const EMPTY_ABOUT_ME: AboutMeFields = {
  allergies: "",
  seizures: "",
  runningOff: "",
  otherSafety: "",
  communication: "",
  upsets: "",
  calms: "",
  loves: "",
  contacts: [],
};

/** A `tel:` URL for the first number in `phone`, which may also hold words, an extension or a second number. */
export function buildDialUrl(phone: string): string {
  // In "+44 (0)20", the zero is dialled only without the country code.
  const text = convertDigitsToAscii(phone).replace(/(\+\d+\s*)\(0\)/, "$1");
  const [number = ""] = /\+?\d[\d\s().\-–]*/.exec(text) ?? [];
  return `tel:${number.replace(/[^\d+]/g, "")}`;
}
