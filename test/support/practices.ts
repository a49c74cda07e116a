import { randomUUID } from "node:crypto";
import { readSuccessBody, type TestUser } from "./api";

export function buildPractice(goalId: string, overrides = {}) {
  return {
    id: randomUUID(),
    goalId,
    title: "Stack cups",
    instructions: "Start with three.",
    timesPerWeek: 5,
    ...overrides,
  };
}

export async function createPractice(user: TestUser, childId: string, goalId: string, overrides = {}) {
  return (
    await readSuccessBody(user.post(`/children/${childId}/practices`, buildPractice(goalId, overrides)))
  ).practice;
}

export function buildCheckIn(overrides = {}) {
  return { id: randomUUID(), occurredAt: new Date().toISOString(), outcome: "done", ...overrides };
}

/** Returns the request's body. */
export async function createCheckIn(user: TestUser, practiceId: string, overrides = {}) {
  const checkIn = buildCheckIn(overrides);
  await readSuccessBody(user.post(`/practices/${practiceId}/check-ins`, checkIn));
  return checkIn;
}

export async function listPractices(user: TestUser, childId: string) {
  return (await readSuccessBody(user.get(`/children/${childId}/practices`))).practices;
}
