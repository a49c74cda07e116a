import type { TableDeclaration } from "../tableDeclaration";
import { NOT_IN_CHILD_RECORD, UNREADABLE_TEXT } from "./columns";
import type {
  addenda,
  AddendumContent,
  goalEntries,
  SessionContent,
  sessions,
  sessionTombstones,
  SessionVersionContent,
  sessionVersions,
} from "./sessions";

const EPOCH = new Date(0).toISOString();

/** The child and the audiences of the session `s`: its author, and those who can see an area of its entries. */
const SESSION_AUDIENCES_SQL = `
  select s.child_id, array_to_string(array['allAreas', 'user:' || s.author_id] || array(
    select distinct (select 'area:' || area_key from goals where id = goal_id) from goal_entries
    where session_id = s.id order by 1), chr(10))`;

export const sessionsDeclaration: TableDeclaration<typeof sessions, SessionContent> = {
  scope: { audiencesSql: `${SESSION_AUDIENCES_SQL} from changed s` },
  export: { within: "sessions" },
  onAuthorPurge: "keep",
  placeholder: { whatHappened: UNREADABLE_TEXT, nextSteps: "", entryNotesByGoalId: {} },
};

export const goalEntriesDeclaration: TableDeclaration<typeof goalEntries> = {
  // An entry is written with its session or an addendum, which covers every audience but that of a removed entry.
  scope: {
    audiencesSql:
      "select child_id, 'area:' || area_key from goals where id = any(array(select goal_id from changed))",
    countsOnlyDeletes: true,
  },
  export: { within: "sessions" },
  onAuthorPurge: "keep",
};

export const addendaDeclaration: TableDeclaration<typeof addenda, AddendumContent> = {
  scope: {
    audiencesSql: `${SESSION_AUDIENCES_SQL} from sessions s where s.id = any(array(select session_id from changed))`,
  },
  export: { within: "sessions" },
  onAuthorPurge: "keep",
  placeholder: { body: UNREADABLE_TEXT },
};

export const sessionVersionsDeclaration: TableDeclaration<typeof sessionVersions, SessionVersionContent> = {
  ...NOT_IN_CHILD_RECORD,
  placeholder: {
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
};

export const sessionTombstonesDeclaration: TableDeclaration<typeof sessionTombstones> = {
  ...NOT_IN_CHILD_RECORD,
  onAuthorPurge: "keep",
};
