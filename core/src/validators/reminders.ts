import { z } from "zod";
import { encodeMessage } from "../locales";
import type { Endpoint } from "./endpoint";
import { createInstantField, replaceBlank, timeZoneField } from "./fields";

/** ISO 8601 weekday numbers: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const SUNDAY = 7;

const reminderTypeSchema = z.enum(["sessionLog", "boardDigest"], encodeMessage("validation.reminderType"));

const reminderSchema = z.object({
  type: reminderTypeSchema,
  enabled: z.boolean(),
  weekdays: z.array(z.number()).describe("1 is Monday and 7 is Sunday. On a digest, empty means every day."),
  time: z.string().describe("Wall-clock time as HH:mm."),
  timeZone: z.string(),
});
export type Reminder = z.infer<typeof reminderSchema>;

const WEEKDAYS_MESSAGE = encodeMessage("validation.weekdays");
const DUPLICATE_TYPE_MESSAGE = encodeMessage("validation.duplicateReminder");
const TIME_MESSAGE = encodeMessage("validation.time");

/** As in cron, 0 is also Sunday. */
const weekdaysField = z
  .array(z.literal([0, ...WEEKDAYS], WEEKDAYS_MESSAGE), WEEKDAYS_MESSAGE)
  .max(WEEKDAYS.length, encodeMessage("validation.tooManyWeekdays", { max: WEEKDAYS.length }))
  .overwrite((days) => WEEKDAYS.filter((day) => days.includes(day) || (day === SUNDAY && days.includes(0))));

const reminderInputSchema = z
  .object({
    type: reminderTypeSchema,
    enabled: z.boolean(encodeMessage("validation.enabled")),
    weekdays: weekdaysField,
    time: z.iso.time({ precision: z.TimePrecision.Minute, error: TIME_MESSAGE }),
    timeZone: replaceBlank(timeZoneField.optional(), undefined),
    updatedAt: createInstantField("fields.updatedAt").optional(),
  })
  .refine(({ type, enabled, weekdays }) => type !== "sessionLog" || !enabled || weekdays.length > 0, {
    path: ["weekdays"],
    error: encodeMessage("validation.chooseDay"),
  });
export type ReminderInput = z.output<typeof reminderInputSchema>;

export const DEFAULT_REMINDERS: readonly ReminderInput[] = [
  { type: "sessionLog", enabled: false, weekdays: [1, 2, 3, 4, 5], time: "18:00" },
  { type: "boardDigest", enabled: false, weekdays: WEEKDAYS, time: "19:00" },
];

const DEVICE_ID_MESSAGE = encodeMessage("validation.deviceId");
const PLATFORM_MESSAGE = encodeMessage("validation.platform");

const newDeviceSchema = z.object({
  deviceId: z.string(DEVICE_ID_MESSAGE).regex(/^[ -~]{1,200}$/, DEVICE_ID_MESSAGE),
  platform: z.string(PLATFORM_MESSAGE).regex(/^[\w-]{1,20}$/, PLATFORM_MESSAGE),
});
export type NewDevice = z.output<typeof newDeviceSchema>;

const remindersResponseSchema = z.object({ reminders: z.array(reminderSchema) });

export const reminderEndpoints = {
  listReminders: {
    method: "GET",
    path: "/reminders",
    summary: "Returns the caller's session-log reminder and board digest. Both are off by default.",
    cache: { mode: "stored", priority: 60 },
    response: remindersResponseSchema,
  },
  saveReminders: {
    method: "PUT",
    path: "/reminders",
    summary:
      "Replaces the listed reminders and returns both. Without `timeZone`, a reminder keeps its zone, which starts as that of one of the caller's children, or UTC. A reminder whose `updatedAt` is earlier than the stored one's is ignored.",
    body: z.object({
      reminders: z
        .array(reminderInputSchema, encodeMessage("validation.reminderList"))
        .max(reminderTypeSchema.options.length, { error: DUPLICATE_TYPE_MESSAGE, abort: true })
        .refine(
          (reminders) => new Set(reminders.map(({ type }) => type)).size === reminders.length,
          DUPLICATE_TYPE_MESSAGE,
        ),
    }),
    response: remindersResponseSchema,
  },
  registerDevice: {
    method: "POST",
    path: "/devices",
    summary: "Records a device of the caller and registers it with the push sender.",
    body: newDeviceSchema,
  },
} as const satisfies Record<string, Endpoint>;
