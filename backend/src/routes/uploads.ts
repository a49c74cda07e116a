import { promisify } from "node:util";
import { convertToMegabytes, LIMITS, SECOND_MS, type RawBody, type Upload } from "@inchstones/core";
import express, { type Request, type Response } from "express";
import pLimit, { type Limit } from "p-limit";
import { ServiceError } from "../services/serviceError";

const CONCURRENCY_PER_ACCOUNT = 2;
const CONCURRENCY_PER_SERVER = 6;
const STALL_TIMEOUT_MS = 15 * SECOND_MS;

export type UploadQueue = (userId: string, handleUpload: () => Promise<void>) => Promise<void>;

/** An upload in progress holds its body in memory. One that waits is unread, and holds only its socket. */
export function createUploadQueue(): UploadQueue {
  const serverLimit = pLimit(CONCURRENCY_PER_SERVER);
  const accounts = new Map<string, { limit: Limit; uploadCount: number }>();

  return async (userId, handleUpload) => {
    const account = accounts.get(userId) ?? { limit: pLimit(CONCURRENCY_PER_ACCOUNT), uploadCount: 0 };
    if (account.uploadCount >= LIMITS.uploadsPerAccount)
      throw new ServiceError("rate-limited", "imports.upload.tooMany");

    accounts.set(userId, account);
    account.uploadCount += 1;
    try {
      await account.limit(() => serverLimit(handleUpload));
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

/** Resolves to the bytes if `upload` has media types, and otherwise parses JSON into `request.body`. */
export async function readUpload(
  upload: Upload,
  request: Request,
  response: Response,
): Promise<RawBody | undefined> {
  const { maxBytes: limit, mediaTypes } = upload;
  if (Number(request.headers["content-length"]) > limit) throw createTooLargeError(upload);
  const mediaType = mediaTypes?.find((candidate) => request.is(candidate));
  if (mediaTypes && !mediaType)
    throw new ServiceError("invalid-input", "imports.upload.wrongType", { types: mediaTypes.join(", ") });

  const parseBody = mediaType ? express.raw({ limit, type: mediaType }) : express.json({ limit });
  const inactivityTimeoutMs = request.socket.timeout ?? 0;
  // The HTTP server destroys a socket that times out.
  request.socket.setTimeout(STALL_TIMEOUT_MS);
  try {
    await promisify(parseBody)(request, response);
  } catch (error) {
    throw (error as { status?: number }).status === 413 ? createTooLargeError(upload) : error;
  } finally {
    request.socket.setTimeout(inactivityTimeoutMs);
  }

  if (!mediaType) return undefined;
  if (!request.body?.length) throw new ServiceError("invalid-input", "imports.upload.empty");
  return { bytes: request.body, mediaType };
}
