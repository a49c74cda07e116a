import {
  allowanceFieldsSchema,
  createNumberField,
  encodeMessage,
  MAX_ALLOWANCE_HOURS,
  type AllowanceFields,
} from "@inchstones/core";
import { pick, round } from "es-toolkit";
import { z } from "zod";

const pickedDateField = z.iso.date(encodeMessage("allowances.errors.chooseDay"));

/** `minutes` is typed as hours. */
export const allowanceFormSchema = allowanceFieldsSchema.extend({
  from: pickedDateField,
  to: pickedDateField,
  minutes: createNumberField("allowances.fields.hours")
    .transform((hours) => Math.round(hours * 60))
    .refine(
      (minutes) => minutes > 0 && minutes <= MAX_ALLOWANCE_HOURS * 60,
      encodeMessage("allowances.errors.hours", { max: MAX_ALLOWANCE_HOURS }),
    ),
});
export type AllowanceFormInput = z.input<typeof allowanceFormSchema>;

export function extractAllowanceFields(allowance: AllowanceFields): AllowanceFields {
  return pick(allowance, allowanceFieldsSchema.keyof().options);
}

export function buildStoredValues(allowance: AllowanceFields): AllowanceFormInput {
  // Two decimals of an hour convert back to the same minute.
  return { ...extractAllowanceFields(allowance), minutes: String(round(allowance.minutes / 60, 2)) };
}
