import { getTranslator, translateIssue } from "@inchstones/core";
import type { z } from "zod";

export const translateToEnglish = getTranslator("en");

/** The English text of the first issue in a failed `result`. */
export function getIssueText(result: z.ZodSafeParseResult<unknown>): string {
  return translateIssue(result.error!.issues[0]!, translateToEnglish);
}
