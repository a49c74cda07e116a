import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { readSuccessBody, type TestUser } from "./api";

export function drawImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: "#2a9d8f" } });
}

export function buildPdf(text = "Support plan") {
  return Buffer.from(`%PDF-1.4\n% ${text}\n%%EOF\n`);
}

export function sendFile(user: TestUser, childId: string, bytes: Buffer, query = {}) {
  return user.post(`/children/${childId}/files`).query(query).type("application/octet-stream").send(bytes);
}

/** Resolves to the file's id. The default is a small JPEG. */
export async function uploadFile(user: TestUser, childId: string, { bytes = undefined, ...query } = {}) {
  const content = bytes ?? (await drawImage().jpeg().toBuffer());
  return (await readSuccessBody(sendFile(user, childId, content, query))).file.id;
}

export function downloadBytes(user: TestUser, path: string) {
  return user.get(path).responseType("blob");
}

export async function buildDocument(
  user: TestUser,
  childId: string,
  { title = "Support plan", ...fields } = {},
) {
  const fileIds = [await uploadFile(user, childId, { bytes: buildPdf(title) })];
  return { id: randomUUID(), title, fileIds, ...fields };
}

export async function createDocument(user: TestUser, childId: string, fields = {}) {
  const body = await buildDocument(user, childId, fields);
  return (await readSuccessBody(user.post(`/children/${childId}/documents`, body))).document;
}
