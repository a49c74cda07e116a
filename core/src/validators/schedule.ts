import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { createChangesSchema } from "./changes";
import type { Endpoint } from "./endpoint";
import {
  createDateField,
  createInstantField,
  createIntegerField,
  dateSchema,
  idField,
  instantSchema,
  replaceBlank,
} from "./fields";
import { locationTypeSchema } from "./sessionInput";

export const MAX_REPEAT_WEEKS = 4;

/** How far `getTimetable` reaches from today. The future part covers the longest repeat. */
export const TIMETABLE_DAYS = { past: 14, future: 7 * MAX_REPEAT_WEEKS + 1 } as const;

const timeField = z.iso
  .time({ precision: z.TimePrecision.Minute, error: encodeMessage("validation.time") })
  .describe("HH:mm in the child's time zone.");
const dateField = createDateField("schedule.fields.date");

export const MISSED_STATUSES = ["cancelled-by-family", "cancelled-by-provider", "no-show"] as const;

export const visitMarkSchema = z.enum(
  ["planned", ...MISSED_STATUSES],
  encodeMessage("schedule.errors.status"),
);
export type VisitMark = z.infer<typeof visitMarkSchema>;

const visitStatusSchema = z.enum([...visitMarkSchema.options, "delivered"]);

export const appointmentFieldsSchema = z.object({
  date: dateField.describe("The day of the first visit."),
  time: timeField,
  durationMin: createIntegerField("fields.duration", 1, LIMITS.durationMinutes),
  locationType: locationTypeSchema,
  repeatWeeks: replaceBlank(
    createIntegerField("schedule.fields.repeatWeeks", 1, MAX_REPEAT_WEEKS).nullable(),
    null,
  ).describe("Null for a single visit."),
  lastDate: replaceBlank(createDateField("fields.endDate").nullable(), null).describe(
    "No visit repeats after this day.",
  ),
});
/** When, for how long and where the visits of an appointment take place. */
export type AppointmentPattern = z.output<typeof appointmentFieldsSchema>;

const newAppointmentSchema = appointmentFieldsSchema.extend({
  id: idField,
  therapistId: idField.describe("A member who may log sessions."),
  repeatWeeks: appointmentFieldsSchema.shape.repeatWeeks.default(null),
  lastDate: appointmentFieldsSchema.shape.lastDate.default(null),
  orgId: replaceBlank(idField.nullable(), null)
    .default(null)
    .describe("An organisation that assigns the therapist. Null means the one that does on `date`."),
  isPrivate: replaceBlank(z.boolean(encodeMessage("validation.private")).optional(), undefined).describe(
    "Credits no organisation, whatever `orgId` is.",
  ),
});
export type NewAppointment = z.output<typeof newAppointmentSchema>;

const appointmentChangesSchema = createChangesSchema(appointmentFieldsSchema);
export type AppointmentChanges = z.output<typeof appointmentChangesSchema>;

const providerSchema = z.object({
  childId: idField,
  therapistId: idField.nullable().describe("Null once the therapist's account is purged."),
  therapistName: z.string(),
  orgId: idField.nullable(),
  durationMin: z.int(),
  locationType: locationTypeSchema,
  repeatWeeks: z.int().nullable(),
});

const appointmentSchema = providerSchema.extend({
  id: idField,
  date: dateSchema,
  time: z.string(),
  lastDate: dateSchema.nullable(),
  nextDate: dateSchema.nullable().describe("The next day on which it falls. Null once it is over."),
});
export type Appointment = z.infer<typeof appointmentSchema>;

const visitSchema = providerSchema.extend({
  appointmentId: idField,
  date: dateSchema.describe(
    "The day that the appointment gives the visit. It names the visit, also after a move.",
  ),
  localDate: dateSchema.describe("The day of `startsAt` in `timeZone`."),
  startsAt: instantSchema,
  timeZone: z.string().describe("The child's."),
  childFirstName: z.string(),
  status: visitStatusSchema,
  sessionId: idField.nullable().describe("The session that delivered it."),
  isMoved: z.boolean(),
  isLocked: z.boolean().optional().describe("Its organisation is unlinked, so it cannot change."),
  formerTherapistKey: idField.optional().describe("Tells purged therapists apart, and identifies nobody."),
});
export type Visit = z.infer<typeof visitSchema>;

