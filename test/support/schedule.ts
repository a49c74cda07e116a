import { randomUUID } from "node:crypto";
import { getZonedDate, shiftDate } from "@inchstones/core";
import { readSuccessBody, type TestUser } from "./api";

/** The date `dayCount` days from today in UTC. */
export function getRelativeDate(dayCount: number) {
  return shiftDate(getZonedDate(new Date(), "UTC"), dayCount);
}

export function buildAppointment(therapistId: string, overrides = {}) {
  return {
    id: randomUUID(),
    therapistId,
    date: getRelativeDate(1),
    time: "10:00",
    durationMin: 45,
    locationType: "clinic",
    ...overrides,
  };
}

export async function createAppointment(
  user: TestUser,
  childId: string,
  therapistId: string,
  overrides = {},
) {
  const body = buildAppointment(therapistId, overrides);
  return (await readSuccessBody(user.post(`/children/${childId}/appointments`, body))).appointment;
}

export async function updateVisit(user: TestUser, appointmentId: string, date: string, update: object) {
  return (await readSuccessBody(user.put(`/appointments/${appointmentId}/visits/${date}`, update))).visit;
}

export async function listVisits(user: TestUser, from: string, to = from) {
  return (await readSuccessBody(user.get(`/schedule?from=${from}&to=${to}`))).visits;
}

export function buildAllowance(overrides = {}) {
  return {
    id: randomUUID(),
    name: "Insurance",
    from: getRelativeDate(-30),
    to: getRelativeDate(60),
    minutes: 600,
    ...overrides,
  };
}

export async function createAllowance(user: TestUser, childId: string, overrides = {}) {
  return (await readSuccessBody(user.post(`/children/${childId}/allowances`, buildAllowance(overrides))))
    .allowance;
}

export async function listAllowances(user: TestUser, childId: string) {
  return (await readSuccessBody(user.get(`/children/${childId}/allowances`))).allowances;
}
