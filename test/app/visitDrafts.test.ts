import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@inchstones/core";
import {
  buildVisitPreset,
  findImpliedVisit,
  findVisitDraft,
} from "../../mobile/src/features/schedule/visitPreset";
import { addToGroup, replaceGroupDraft } from "../../mobile/src/features/sessionDraft/group";
import { refreshDefaultStart, setStartDate } from "../../mobile/src/features/sessionDraft/startTime";
import { startTimer, stopTimer } from "../../mobile/src/features/sessionDraft/timer";
import {
  applyVisit,
  applyVisitIfPrepared,
  createVisitGroup,
} from "../../mobile/src/features/sessionDraft/visitDrafts";
import { buildDraft, buildGoal, NOW, runValidation } from "./support/sessionDrafts";

const [ADA, BEN, CAL] = [randomUUID(), randomUUID(), randomUUID()];
const DAY_MINUTES = 24 * 60;

const getInstant = (minute) => new Date(NOW.getTime() + minute * MINUTE_MS).toISOString();
const buildPreparedDraft = (childId, overrides = {}) =>
  buildDraft([buildGoal()], { childId, rating: null, ...overrides });
const buildBegunDraft = (childId, overrides = {}) => buildPreparedDraft(childId, { rating: 3, ...overrides });

function buildVisit(childId, overrides = {}) {
  const { startsAt = getInstant(0) } = overrides;
  return {
    appointmentId: randomUUID(),
    childId,
    therapistId: "therapist",
    orgId: null,
    startsAt,
    localDate: startsAt.slice(0, 10),
    timeZone: "UTC",
    durationMin: 30,
    locationType: "school",
    status: "planned",
    sessionId: null,
    ...overrides,
  };
}

function buildPreset(visits, storedDrafts = []) {
  return buildVisitPreset(visits, { timetable: visits, storedDrafts }, NOW);
}

function startVisit(overrides) {
  return applyVisit(buildPreparedDraft(ADA), buildPreset([buildVisit(ADA, overrides)]));
}

function startGroupVisit(visits, storedDrafts = [], visit = buildPreset(visits, storedDrafts)) {
  return createVisitGroup({
    blankDraft: applyVisit(buildPreparedDraft(ADA), visit),
    visit,
    storedDrafts,
    loggableChildIds: [ADA, BEN, CAL],
    generateId: randomUUID,
  });
}

describe("the start of a visit's session", () => {
  test.each([
    ["about to begin", 3, 3],
    ["under way", -28, -28],
    ["over", -DAY_MINUTES, -DAY_MINUTES],
    ["hours ahead", 120, 0],
  ])("for a visit that is %s, at minute %i, is minute %i", (_name, visitMinute, expectedMinute) => {
    expect(startVisit({ startsAt: getInstant(visitMinute) }).startedAt).toBe(getInstant(expectedMinute));
  });

  test("follows the timer while the visit is under way", () => {
    const draft = startVisit({ startsAt: getInstant(-10) });
    expect(startTimer(draft, Date.parse(getInstant(0))).startedAt).toBe(getInstant(0));
  });

  test("ignores the timer in a late write-up", () => {
    const draft = startVisit({ startsAt: getInstant(-DAY_MINUTES) });
    expect(startTimer(draft, Date.parse(getInstant(0))).startedAt).toBe(getInstant(-DAY_MINUTES));
  });

  test("is not that of an abandoned write-up of another visit", () => {
    const storedDraft = startVisit({ startsAt: getInstant(-DAY_MINUTES) });
    const draft = applyVisitIfPrepared(storedDraft, buildPreset([buildVisit(ADA)]));
    expect(refreshDefaultStart(draft, startVisit({})).startedAt).toBe(getInstant(0));
  });
});

test.each([
  [30, 45, []],
  [30, 46, ["durationMin"]],
  [300, 310, []],
])(
  "a visit of %i minutes that is timed at %i has the errors %j",
  (durationMin, timedMinutes, expectedFields) => {
    const startMs = Date.parse(getInstant(0));
    const draft = stopTimer(
      startTimer(startVisit({ durationMin }), startMs),
      startMs + timedMinutes * MINUTE_MS,
    );
    expect(runValidation({ ...draft, rating: 4 }).errors.map(({ field }) => field)).toEqual(expectedFields);
  },
);

describe("a stored draft", () => {
  test("that is only prepared takes its visit's credit, length and place", () => {
    const draft = buildPreparedDraft(ADA);
    expect(applyVisitIfPrepared(draft, buildPreset([buildVisit(ADA)]))).toEqual({
      ...draft,
      orgId: null,
      isOrgChosen: true,
      durationMin: "30",
      visitDurationMin: 30,
      locationType: "school",
    });
  });

  test("that has begun is not changed by its visit", () => {
    const draft = buildBegunDraft(ADA, { orgId: randomUUID(), isOrgChosen: true });
    expect(applyVisitIfPrepared(draft, buildPreset([buildVisit(ADA)]))).toEqual(draft);
  });

  test("belongs to the nearest of its child's visits that day", () => {
    const draft = buildBegunDraft(ADA, { startedAt: getInstant(-235) });
    const timetable = [-DAY_MINUTES, -240, 0].map((minute) =>
      buildVisit(ADA, { startsAt: getInstant(minute) }),
    );
    const context = { timetable, storedDrafts: [draft] };
    expect(timetable.map((visit) => findVisitDraft(visit, context))).toEqual([undefined, draft, undefined]);
  });
});

