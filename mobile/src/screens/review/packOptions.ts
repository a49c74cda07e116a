import {
  areaChoiceSchema,
  familyStatementField,
  reviewRequestSchema,
  type AreaChoice,
  type ReviewRequest,
} from "@inchstones/core";

export interface PackOptions {
  from: string;
  to: string;
  areaChoice: AreaChoice;
  statement: string;
}

export interface ParsedPackOptions {
  /** Undefined while the dates or areas are invalid. */
  request: ReviewRequest | undefined;
  /** Undefined while the statement is invalid. */
  statement: string | undefined;
  errors: { dates?: string; areaChoice?: string; statement?: string };
}

export function parsePackOptions({ from, to, areaChoice, statement }: PackOptions): ParsedPackOptions {
  const areaResult = areaChoiceSchema.safeParse(areaChoice);
  const requestResult = reviewRequestSchema.safeParse({ from, to, areaKeys: areaResult.data });
  const statementResult = familyStatementField.safeParse(statement);
  return {
    request: areaResult.success ? requestResult.data : undefined,
    statement: statementResult.data,
    errors: {
      dates: requestResult.error?.issues[0]?.message,
      areaChoice: areaResult.error?.issues[0]?.message,
      statement: statementResult.error?.issues[0]?.message,
    },
  };
}
