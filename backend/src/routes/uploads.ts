/// <reference lib="es2024.arraybuffer" />
import { promisify } from "node:util";
import { convertToMegabytes, LIMITS, SECOND_MS, type RawBody, type Upload } from "@inchstones/core";
import express, { type Request, type Response } from "express";
import pLimit, { type Limit } from "p-limit";
import { ServiceError } from "../services/serviceError";

/** A photo that the app has reduced is usually smaller, and so does not wait behind a slow PDF. */
const MAX_SMALL_UPLOAD_BYTES = 1_000_000;
const SMALL_UPLOAD_CONCURRENCY = 12;
const LARGE_UPLOAD_CONCURRENCY = 3;
const STALL_TIMEOUT_MS = 15 * SECOND_MS;

/** `declaredBytes` is NaN without a Content-Length. */
export type UploadQueue = (
  userId: string,
  declaredBytes: number,
  handleUpload: () => Promise<void>,
) => Promise<void>;

/** An upload in progress holds its body in memory. One that waits is unread, and holds only its socket. */
export function createUploadQueue(): UploadQueue {
  const limitSmallUploads = pLimit(SMALL_UPLOAD_CONCURRENCY);
  const limitLargeUploads = pLimit(LARGE_UPLOAD_CONCURRENCY);
  const accounts = new Map<string, { limit: Limit; uploadCount: number }>();

  return async (userId, declaredBytes, handleUpload) => {
    const serverLimit = declaredBytes <= MAX_SMALL_UPLOAD_BYTES ? limitSmallUploads : limitLargeUploads;
    const account = accounts.get(userId) ?? { limit: pLimit(1), uploadCount: 0 };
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

/** Reads the body into `buffer`, which grows up to its `maxByteLength`. The rest of a longer body is discarded. */
async function readBytes(upload: Upload, request: Request, buffer: ArrayBuffer): Promise<void> {
  let byteCount = 0;
  try {
    for await (const chunk of request as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > buffer.maxByteLength) continue;
      buffer.resize(byteCount);
      new Uint8Array(buffer).set(chunk, byteCount - chunk.length);
    }
  } catch {
    // The client went away, which is no fault of the server.
    byteCount = 0;
  }
  if (byteCount === 0) throw new ServiceError("invalid-input", "imports.upload.empty");
  if (byteCount > buffer.maxByteLength) throw createTooLargeError(upload);
}

/**
 * Calls `handleBody` with the bytes if `upload` has media types, and otherwise parses JSON into `request.body` first.
 * The bytes are freed once it settles, because the garbage collector would let many bodies pile up.
 */
export async function runWithUpload(
  upload: Upload,
  request: Request,
  response: Response,
  handleBody: (rawBody: RawBody | undefined) => Promise<void>,
): Promise<void> {
  const { maxBytes: limit, mediaTypes } = upload;
  if (Number(request.headers["content-length"]) > limit) throw createTooLargeError(upload);
  const mediaType = mediaTypes?.find((candidate) => request.is(candidate));
  if (mediaTypes && !mediaType)
    throw new ServiceError("invalid-input", "imports.upload.wrongType", { types: mediaTypes.join(", ") });

  const buffer = new ArrayBuffer(0, { maxByteLength: limit });
  const { socket } = request;
  const inactivityTimeoutMs = socket.timeout ?? 0;
  // The HTTP server destroys a socket that times out.
  socket.setTimeout(STALL_TIMEOUT_MS);
  try {
    await (mediaType
      ? readBytes(upload, request, buffer)
      : promisify(express.json({ limit }))(request, response));
  } catch (error) {
    throw (error as { status?: number }).status === 413 ? createTooLargeError(upload) : error;
  } finally {
    socket.setTimeout(inactivityTimeoutMs);
  }

  await handleBody(mediaType ? { bytes: new Uint8Array(buffer), mediaType } : undefined).finally(() =>
    buffer.resize(0),
  );
}
