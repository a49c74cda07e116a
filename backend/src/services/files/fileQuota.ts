import { FILE_QUOTA_GIGABYTES, LIMITS } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import type { FileRecord } from "../../models/tables/files";
import type { ServiceContext } from "../context";
import { requireBelowLimit } from "../growthLimits";
import { ServiceError } from "../serviceError";

/** Throws unless the child has room for all of `newFiles`. Needs the circle's lock. */
export async function requireQuota(
  { store }: ServiceContext,
  childId: string,
  newFiles: FileRecord[],
): Promise<void> {
  const usage = await store.files.getUsage(childId);
  requireBelowLimit("filesPerChild", usage.fileCount + newFiles.length - 1);
  if (usage.byteCount + sumBy(newFiles, ({ byteCount }) => byteCount) > LIMITS.fileBytesPerChild)
    throw new ServiceError("limit-reached", "files.errors.quota", { max: FILE_QUOTA_GIGABYTES });
}
