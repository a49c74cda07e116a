import { z } from "zod";
import { encodeMessage } from "../locales";
import { createIntegerField, idField } from "./fields";

export const SUCCESS_RULE_LIMITS = {
  sessions: 30,
  outOf: 30,
  minTrials: 100,
  people: 10,
  places: 4,
  days: 30,
  weeks: 52,
  withinDays: 90,
} as const;

export const successRuleSchema = z.object({
  sessions: z.int().describe("Sessions at target; days, weeks or months, for a goal with that basis."),
  outOf: z.int().optional().describe("Among this many latest sessions. Absent means in a row."),
  isAverage: z
    .boolean()
    .optional()
    .describe(
      "Their mean must be at target, not each one. Excludes `outOf`. With one session, it is the mean over `weeks`.",
    ),
  minTrials: z.int().optional().describe("The fewest tries, or observed steps, for a session to count."),
  poolsTrials: z.boolean().optional().describe("Sessions with fewer than `minTrials` are added up into one."),
  people: z.int().optional().describe("The fewest different authors of those sessions."),
  places: z.int().optional().describe("The fewest different locations of those sessions."),
  days: z.int().optional().describe("The fewest different days of those sessions."),
  weeks: z.int().optional().describe("For how many weeks running the sessions must have been at target."),
  withinDays: z.int().optional().describe("Among the sessions of this many days, up to the latest."),
  pairedGoalId: idField.optional().describe("Another goal of the same area, which must be at target too."),
});
export type SuccessRule = z.infer<typeof successRuleSchema>;

/** True for "at target on average over the last 4 weeks", however many results they hold. */
export function isAveragedOverWeeks({ sessions, isAverage = false, weeks = 1 }: SuccessRule): boolean {
  return isAverage && sessions === 1 && weeks > 1;
}

function getMaxCountedResults(rule: SuccessRule): number {
  return rule.isAverage && !isAveragedOverWeeks(rule) ? rule.sessions : (rule.outOf ?? Infinity);
}

function createRuleField(
  name: keyof typeof SUCCESS_RULE_LIMITS,
  min = 1,
): z.ZodType<number, number | string> {
  return createIntegerField(`fields.successRule.${name}`, min, SUCCESS_RULE_LIMITS[name]);
}

export const successRuleField = z
  .object(
    {
      sessions: createRuleField("sessions"),
      outOf: createRuleField("outOf").optional(),
      isAverage: z.boolean(encodeMessage("goals.errors.ruleAverage")).optional(),
      minTrials: createRuleField("minTrials").optional(),
      poolsTrials: z.boolean(encodeMessage("goals.errors.rulePooling")).optional(),
      people: createRuleField("people").optional(),
      places: createRuleField("places").optional(),
      days: createRuleField("days").optional(),
      weeks: createRuleField("weeks").optional(),
      withinDays: createRuleField("withinDays", 2).optional(),
      pairedGoalId: idField.optional(),
    },
    encodeMessage("validation.successRule"),
  )
  .refine(
    (rule) =>
      Math.max(rule.sessions, rule.people ?? 1, rule.places ?? 1, rule.days ?? 1) <=
      getMaxCountedResults(rule),
    encodeMessage("validation.successRuleOutOf"),
  )
  .refine(
    ({ days = 1, withinDays = Infinity }) => days <= withinDays,
    encodeMessage("validation.successRuleOutOf"),
  )
  .refine(
    ({ weeks = Infinity, withinDays = 0 }) => weeks * 7 > withinDays,
    encodeMessage("goals.errors.ruleWeeks"),
  )
  .refine(
    ({ sessions, isAverage, outOf, withinDays }) => !isAverage || !(outOf || (sessions === 1 && withinDays)),
    encodeMessage("goals.errors.ruleAverage"),
  );
