import { fork } from "node:child_process";
import { join } from "node:path";
import { detectMediaType, LIMITS, MINUTE_MS, type FileMediaType } from "@inchstones/core";
import { runMemoryIntensiveTask } from "./memoryIntensiveTasks";
import { ServiceError } from "./serviceError";

/** Plain JavaScript, so that it runs from beside this file in the source and in the build. */
const PHOTO_PROCESS_PATH = join(__dirname, "photoProcess.js");

export type PhotoResult =
  | { status: "converted"; bytes: Uint8Array; thumbnail: Uint8Array }
  | { status: "too-large"; maxPixels: number }
  | { status: "unreadable" };

export interface ConvertedFile {
  mediaType: FileMediaType;
  bytes: Uint8Array;
  thumbnail?: Uint8Array;
}

/** Each photo gets a process, because glibc keeps hundreds of megabytes of what sharp's threads have freed. */
function runPhotoProcess(input: Uint8Array): Promise<PhotoResult> {
  return new Promise((resolve, reject) => {
    const child = fork(PHOTO_PROCESS_PATH, [String(LIMITS.photoPixels)], {
      execArgv: [],
      stdio: ["pipe", "ignore", "ignore", "ipc"],
      serialization: "advanced",
      timeout: MINUTE_MS,
    });
    child.on("message", (result) => resolve(result as PhotoResult)).on("error", reject);
    child.on("close", (exitCode, signal) =>
      reject(new Error(`Photo process ended with ${signal ?? exitCode} and no result`)),
    );
    child.stdin!.on("error", reject).end(input);
  });
}

/** Turns uploaded bytes into what is stored. Their declared media type plays no part. */
export async function convertUpload(bytes: Uint8Array): Promise<ConvertedFile> {
  const mediaType = detectMediaType(bytes);
  if (!mediaType) throw new ServiceError("invalid-input", "files.errors.wrongType");
  if (mediaType === "application/pdf") return { mediaType, bytes };

  const result = await runMemoryIntensiveTask(() => runPhotoProcess(bytes));
  if (result.status === "unreadable") throw new ServiceError("invalid-input", "files.errors.badPhoto");
  if (result.status === "too-large")
    throw new ServiceError("payload-too-large", "files.errors.tooManyPixels", {
      max: result.maxPixels / 1e6,
    });
  return { mediaType, bytes: result.bytes, thumbnail: result.thumbnail };
}
