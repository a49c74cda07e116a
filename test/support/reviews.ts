import { randomUUID } from "node:crypto";
import { DAY_MS, type SavedReview } from "@inchstones/core";
import { readSuccessBody, type TestUser } from "./api";

function getDateDaysAgo(dayCount: number) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function buildReview(fields: object = {}) {
  return { id: randomUUID(), from: getDateDaysAgo(90), to: getDateDaysAgo(-1), ...fields };
}

export async function createReview(author: TestUser, childId: string, fields?: object): Promise<SavedReview> {
  return (await readSuccessBody(author.post(`/children/${childId}/reviews`, buildReview(fields)))).review;
}

export function saveComment(author: TestUser, reviewId: string, comment: object) {
  return readSuccessBody(author.patch(`/reviews/${reviewId}/comments`, comment));
}

export async function issueReview(parent: TestUser, reviewId: string): Promise<SavedReview> {
  return (await readSuccessBody(parent.post(`/reviews/${reviewId}/issue`))).review;
}

export async function readReview(reader: TestUser, reviewId: string): Promise<SavedReview> {
  return (await readSuccessBody(reader.get(`/reviews/${reviewId}`))).review;
}
