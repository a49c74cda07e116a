import fc from "fast-check";
import { buildAppLink, CODE_ALPHABET, codeField } from "../src";

const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 8, maxLength: 8 });
const kinds = fc.constantFrom("invite", "sign-in");

describe.each([
  ["an app link", buildAppLink],
  [
    "a mailed link",
    (kind, code) => `https://inchstones.riverside-childrens-therapy.example:8443/api/open/${kind}#${code}`,
  ],
])("%s as a code", (_title, buildLink) => {
  test.each([
    ["alone", (link) => link],
    ["in upper case", (link) => link.toUpperCase()],
    ["with the text around it", (link) => `Or open this link on your phone:\n<${link}>.\n`],
  ])("is accepted %s", (_variant, formatLink) => {
    fc.assert(
      fc.property(kinds, codes, (kind, code) => codeField.parse(formatLink(buildLink(kind, code))) === code),
      { seed: 1 },
    );
  });

  test.each(["ABCD234", "ABCD23456"])("is refused if its code is %s", (code) => {
    expect(codeField.safeParse(buildLink("invite", code)).success).toBe(false);
  });
});
