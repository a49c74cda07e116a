import { FEATURES } from "../features";
import { ACCOUNT_CASES } from "./accountCases";
import { CHILD_CASES } from "./childCases";
import { CIRCLE_CASES } from "./circleCases";
import { GOAL_CASES } from "./goalCases";
import { HOLD_CASES } from "./holdCases";
import { ORG_CASES } from "./orgCases";
import { REMINDER_CASES } from "./reminderCases";
import { SESSION_CASES } from "./sessionCases";

export const ACCESS_TABLE = [
  ACCOUNT_CASES,
  REMINDER_CASES,
  CHILD_CASES,
  GOAL_CASES,
  SESSION_CASES,
  HOLD_CASES,
  CIRCLE_CASES,
  ORG_CASES,
  ...FEATURES.map(({ accessCases = [] }) => accessCases),
].flat();
