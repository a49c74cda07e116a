import { isDeepStrictEqual } from "node:util";
import { getTableName, type Table } from "drizzle-orm";

export const UNREADABLE_TEXT = "(Unreadable)";
const EPOCH = new Date(0).toISOString();

/** Thrown by a write that would replace a damaged ciphertext with its placeholder. */
export class UnreadableRecordError extends Error {}

/** What a row of each table reads as if its ciphertext is damaged. */
const PLACEHOLDERS_BY_TABLE: Record<string, object> = {
  addenda: { body: UNREADABLE_TEXT },
  children: { firstName: UNREADABLE_TEXT, dob: null, notes: "" },
  goals: { title: UNREADABLE_TEXT, description: "", unit: "", ratingLabels: [] },
  invites: { email: UNREADABLE_TEXT },
  name_snapshots: { name: UNREADABLE_TEXT },
  orgs: { name: UNREADABLE_TEXT, linkCode: "" },
  outgoing_mail: { to: UNREADABLE_TEXT, subject: "", text: "" },
  posts: { body: UNREADABLE_TEXT },
  session_versions: {
    orgId: null,
    startedAt: EPOCH,
    updatedAt: EPOCH,
    durationMin: 1,
    locationType: "home",
    rating: 1,
    whatHappened: UNREADABLE_TEXT,
    nextSteps: "",
    entries: [],
  },
  sessions: { whatHappened: UNREADABLE_TEXT, nextSteps: "", entryNotesByGoalId: {} },
  users: { email: UNREADABLE_TEXT, displayName: UNREADABLE_TEXT },
};

export function buildPlaceholderContent(table: Table): object {
  return { ...structuredClone(PLACEHOLDERS_BY_TABLE[getTableName(table)]), unreadable: true };
}

/** Whether `content` still has every value of the placeholder that it was read as. */
export function isPlaceholderContent(table: Table, content: object): boolean {
  return isDeepStrictEqual({ ...content }, { ...content, ...buildPlaceholderContent(table) });
}

/** Returns `content` as it is stored. Content read as a placeholder can be stored only once all its text is retyped. */
export function omitUnreadableFlag({ unreadable, ...content }: { unreadable?: true }): object {
  if (unreadable && Object.values(content).includes(UNREADABLE_TEXT)) throw new UnreadableRecordError();
  return content;
}
