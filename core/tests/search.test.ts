import fc from "fast-check";
import { matchesSearch } from "../src";

test.each([
  ["Zoë Müller", " muller ZOE "],
  ["Łucja", "Lucja"],
  ["Søren Straße", "soren strasse"],
  ["Đặng", "dang"],
  ["Işık", "ISIK"],
  ["O’Brien", "o'brien"],
  ["Ελένη", "ελενη"],
  ["Κώστας", "ΚΩΣ"],
])("%s is found by %j", (name, query) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test("a search needs every word", () => {
  expect(matchesSearch("Zoë Müller", "zoe smith")).toBe(false);
});

test("any text is found by its own beginning", () => {
  const text = fc.string({ unit: "grapheme" });

  fc.assert(
    fc.property(text, text, (start, rest) => {
      expect(matchesSearch(start + rest, start)).toBe(true);
    }),
    { seed: 1 },
  );
});
