import { IANAZone } from "luxon";
import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage, type MessageKey, type MessageValues } from "../locales";
import { CODE_ALPHABET, CODE_LENGTH, normalizeCode } from "../text/codes";
import { parseTypedNumber, type NumberParseResult } from "../text/numbers";

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Encodes a message whose subject is the field named by `fieldKey`. */
export function encodeFieldMessage(key: MessageKey, fieldKey: MessageKey, params?: MessageValues): string {
  return encodeMessage(key, { field: { key: fieldKey }, ...params });
}

/** Trimmed text whose length limits count code points. `fieldKey` names the field in messages. */
export function createTextField(
  fieldKey: MessageKey,
  { min = 0, max }: { min?: number; max: number },
): z.ZodString {
  const tooShortMessage =
    min === 1
      ? encodeFieldMessage("validation.required", fieldKey)
      : encodeFieldMessage("validation.tooShort", fieldKey, { min });
  return z
    .string(encodeFieldMessage("validation.required", fieldKey))
    .trim()
    .refine((text) => text.length >= 2 * min || countCodePoints(text) >= min, tooShortMessage)
    .refine(
      (text) => text.length <= max || countCodePoints(text) <= max,
      encodeFieldMessage("validation.tooLong", fieldKey, { max }),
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
  fieldKey: MessageKey,
  limits: { min?: number; max: number },
): z.ZodPipe<z.ZodString, z.ZodString> {
  return z
    .string(encodeFieldMessage("validation.required", fieldKey))
    .overwrite((text) => text.normalize("NFC").replace(/[\s\p{Cc}]+/gu, " "))
    .pipe(createTextField(fieldKey, limits))
    .meta({ minLength: limits.min ?? 0, maxLength: limits.max });
}

export function createNameField(fieldKey: MessageKey): z.ZodPipe<z.ZodString, z.ZodString> {
  return createLineField(fieldKey, { min: 1, max: LIMITS.name });
}

function describeParseFailure(
  fieldKey: MessageKey,
  result: Exclude<NumberParseResult, { status: "ok" }>,
): string {
  switch (result.status) {
    case "blank":
      return encodeFieldMessage("validation.required", fieldKey);
    case "invalid":
      return encodeFieldMessage("validation.number", fieldKey);
    case "ambiguous":
      return encodeFieldMessage("validation.ambiguousNumber", fieldKey, {
        asInteger: result.asInteger,
        asDecimal: result.asDecimal,
      });
  }
}

/** A JSON number, or a number as a person types it. */
export function createNumberField(fieldKey: MessageKey): z.ZodType<number, number | string> {
  return z
    .union([z.number(), z.string()], encodeFieldMessage("validation.number", fieldKey))
    .transform((input, context) => {
      if (typeof input === "number") return input;
      const result = parseTypedNumber(input);
      if (result.status === "ok") return result.value;
      context.issues.push({ code: "custom", input, message: describeParseFailure(fieldKey, result) });
      return z.NEVER;
    });
}

export function createIntegerField(
  fieldKey: MessageKey,
  min: number,
  max: number,
): z.ZodType<number, number | string> {
  return createNumberField(fieldKey)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      encodeFieldMessage("validation.integerRange", fieldKey, { min, max }),
    )
    .meta({ minimum: min, maximum: max });
}

/** Lowercased because ciphertexts are bound to the id in the form that PostgreSQL returns. */
export const idField = z.guid(encodeMessage("validation.id")).toLowerCase();

export const optionalIdField = replaceBlank(idField.optional(), undefined).describe(
  "Client-made, so that a retry adds nothing twice.",
);

const EMAIL_MESSAGE = encodeMessage("validation.email");
/** Allows any script, and excludes the characters that delimit addresses in a mail header. */
const EMAIL_PATTERN = /^[^\s\p{C}@<>()[\]\\,;:"]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const emailField = z
  .string(EMAIL_MESSAGE)
  .overwrite((text) => text.normalize("NFKC").trim().toLowerCase())
  .max(LIMITS.email, {
    error: encodeFieldMessage("validation.tooLong", "fields.email", { max: LIMITS.email }),
    abort: true,
  })
  .regex(EMAIL_PATTERN, EMAIL_MESSAGE);

const CODE_MESSAGE = encodeMessage("validation.code", { length: CODE_LENGTH });

export const codeField = z
  .string(CODE_MESSAGE)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`), CODE_MESSAGE);

const TIME_ZONE_MESSAGE = encodeMessage("validation.timeZone");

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

export function createDateField(fieldKey: MessageKey): z.ZodType<string, string> {
  return z.iso
    .date({ error: encodeFieldMessage("validation.date", fieldKey), abort: true })
    .refine(hasSupportedYear, encodeFieldMessage("validation.yearRange", fieldKey));
}

/** An ISO 8601 instant with any offset, normalized to UTC with millisecond precision. */
export function createInstantField(fieldKey: MessageKey): z.ZodType<string, string> {
  return z.iso
    .datetime({
      offset: true,
      abort: true,
      error: encodeFieldMessage("validation.instant", fieldKey),
    })
    .refine(hasSupportedYear, encodeFieldMessage("validation.yearRange", fieldKey))
    .transform((text) => new Date(text).toISOString());
}

export const areaKeyField = z
  .string(encodeMessage("validation.chooseArea"))
  .regex(/^[a-z][a-z0-9-]{0,39}$/, encodeMessage("validation.chooseArea"));

/** Area keys that a member may see. The empty array means all areas. */
export const areaScopeField = z
  .array(areaKeyField, encodeMessage("validation.chooseSharedAreas"))
  .max(100, encodeMessage("validation.tooManyAreas"))
  .overwrite((keys) => [...new Set(keys)]);

/** Response fields. */
export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso.date();
export const unreadableSchema = z
  .boolean()
  .optional()
  .describe("True if the stored text is damaged, and a placeholder is returned instead.");

export const pageQuerySchema = z.object({
  limit: createIntegerField("fields.limit", 1, LIMITS.maxPageSize).default(LIMITS.defaultPageSize),
  cursor: z.string().max(200).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const nextCursorSchema = z.string().nullable();