describe("in a group visit", () => {
  const visits = [ADA, BEN, CAL].map((childId) => buildVisit(childId));
  const listChildIds = (drafts) => drafts.map(({ childId }) => childId);

  test("each child has their own credit", () => {
    const orgId = randomUUID();
    expect(startGroupVisit([buildVisit(ADA), buildVisit(BEN, { orgId })])).toMatchObject([
      { orgId: null, isOrgChosen: true },
      { orgId, isOrgChosen: true },
    ]);
  });

  test("each child keeps their own length while another's session is entered", () => {
    const group = startGroupVisit([buildVisit(ADA), buildVisit(BEN, { durationMin: 60 })]);
    expect(replaceGroupDraft(group, { ...group[0], rating: 4, locationType: "home" })).toMatchObject([
      { durationMin: "30" },
      { durationMin: "60" },
    ]);
  });

  test("a child with a prepared draft joins with its goals", () => {
    const draft = buildPreparedDraft(BEN);
    expect(startGroupVisit(visits, [draft])[1]).toMatchObject({
      childId: BEN,
      entries: draft.entries,
      needsDefaultGoals: undefined,
    });
  });

  test.each([0, 1])("child %i, whose session began alone, joins with all of it", (groupIndex) => {
    const draft = buildBegunDraft(visits[groupIndex].childId, { startedAt: getInstant(-2) });
    const group = startGroupVisit(visits, [draft]);
    expect(group[groupIndex]).toEqual({ ...draft, groupId: group[2].groupId, groupIndex });
  });

  test("a child with yesterday's unfinished session stays out", () => {
    const draft = buildBegunDraft(BEN, { startedAt: getInstant(-DAY_MINUTES) });
    expect(listChildIds(startGroupVisit(visits, [draft]))).toEqual([ADA, CAL]);
  });

  test("that child joins the running group once the other session is gone", () => {
    const otherDraft = buildBegunDraft(BEN, { startedAt: getInstant(-DAY_MINUTES) });
    const preset = buildPreset(visits, [otherDraft]);
    const runningGroup = addToGroup([buildBegunDraft(ADA)], [CAL], randomUUID);
    expect(startGroupVisit(visits, runningGroup, preset)).toMatchObject([...runningGroup, { childId: BEN }]);
  });

  test("nobody joins yesterday's unfinished session", () => {
    const draft = buildBegunDraft(ADA, { startedAt: getInstant(-DAY_MINUTES) });
    expect(startGroupVisit(visits, [draft])).toEqual([]);
  });

  test("a child who was taken out with results stays out", () => {
    const group = addToGroup([buildBegunDraft(ADA)], [CAL], randomUUID);
    const takenOutDraft = buildBegunDraft(BEN, { groupId: group[0].groupId });
    expect(startGroupVisit(visits, [...group, takenOutDraft])).toEqual(group);
  });
});

describe("a session that is opened from the child's page", () => {
  const openSession = (visits) =>
    applyVisit(buildPreparedDraft(ADA), findImpliedVisit(visits, "therapist", NOW));

  test("takes the length, place and credit of the author's nearest visit that day", () => {
    const laterVisit = buildVisit(ADA, { startsAt: getInstant(120), durationMin: 60, orgId: randomUUID() });
    expect(openSession([laterVisit, buildVisit(ADA, { startsAt: getInstant(-3) })])).toMatchObject({
      durationMin: "30",
      locationType: "school",
      orgId: null,
      isOrgChosen: true,
    });
  });

  test("loses that visit's organisation if it is dated another day", () => {
    const draft = openSession([buildVisit(ADA, { orgId: randomUUID() })]);
    expect(setStartDate(draft, "UTC", "2026-10-01")).toMatchObject({ orgId: null, isOrgChosen: false });
  });

  test("starts with its timer, even if that visit is over", () => {
    const draft = openSession([buildVisit(ADA, { startsAt: getInstant(-240) })]);
    expect(startTimer(draft, NOW.getTime()).startedAt).toBe(getInstant(0));
  });

  test.each([{ therapistId: "colleague" }, { status: "delivered" }, { startsAt: getInstant(-DAY_MINUTES) }])(
    "takes nothing from a visit with %j",
    (overrides) => {
      expect(openSession([buildVisit(ADA, overrides)]).durationMin).toBe("45");
    },
  );
});
