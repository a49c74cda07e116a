import { appointmentFieldsSchema, encodeMessage, type Appointment, type Visit } from "@inchstones/core";
import { z } from "zod";
import type { Provider } from "./useScheduleSubject";

/** The value of `credit` for no organisation. The empty string leaves the choice to the server. */
export const PRIVATE_CREDIT = "private";

export const appointmentFormSchema = appointmentFieldsSchema.extend({
  therapistId: z.string().min(1, encodeMessage("schedule.errors.therapist")),
  credit: z.string(),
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

export function buildNewValues(providers: Provider[], today: string): AppointmentFormInput {
  const onlyProvider = providers.length === 1 ? providers[0] : undefined;
  return {
    therapistId: onlyProvider?.userId ?? "",
    credit: getDefaultCredit(onlyProvider),
    date: today,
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
