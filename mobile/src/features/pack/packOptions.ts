import {
  areaChoiceSchema,
  reviewRequestSchema,
  translateIssue,
  type AreaChoice,
  type ReviewRequest,
} from "@inchstones/core";
import type { ZodError } from "zod";
import { t } from "../../i18n";

export interface PackOptions {
  from: string;
  to: string;
  areaChoice: AreaChoice;
  /** The parents-only notes that are ticked. */
  parentNoteIds?: string[];
}

export interface ParsedPackOptions {
  /** Undefined while the dates or areas are invalid. */
  request: ReviewRequest | undefined;
  errors: { dates?: string; areaChoice?: string };
}

function translateFirstIssue(error: ZodError | undefined): string | undefined {
  const issue = error?.issues[0];
  return issue && translateIssue(issue, t);
}

export function parsePackOptions({ from, to, areaChoice, parentNoteIds }: PackOptions): ParsedPackOptions {
  const areaResult = areaChoiceSchema.safeParse(areaChoice);
  const requestResult = reviewRequestSchema.safeParse({ from, to, areaKeys: areaResult.data, parentNoteIds });
  return {
    request: areaResult.success ? requestResult.data : undefined,
    errors: {
      dates: translateFirstIssue(requestResult.error),
      areaChoice: translateFirstIssue(areaResult.error),
    },
  };
}
