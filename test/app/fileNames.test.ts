import fc from "fast-check";
import { buildFileName } from "../../mobile/src/format/fileNames";

test.each([
  ["Robin", "inchstones-Robin-2026-03-31.csv"],
  ["Łucja (Anna Nowak)", "inchstones-Łucja-Anna-Nowak-2026-03-31.csv"],
  ["अनन्या", "inchstones-अनन्या-2026-03-31.csv"],
  ["🐣", "inchstones-🐣-2026-03-31.csv"],
  ["Sam/Sammy?", "inchstones-Sam-Sammy-2026-03-31.csv"],
])("the file of %s is %s", (childName, expected) => {
  expect(buildFileName(childName, "2026-03-31.csv")).toBe(expected);
});

test("any child's name gives a valid file name", () => {
  const nameArbitrary = fc.oneof(fc.string(), fc.string({ unit: "grapheme", minLength: 80 }));
  const property = fc.property(nameArbitrary, (childName) => {
    const fileName = buildFileName(childName, "2026-03-31.json");

    expect(fileName).not.toMatch(/[\\/:*?"<>|#%\s\p{Cc}]/u);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  fc.assert(property, { seed: 1 });
});
