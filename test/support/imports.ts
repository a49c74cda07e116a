import { randomUUID } from "node:crypto";
import { readSuccessBody, type TestUser } from "./api";

export function buildImport(goalId: string, valuesByDate: [string, number][] = [["2025-03-04", 40]]) {
  return { id: randomUUID(), entries: valuesByDate.map(([date, value]) => ({ date, goalId, value })) };
}

export async function createImport(user: TestUser, childId: string, body: object) {
  return (await readSuccessBody(user.post(`/children/${childId}/imports`, body))).import;
}

export function previewSheet(user: Pick<TestUser, "post">, childId: string, content: string | Buffer) {
  return user.post(`/children/${childId}/imports/preview`).type("text/csv").send(content);
}
