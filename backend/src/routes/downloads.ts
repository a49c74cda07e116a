import { pipeline } from "node:stream/promises";
import { LIMITS, SECOND_MS } from "@inchstones/core";
import type { Response } from "express";
import type { Logger } from "pino";
import type { Download } from "../controllers/types";
import { ServiceError } from "../services/serviceError";

/** A partly sent write counts as progress once, so a stalled download ends within twice this time. */
const STALL_TIMEOUT_MS = 15 * SECOND_MS;

/** Runs `sendDownload` for the user, or refuses at once if this server has too many downloads open. */
export type DownloadLimiter = (
  userId: string | undefined,
  sendDownload: () => Promise<void>,
) => Promise<void>;

/** Each open export holds a page of records in memory. */
export const EXPORT_LIMITS = { perAccount: LIMITS.downloadsPerAccount, perServer: LIMITS.downloadsPerServer };
/** Each open file holds only one small chunk. */
export const FILE_LIMITS = { perAccount: 30, perServer: 150 };

export function createDownloadLimiter(limits: { perAccount: number; perServer: number }): DownloadLimiter {
  const activeUserIds: (string | undefined)[] = [];
  return async (userId, sendDownload) => {
    if (activeUserIds.filter((id) => id === userId).length >= limits.perAccount)
      throw new ServiceError("rate-limited", "errors.ownDownloadsRunning");
    if (activeUserIds.length >= limits.perServer)
      throw new ServiceError("unavailable", "errors.downloadsBusy");

    activeUserIds.push(userId);
    try {
      await sendDownload();
    } finally {
      activeUserIds.splice(activeUserIds.indexOf(userId), 1);
    }
  };
}

/** Reads the next chunk only once the last is sent. */
export function streamDownload(
  { fileName, chunks }: Download,
  mediaType: string,
  response: Response,
  logger: Logger,
): Promise<void> {
  response.setTimeout(STALL_TIMEOUT_MS, () => {
    logger.warn("download stalled");
    response.destroy();
  });
  // A browser that displays the file in spite of `attachment` must run nothing in it.
  response.setHeader("Content-Security-Policy", "default-src 'none'; sandbox");
  return pipeline(chunks, response.attachment(fileName).type(mediaType));
}
