import { DAY_MS, LIMITS, MAX_SAMPLE_ENTRIES } from "@inchstones/core";
import { buildEntry, createFamily, logSession } from "../../test/support/api";
import { createLastSessionModel } from "../src/models/lastSessionModel";
import { createProgressModel } from "../src/models/progressModel";
import { createSessionModel } from "../src/models/sessionModel";
import { NEXT_STEPS_SEARCH_LIMIT } from "../src/services/sessions/sessionAggregates";
import { setUpPostgresServer } from "./support/servers";
import { createCircle } from "./support/sessions";

const SESSION_COUNT = 3000;
const MAX_SCANNED_ROWS = 500;
const PAGE_BOUNDS = { limit: LIMITS.defaultPageSize, maxBytes: LIMITS.pageBytes };

const server = setUpPostgresServer();
let childId, ownerId, therapistId, selections, otherFamily;

beforeAll(async () => {
  otherFamily = await createFamily(server);
  const { owner, child, therapist, motorGoal, speechGoal } = await createCircle(server);
  [childId, ownerId, therapistId] = [child.id, owner.id, therapist.id];
  selections = {
    "no scope": { childId },
    "a scope with many matches": { childId, goalIds: [motorGoal.id], exemptAuthorId: therapistId },
    "a scope with one old match": { childId, goalIds: [speechGoal.id], exemptAuthorId: therapistId },
  };
  await logSession(owner, childId, {
    startedAt: "2000-01-01T00:00:00Z",
    entries: [buildEntry(speechGoal.id, 50)],
  });
  await server.pool.query(
    `with inserted as (
      insert into sessions (id, child_id, author_id, started_at, duration_min, location_type, rating, voided,
        has_next_steps, revision_hashes, locked_at, created_at, updated_at, ciphertext)
      select gen_random_uuid(), $1, $2, now() - n * interval '1 day', 30, 'home', 3, false,
        true, '{}', now(), now(), now(), ''
      from generate_series(1, $4) as n returning *
    )
    insert into goal_entries (id, session_id, goal_id, measure_type, value, position, voided,
      author_id, started_at, location_type, session_voided)
    select id, id, $3, 'percent', 50, 1, false, author_id, started_at, location_type, false from inserted`,
    [childId, ownerId, motorGoal.id, SESSION_COUNT],
  );
  await server.pool.query("analyze");
});

function sumScannedRows(node) {
  const rowsPerLoop = node["Relation Name"] ? node["Actual Rows"] + (node["Rows Removed by Filter"] ?? 0) : 0;
  return (node.Plans ?? []).reduce(
    (sum, child) => sum + sumScannedRows(child),
    rowsPerLoop * node["Actual Loops"],
  );
}

/** Runs the query of `callModel` under EXPLAIN ANALYZE, and returns how many table rows it read. */
async function countScannedRows(callModel) {
  let rowCount;
  const client = {
    async query({ text, values }) {
      const { rows } = await server.pool.query(`explain (analyze, format json) ${text}`, values);
      rowCount = sumScannedRows(rows[0]["QUERY PLAN"][0].Plan);
      return { rows: [] };
    },
  };
  await callModel({
    ...createSessionModel({ client }),
    ...createLastSessionModel({ client }),
    ...createProgressModel({ client }),
  });
  return rowCount;
}

describe.each(["no scope", "a scope with many matches", "a scope with one old match"])(
  "with %s",
  (selectionName) => {
    test.each([
      ["a page", (model, selection) => model.listSessions(selection, PAGE_BOUNDS)],
      [
        "a page by a frequent author",
        (model, selection) => model.listSessions(selection, { authorId: ownerId, ...PAGE_BOUNDS }),
      ],
      [
        "a page by an author with no sessions",
        (model, selection) => model.listSessions(selection, { authorId: therapistId, ...PAGE_BOUNDS }),
      ],
      ["the list of authors", (model, selection) => model.listAuthors(selection)],
      [
        "a week's total",
        (model, selection) => model.sumSessionTime(selection, { from: new Date(Date.now() - 7 * DAY_MS) }),
      ],
      [
        "the next steps",
        (model, selection) =>
          model.listLatestWithNextSteps(selection, { searchLimit: NEXT_STEPS_SEARCH_LIMIT }),
      ],
    ])("the query for %s does not scan the history", async (_title, callModel) => {
      expect(await countScannedRows((model) => callModel(model, selections[selectionName]))).toBeLessThan(
        MAX_SCANNED_ROWS,
      );
    });
  },
);

test("the query for a scoped member's last session does not scan the history", async () => {
  const scopes = [{ childId, areaScope: ["communication"] }];

  expect(
    await countScannedRows((model) => model.findLastSessionTimes(therapistId, scopes, new Date())),
  ).toBeLessThan(MAX_SCANNED_ROWS);
});

test("the query for the last own session of a member with none does not scan the history", async () => {
  expect(await countScannedRows((model) => model.findLatestByAuthor(childId, therapistId))).toBeLessThan(
    MAX_SCANNED_ROWS,
  );
});

test("the query for a child's state does not scan the history", async () => {
  expect(await countScannedRows((model) => model.readChildState(childId, new Date()))).toBeLessThan(
    MAX_SCANNED_ROWS,
  );
});

test("the query for a week's progress does not scan the history when most goals have few entries", async () => {
  const { owner, child, goal } = otherFamily;
  const session = await logSession(owner, child.id);
  await server.pool.query(
    `with inserted as (
      insert into goals (id, child_id, area_key, measure_type, baseline, target, status, history,
        created_at, updated_at, ciphertext)
      select gen_random_uuid(), child_id, area_key, measure_type, baseline, target, status, history,
        created_at, updated_at, ''
      from goals, generate_series(1, $3) where id = $1 returning id
    )
    insert into goal_entries (id, session_id, goal_id, measure_type, value, position, voided,
      started_at, location_type, session_voided)
    select id, $2, id, 'percent', 50, 1, false, now(), 'home', false from inserted`,
    [goal.id, session.id, SESSION_COUNT / 2],
  );
  await server.pool.query("vacuum analyze goal_entries");
  const { goalIds } = selections["a scope with many matches"];
  const now = new Date();
  const query = {
    from: new Date(now - 7 * DAY_MS),
    to: now,
    latestBefore: now,
    latestCount: MAX_SAMPLE_ENTRIES,
  };

  expect(await countScannedRows((model) => model.listEntries(goalIds, query))).toBeLessThan(MAX_SCANNED_ROWS);
});
