import fc from "fast-check";
import { getIssueText } from "../../test/support/messages";
import {
  CODE_ALPHABET,
  codeField,
  createNameField,
  createNumberField,
  emailField,
  formatCode,
  parseAppLink,
  buildAppLink,
  parseTypedNumber,
  suggestPercentForFraction,
  timeZoneField,
} from "../src";

const SEEDED = { seed: 20_260_101 };

describe("typed numbers", () => {
  test.each(["62,5", "62.5", " 62.5 % ", "%62,5", "٦٢٫٥", "۶۲٫۵٪", "६२.५", "６２．５％"])(
    "%j is 62.5",
    (text) => {
      expect(parseTypedNumber(text)).toEqual({ status: "ok", value: 62.5 });
    },
  );

  test.each(["1 200", "1\u202f200", "1'200", "١٬٢٠٠"])("%j is 1200", (text) => {
    expect(parseTypedNumber(text)).toEqual({ status: "ok", value: 1200 });
  });

  test.each(["1,200", "1.200"])("%j gets a message with both readings", (text) => {
    expect(getIssueText(createNumberField("fields.target").safeParse(text))).toBe(
      "Target could mean 1200 or 1.2. Type the one you mean.",
    );
  });

  test.each(["abc", "1e3", "0x10", "1,2,3", "7/10", "Infinity", "%", "1 2", "2²", "1½", "+-1"])(
    "%j is not a number",
    (text) => {
      expect(parseTypedNumber(text)).toEqual({ status: "invalid" });
    },
  );

  test.each([
    ["+1", 1],
    ["−1", -1],
  ])("the attainment level %j is %i", (text, value) => {
    expect(parseTypedNumber(text)).toEqual({ status: "ok", value });
  });

  test("blank text is never zero", () => {
    expect(parseTypedNumber("  ")).toEqual({ status: "blank" });
  });

  test("a number formatted for any locale parses back to itself", () => {
    const locales = fc.constantFrom("en", "de", "fr", "ar-EG", "fa", "bn", "my", "th-u-nu-thai");
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10_000_000 }), locales, (hundredths, locale) => {
        const value = hundredths / 100;
        expect(parseTypedNumber(value.toLocaleString(locale, { useGrouping: false }))).toEqual({
          status: "ok",
          value,
        });
      }),
      SEEDED,
    );
  });

  test.each([
    [0.8, 80],
    [0.07, 7],
    [0, null],
    [1, null],
    [80, null],
  ])("the percent suggested for %d is %s", (value, expected) => {
    expect(suggestPercentForFraction(value)).toBe(expected);
  });
});

describe("codes", () => {
  const codes = fc.string({ unit: fc.constantFrom(...CODE_ALPHABET), minLength: 8, maxLength: 8 });

  test("case, spaces and hyphens are ignored", () => {
    fc.assert(
      fc.property(
        codes,
        (code) => codeField.parse(` ${formatCode(code).toLowerCase().split("").join(" ")}\n`) === code,
      ),
      SEEDED,
    );
  });

  test("O reads as 0, and I and L read as 1", () => {
    expect(codeField.parse("oOiI–lL23")).toBe("00111123");
  });

  test("an app link parses back to its code", () => {
    fc.assert(
      fc.property(codes, (code) => parseAppLink(buildAppLink("invite", code))?.code === code),
      SEEDED,
    );
  });
});

describe("emails", () => {
  test("case and outer spaces are ignored", () => {
    expect(emailField.parse("  Sam.Lee@Example.COM ")).toBe("sam.lee@example.com");
  });

  test.each(["sam", "sam@example", "a@example.com,b@example.com", "a@example.com\r\nBcc: b@example.com"])(
    "%j is refused",
    (text) => {
      expect(emailField.safeParse(text).success).toBe(false);
    },
  );
});

describe("names", () => {
  const nameField = createNameField("fields.name");

  test("80 code points are accepted, whatever their UTF-16 length", () => {
    expect(nameField.parse("🦊".repeat(80))).toBe("🦊".repeat(80));
  });

  test("81 code points are refused with the field and the limit", () => {
    expect(getIssueText(nameField.safeParse("🦊".repeat(81)))).toBe("Name can be up to 80 characters.");
  });

  test("line breaks and control characters become one space", () => {
    expect(nameField.parse(" Ana\r\n\0María ")).toBe("Ana María");
  });
});

test.each(["+05:00", "EST", "Mars/Olympus", ""])("the time zone %j is refused", (name) => {
  expect(timeZoneField.safeParse(name).success).toBe(false);
});
