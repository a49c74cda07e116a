const HEX_DIGITS = "0123456789abcdef";
/** The index in the text of each byte's first digit. */
const DIGIT_INDEXES = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];
const charCodes = [...Buffer.from("00000000-0000-0000-0000-000000000000")];

/** Formats the 16 bytes at `offset`. One string from character codes costs half as much as a concatenation. */
export function formatUuid(view: DataView, offset: number): string {
  DIGIT_INDEXES.forEach((digitIndex, byteIndex) => {
    const byte = view.getUint8(offset + byteIndex);
    charCodes[digitIndex] = HEX_DIGITS.charCodeAt(byte >> 4);
    charCodes[digitIndex + 1] = HEX_DIGITS.charCodeAt(byte & 0x0f);
  });
  return String.fromCharCode(...charCodes);
}
