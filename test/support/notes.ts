import { randomUUID } from "node:crypto";
import type { Note } from "@inchstones/core";
import { readSuccessBody, type TestUser } from "./api";

export function buildNote(fields: object = {}) {
  return {
    id: randomUUID(),
    kind: "general",
    body: "Slept well",
    occurredAt: new Date().toISOString(),
    audience: "circle",
    ...fields,
  };
}

export async function createNote(author: TestUser, childId: string, fields?: object): Promise<Note> {
  return (await readSuccessBody(author.post(`/children/${childId}/notes`, buildNote(fields)))).note;
}
