import { z } from "zod";
import { encodeMessage } from "../locales";
import { idField, instantSchema, nextCursorSchema, pageQuerySchema } from "./fields";
import { attendanceSchema } from "./schedule";
import { locationTypeSchema } from "./sessionInput";

const therapistSchema = z.object({
  therapistId: idField.nullable().describe("Null once the therapist's account is purged."),
  therapistName: z.string(),
  formerTherapistKey: idField.optional().describe("A random key that tells purged therapists apart."),
});
export type DeliveryTherapist = z.infer<typeof therapistSchema>;

const childSchema = z.object({
  childId: idField.nullable().describe("Null once the child is deleted."),
  childFirstName: z.string(),
  ownerName: z.string().nullable(),
});
export type DeliveryChild = z.infer<typeof childSchema>;

/** All that an organisation sees of a session. */
const deliverySchema = z.object({
  id: idField,
  ...therapistSchema.shape,
  ...childSchema.shape,
  startedAt: instantSchema,
  durationMin: z.number(),
  locationType: locationTypeSchema,
  voided: z.boolean(),
  groupId: idField.optional().describe("Shared by the sessions that the therapist logged together."),
  overlaps: z
    .boolean()
    .describe(
      "The therapist has another session for this organisation at the same time, outside this one's group.",
    ),
});
export type Delivery = z.infer<typeof deliverySchema>;

const totalSchema = z.object({
  sessions: z.number(),
  minutes: z.number(),
  attendance: attendanceSchema.optional().describe("Absent if the month has no visits."),
});
export type DeliveryTotal = z.infer<typeof totalSchema>;

const totalsSchema = totalSchema.extend({
  byTherapist: z.array(
    totalSchema.extend({
      ...therapistSchema.shape,
      workedMinutes: z.number().optional().describe("`minutes`, with a group's time counted once."),
    }),
  ),
  byChild: z.array(
    totalSchema.extend({
      ...childSchema.shape,
      leftMinutes: z
        .number()
        .optional()
        .describe("Left in the organisation's allowances that were running at the month's end, or today."),
    }),
  ),
});
export type DeliveryTotals = z.infer<typeof totalsSchema>;

const MONTH_MESSAGE = encodeMessage("validation.month");

export const deliveryFilterSchema = z.object({
  month: z
    .string(MONTH_MESSAGE)
    .regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, MONTH_MESSAGE)
    .optional()
    .describe("In the organisation's time zone. Defaults to the current month."),
  therapistId: idField.optional(),
});
export type DeliveryFilter = z.output<typeof deliveryFilterSchema>;

export const deliveryQuerySchema = deliveryFilterSchema.extend({
  ...pageQuerySchema.shape,
  totals: z
    .enum(["every-page", "first-page"], encodeMessage("validation.totals"))
    .optional()
    .describe("Which pages carry the totals. Defaults to every page."),
});
export type DeliveryQuery = z.output<typeof deliveryQuerySchema>;

export const deliveryPageSchema = z.object({
  sessions: z.array(deliverySchema),
  totals: totalsSchema.optional().describe("Covers every page, and leaves out voided sessions."),
  nextCursor: nextCursorSchema,
});
export type DeliveryPage = z.infer<typeof deliveryPageSchema>;
