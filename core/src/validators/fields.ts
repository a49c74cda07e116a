import { IANAZone } from "luxon";
import { z } from "zod";
import { LIMITS } from "../limits";
import { CODE_ALPHABET, CODE_LENGTH, normalizeCode } from "../text/codes";
import { formatIsoInstant } from "../text/instants";
import { parseTypedNumber, type NumberParseResult } from "../text/numbers";

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function formatLimit(limit: number): string {
  return limit.toLocaleString("en");
}

/** Trimmed text whose length limits count code points. `label` names the field in messages. */
export function createTextField(label: string, { min = 0, max }: { min?: number; max: number }): z.ZodString {
  const tooShortMessage = min === 1 ? `${label} is needed.` : `${label} needs at least ${min} characters.`;
  return z
    .string(`${label} is needed.`)
    .trim()
    .refine((text) => text.length >= 2 * min || countCodePoints(text) >= min, tooShortMessage)
    .refine(
      (text) => text.length <= max || countCodePoints(text) <= max,
      `${label} can be up to ${formatLimit(max)} characters.`,
    )
    .meta({ minLength: min, maxLength: max });
}

function isBlank(input: unknown): boolean {
  return input === null || input === "";
}

/** Parses null and the empty string as `replacement`. */
export function replaceBlank<Schema extends z.ZodType>(
  schema: Schema,
  replacement: z.input<Schema>,
): z.ZodPreprocess<Schema, z.input<Schema>> {
  return z.preprocess((input: z.input<Schema>) => (isBlank(input) ? replacement : input), schema);
}

/** Single-line text: each run of white space or control characters becomes one space. */
export function createLineField(
  label: string,
  limits: { min?: number; max: number },
): z.ZodPipe<z.ZodString, z.ZodString> {
  return z
    .string(`${label} is needed.`)
    .overwrite((text) => text.normalize("NFC").replace(/[\s\p{Cc}]+/gu, " "))
    .pipe(createTextField(label, limits))
    .meta({ minLength: limits.min ?? 0, maxLength: limits.max });
}

export function createNameField(label: string): z.ZodPipe<z.ZodString, z.ZodString> {
  return createLineField(label, { min: 1, max: LIMITS.name });
}

function describeParseFailure(label: string, result: Exclude<NumberParseResult, { status: "ok" }>): string {
  switch (result.status) {
    case "blank":
      return `${label} is needed.`;
    case "invalid":
      return `${label} must be a number.`;
    case "ambiguous":
      return `${label} could mean ${result.asInteger} or ${result.asDecimal}. Type the one you mean.`;
  }
}

/** A JSON number, or a number as a person types it. */
export function createNumberField(label: string): z.ZodType<number, number | string> {
  return z.union([z.number(), z.string()], `${label} must be a number.`).transform((input, context) => {
    if (typeof input === "number") return input;
    const result = parseTypedNumber(input);
    if (result.status === "ok") return result.value;
    context.issues.push({ code: "custom", input, message: describeParseFailure(label, result) });
    return z.NEVER;
  });
}

export function createIntegerField(
  label: string,
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  return createNumberField(label)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `${label} must be a whole number from ${formatLimit(min)} to ${formatLimit(max)}.`,
    )
    .meta({ minimum: min, maximum: max });
}

/** Lowercased because ciphertexts are bound to the id in the form that PostgreSQL returns. */
export const idField = z.guid("That id is not valid.").toLowerCase();

export const optionalIdField = replaceBlank(idField.optional(), undefined).describe(
  "Client-made, so that a retry adds nothing twice.",
);

const EMAIL_MESSAGE = "Enter an email address, like name@example.com.";
/** Allows any script, and excludes the characters that delimit addresses in a mail header. */
const EMAIL_PATTERN = /^[^\s\p{C}@<>()[\]\\,;:"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const emailField = z
  .string(EMAIL_MESSAGE)
  .overwrite((text) => text.normalize("NFKC").trim().toLowerCase())
  .max(LIMITS.email, { error: `Email can be up to ${LIMITS.email} characters.`, abort: true })
  .regex(EMAIL_PATTERN, EMAIL_MESSAGE);

const CODE_MESSAGE = `A code has ${CODE_LENGTH} letters and numbers, like ABCD-2345.`;

export const codeField = z
  .string(CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`), CODE_MESSAGE);

const TIME_ZONE_MESSAGE = "Choose a time zone, like Europe/London.";

/** Region names only: Intl also accepts offsets and abbreviations, which PostgreSQL reads differently. */
export const timeZoneField = z
  .string(TIME_ZONE_MESSAGE)
  .trim()
  .regex(/^(UTC|GMT|[A-Z]{2,20}(\/[\w+-]{1,30}){1,2})$/i, { error: TIME_ZONE_MESSAGE, abort: true })
  .refine((name) => IANAZone.isValidZone(name), TIME_ZONE_MESSAGE);

/** Judges by the UTC instant, so that a value is still valid in the form in which it is stored and returned. */
function hasSupportedYear(isoText: string): boolean {
  const epochMs = Date.parse(isoText);
  return epochMs >= Date.UTC(1900, 0) && epochMs < Date.UTC(2200, 0);
}

export function createDateField(label: string): z.ZodType<string, string> {
  return z.iso
    .date({ error: `${label} must be a date, like 2026-03-31.`, abort: true })
    .refine(hasSupportedYear, `${label} must be between the years 1900 and 2199.`);
}

/** An ISO 8601 instant with any offset, normalized to UTC with millisecond precision. */
export function createInstantField(label: string): z.ZodType<string, string> {
  return z.iso
    .datetime({
      offset: true,
      abort: true,
      error: `${label} must be a date and time, like 2026-03-31T09:30:00Z.`,
    })
    .refine(hasSupportedYear, `${label} must be between the years 1900 and 2199.`)
    .transform((text) => formatIsoInstant(Date.parse(text)));
}

export const areaKeyField = z
  .string("Choose a care area.")
  .regex(/^[a-z][a-z0-9-]{0,39}$/, "Choose a care area.");

/** Area keys that a member may see. The empty array means all areas. */
export const areaScopeField = z
  .array(areaKeyField, "Choose which areas to share.")
  .max(100, "Choose up to 100 areas.")
  .overwrite((keys) => [...new Set(keys)]);

/** Response fields. */
export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const unreadableSchema = z
  .boolean()
  .optional()
  .describe("True if the stored text is damaged, and a placeholder is returned instead.");

export const pageQuerySchema = z.object({
  limit: createIntegerField("Limit", 1, LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
  cursor: z.string().max(200).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const nextCursorSchema = z.string().nullable();