const visitSlotSchema = z.object({ date: dateField, time: timeField });
export type VisitSlot = z.output<typeof visitSlotSchema>;

const visitUpdateSchema = z
  .object({
    status: visitMarkSchema.optional(),
    moveTo: visitSlotSchema.nullable().optional().describe("Null puts the visit back."),
    updatedAt: createInstantField("fields.changedAt")
      .optional()
      .describe("When the change was made. It is ignored if the visit has a later one. Defaults to now."),
  })
  .refine(({ status, moveTo }) => status !== undefined || moveTo !== undefined, {
    path: ["status"],
    error: encodeMessage("schedule.errors.status"),
  });
export type VisitUpdate = z.output<typeof visitUpdateSchema>;

export const attendanceSchema = z.object({
  delivered: z.int(),
  cancelledByFamily: z.int(),
  cancelledByProvider: z.int(),
  noShow: z.int(),
  needsNote: z.int().describe("Visits that are over, with neither a session nor a mark."),
  planned: z.int(),
  missedMinutes: z.int().describe("The length of the cancelled visits and no-shows."),
});
export type Attendance = z.infer<typeof attendanceSchema>;

const scheduleQuerySchema = z.object({
  from: createDateField("fields.startDate").optional().describe("Defaults to today."),
  to: createDateField("fields.endDate").optional().describe("Inclusive. Defaults to six days after `from`."),
  childId: idField.optional(),
  orgId: idField.optional().describe("For an admin: only that organisation's visits."),
});
export type ScheduleQuery = z.output<typeof scheduleQuerySchema>;

const scheduleSchema = z.object({ from: dateSchema, to: dateSchema, visits: z.array(visitSchema) });
export type Schedule = z.infer<typeof scheduleSchema>;

const appointmentListSchema = z.object({
  appointments: z.array(appointmentSchema),
  timeZone: z.string().describe("The child's."),
  sharedMembershipIds: z
    .array(idField)
    .describe("The members whom the owner shows everyone's visits. Others learn only of themselves."),
});
export type AppointmentList = z.infer<typeof appointmentListSchema>;

const appointmentResponseSchema = z.object({ appointment: appointmentSchema });

export const scheduleEndpoints = {
  getSchedule: {
    method: "GET",
    path: "/schedule",
    summary:
      "Lists the visits that the caller may see, as a member or an admin, by start. Days are each child's own. A visit is `delivered` if its therapist logged a session with the child that day.",
    cache: { mode: "notStored" },
    query: scheduleQuerySchema,
    response: scheduleSchema,
  },
  getTimetable: {
    method: "GET",
    path: "/timetable",
    summary: "Lists the visits in the caller's own circles from two weeks ago to four weeks ahead.",
    cache: { mode: "prefetched", priority: 75 },
    response: scheduleSchema,
  },
  listAppointments: {
    method: "GET",
    path: "/children/:id/appointments",
    summary: "Lists the appointments that the caller may see, as a member or a linked organisation's admin.",
    cache: { mode: "stored" },
    response: appointmentListSchema,
  },
  createAppointment: {
    method: "POST",
    path: "/children/:id/appointments",
    summary:
      "Adds an appointment: any for a parent, their own for a therapist, an assigned therapist's for an admin. A retry with the same `id` returns it as it is now.",
    body: newAppointmentSchema,
    response: appointmentResponseSchema,
    status: 201,
  },
  updateAppointment: {
    method: "PATCH",
    path: "/appointments/:id",
    summary: "Changes the visits that have not started. Earlier ones stay as they were.",
    body: appointmentChangesSchema,
    response: appointmentResponseSchema,
  },
  deleteAppointment: {
    method: "DELETE",
    path: "/appointments/:id",
    summary:
      "Removes the future visits, and the past ones too unless one of them was delivered or marked. A retry succeeds.",
  },
  updateVisit: {
    method: "PUT",
    path: "/appointments/:id/visits/:date",
    summary: "Marks or moves one visit. One that has a session still reads `delivered`.",
    body: visitUpdateSchema,
    response: z.object({ visit: visitSchema }),
  },
  shareTimetable: {
    method: "PUT",
    path: "/children/:id/members/:membershipId/timetable",
    summary: "Sets whether a member sees everyone's visits or only their own. For the owner.",
    body: z.object({ seesAllVisits: z.boolean(encodeMessage("validation.invalid")) }),
  },
} as const satisfies Record<string, Endpoint>;
