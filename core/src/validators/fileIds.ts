import { uniq } from "es-toolkit";
import { z } from "zod";
import { LIMITS } from "../limits";
import { encodeMessage } from "../locales";
import { idField, replaceBlank } from "./fields";

export const fileIdListField = z
  .array(idField, encodeMessage("files.errors.list"))
  .max(LIMITS.filesPerRecord, encodeMessage("files.errors.tooMany", { max: LIMITS.filesPerRecord }))
  .overwrite(uniq);

export const fileIdsField = replaceBlank(fileIdListField.optional(), undefined)
  .optional()
  .describe("All of the record's files; any other is erased. Without it, the files stay as they are.");

export const fileIdsSchema = z.array(idField).optional().describe("Absent if there are no files.");
