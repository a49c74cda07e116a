import {
  appointmentFieldsSchema,
  encodeMessage,
  findNextPatternDate,
  MAX_REPEAT_WEEKS,
  shiftDate,
  type Appointment,
  type AppointmentPattern,
  type Visit,
} from "@inchstones/core";
import { range } from "es-toolkit";
import { z } from "zod";
import type { Provider } from "./useScheduleSubject";

/** The value of `credit` for no organisation. The empty string leaves the choice to the server. */
export const PRIVATE_CREDIT = "private";

export const appointmentFormSchema = appointmentFieldsSchema.extend({
  therapistId: z.string().min(1, encodeMessage("schedule.errors.therapist")),
  credit: z.string(),
  time: z.string().min(1, encodeMessage("schedule.errors.time")).pipe(appointmentFieldsSchema.shape.time),
});
export type AppointmentFormInput = z.input<typeof appointmentFormSchema>;
export type AppointmentFormOutput = z.output<typeof appointmentFormSchema>;

export function getDefaultCredit(provider: Provider | undefined): string {
  return provider?.orgs.length === 1 ? provider.orgs[0]!.id : "";
}

export function hasProvider(
  appointment: Appointment,
  { therapistId, credit }: AppointmentFormOutput,
): boolean {
  const hasCredit = credit === "" || credit === (appointment.orgId ?? PRIVATE_CREDIT);
  return appointment.therapistId === therapistId && hasCredit;
}

function hasCommonDate(first: AppointmentPattern, second: AppointmentPattern, from: string): boolean {
  // Two repeats that ever meet do so within this many weeks.
  return range(MAX_REPEAT_WEEKS ** 2)
    .map((weekCount) => findNextPatternDate(first, shiftDate(from, 7 * weekCount)))
    .some((date) => date !== null && findNextPatternDate(second, date) === date);
}

/** A running appointment with the same therapist and time as `values`, on at least one of the same days. */
export function findDuplicateAppointment(
  appointments: Appointment[],
  values: AppointmentFormOutput,
): Appointment | undefined {
  return appointments.find((appointment) => {
    const { therapistId, time, nextDate } = appointment;
    if (!nextDate || therapistId !== values.therapistId || time !== values.time) return false;
    return hasCommonDate(values, appointment, nextDate > values.date ? nextDate : values.date);
  });
}

export function buildNewValues(providers: Provider[], date: string): AppointmentFormInput {
  const onlyProvider = providers.length === 1 ? providers[0] : undefined;
  return {
    therapistId: onlyProvider?.userId ?? "",
    credit: getDefaultCredit(onlyProvider),
    date,
    time: "",
    durationMin: "45",
    locationType: "clinic",
    repeatWeeks: "1",
    lastDate: null,
  };
}

/** A single visit like `missedVisit`, with its therapist and organisation while they can still be chosen. */
export function buildMakeUpValues(
  missedVisit: Visit,
  providers: Provider[],
  today: string,
): AppointmentFormInput {
  const { therapistId, orgId, durationMin, locationType } = missedVisit;
  const provider = providers.find(({ userId }) => userId === therapistId);
  const values = buildNewValues(provider ? [provider] : providers, today);
  const keepsCredit = provider?.orgs.some(({ id }) => orgId === null || id === orgId);
  return {
    ...values,
    credit: keepsCredit ? (orgId ?? PRIVATE_CREDIT) : values.credit,
    durationMin: String(durationMin),
    locationType,
    repeatWeeks: "",
  };
}

export function buildStoredValues(appointment: Appointment): AppointmentFormInput {
  const { therapistId, date, time, durationMin, locationType, repeatWeeks, lastDate } = appointment;
  return {
    therapistId: therapistId ?? "",
    credit: "",
    date,
    time,
    durationMin: String(durationMin),
    locationType,
    repeatWeeks: String(repeatWeeks ?? ""),
    lastDate,
  };
}
