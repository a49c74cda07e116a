import { DARK_PALETTE, LIGHT_PALETTE } from "../../mobile/src/theme/palettes";

/** WCAG 2.2 relative luminance. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), "hex"), (byte) => byte / 255).map(
    (channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4),
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors: string[]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("the %s palette", (_name, palette) => {
  test("every text colour reaches 4.5:1 on its backgrounds", () => {
    const pairs = Object.values(palette.tones).flatMap(({ solid, tint }) => [
      [solid, tint],
      [solid, palette.card],
      [solid, palette.page],
      [palette.onSolid, solid],
      [palette.text, tint],
    ]);

    expect(pairs.filter((pair) => calculateContrast(...pair) < 4.5)).toEqual([]);
  });

  test("control borders reach 3:1 on the page", () => {
    expect(calculateContrast(palette.controlBorder, palette.page)).toBeGreaterThanOrEqual(3);
  });
});
