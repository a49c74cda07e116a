import { text } from "node:stream/consumers";
import { convertToMegabytes, LIMITS, SECOND_MS, type Upload } from "@inchstones/core";
import type { Request } from "express";
import pLimit, { type Limit } from "p-limit";
import { createChildLimiter } from "../services/childLimiter";
import { ServiceError } from "../services/serviceError";
import { runWithSpool, type Spool } from "../services/spool";

const STALL_TIMEOUT_MS = 15 * SECOND_MS;
/** Three times as many as the largest import has. Megabytes of empty objects would take 100 MB once parsed. */
const MAX_JSON_VALUES = 15 * LIMITS.entriesPerImport;

/** A parsed body is in memory while it is handled. It has arrived by then, so no slow client holds a slot. */
const limitJsonBodies = createChildLimiter(3);

export type UploadQueue = (userId: string, handleUpload: () => Promise<void>) => Promise<void>;

/** Runs one upload at a time for each account. One that waits is unread, and holds only its socket. */
export function createUploadQueue(): UploadQueue {
  const accounts = new Map<string, { limit: Limit; uploadCount: number }>();

  return async (userId, handleUpload) => {
    if (!accounts.has(userId) && accounts.size >= LIMITS.uploadsPerServer)
      throw new ServiceError("unavailable", "errors.unavailable");
    const account = accounts.get(userId) ?? { limit: pLimit(1), uploadCount: 0 };
    if (account.uploadCount >= LIMITS.uploadsPerAccount)
      throw new ServiceError("rate-limited", "imports.upload.tooMany");

    accounts.set(userId, account);
    account.uploadCount += 1;
    try {
      await account.limit(handleUpload);
    } finally {
      account.uploadCount -= 1;
      if (account.uploadCount === 0) accounts.delete(userId);
    }
  };
}

function createTooLargeError({ maxBytes }: Upload): ServiceError {
  return new ServiceError("payload-too-large", "imports.upload.tooLarge", {
    max: convertToMegabytes(maxBytes),
  });
}

export function validateUploadHeaders(upload: Upload, request: Request): void {
  const { maxBytes, mediaTypes } = upload;
  if (Number(request.headers["content-length"]) > maxBytes) throw createTooLargeError(upload);
  if ((request.headers["content-encoding"] || "identity").toLowerCase() !== "identity")
    throw new ServiceError("invalid-input", "imports.upload.compressed");
  if (mediaTypes && !request.is([...mediaTypes]))
    throw new ServiceError("invalid-input", "imports.upload.wrongType", { types: mediaTypes.join(", ") });
}

/** The rest of a body over `upload.maxBytes` is discarded, so that the client gets the refusal. */
async function* generateBody(upload: Upload, request: Request): AsyncGenerator<Buffer> {
  const { socket } = request;
  const inactivityTimeoutMs = socket.timeout ?? 0;
  let byteCount = 0;
  // The HTTP server destroys a socket that times out.
  socket.setTimeout(STALL_TIMEOUT_MS);
  try {
    for await (const chunk of request as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount <= upload.maxBytes) yield chunk;
    }
  } catch {
    // The client disconnected, which is no fault of the server.
    throw new ServiceError("invalid-input", "errors.unreadableRequest");
  } finally {
    socket.setTimeout(inactivityTimeoutMs);
  }
  if (byteCount === 0) throw new ServiceError("invalid-input", "imports.upload.empty");
  if (byteCount > upload.maxBytes) throw createTooLargeError(upload);
}

function parseJson(json: string): unknown {
  if (json.split(/[[{,]/, MAX_JSON_VALUES).length === MAX_JSON_VALUES)
    throw new ServiceError("payload-too-large", "imports.errors.tooManyEntries", {
      max: LIMITS.entriesPerImport,
    });
  try {
    return JSON.parse(json);
  } catch {
    throw new ServiceError("invalid-input", "errors.unreadableRequest");
  }
}

/** Calls `handleBody` once the whole body has arrived. Unless `upload` has media types, `request.body` is set first. */
export function runWithUpload(
  upload: Upload,
  request: Request,
  childId: string,
  handleBody: (rawBody: Spool) => Promise<void>,
): Promise<void> {
  return runWithSpool(generateBody(upload, request), (rawBody) => {
    if (upload.mediaTypes) return handleBody(rawBody);
    return limitJsonBodies(childId, async () => {
      request.body = parseJson(await text(rawBody.generateChunks()));
      await handleBody(rawBody);
    });
  });
}
