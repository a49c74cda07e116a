import { buildDialUrl } from "@inchstones/core";

test.each([
  ["07700 900123", "tel:07700900123"],
  ["+44 (0)20 7946-0000", "tel:+442079460000"],
  ["(202) 555.0100 ext 12", "tel:2025550100"],
  ["555 0100 / 555 0101", "tel:5550100"],
  ["٥٥٥ ٠١٠٠", "tel:5550100"],
])("%s dials %s", (phone, expected) => {
  expect(buildDialUrl(phone)).toBe(expected);
});
