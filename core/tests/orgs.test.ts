import fc from "fast-check";
import { Settings } from "luxon";
import {
  addMonths,
  computeAssignedGrant,
  computeDeliveryEndMs,
  computeMonthRange,
  findOverlappingIds,
  getMonthInZone,
  MINUTE_MS,
} from "../src";

const PARAMETERS = { seed: 5, numRuns: 500 };

describe("computeAssignedGrant", () => {
  const AREA_KEYS = ["motor", "sensory", "cognitive"];
  const scope = fc.subarray(AREA_KEYS);
  const access = fc.constantFrom("full", "contributor", "viewer");
  const membership = fc.record({
    status: fc.constantFrom("active", "removed"),
    access,
    areaScope: scope,
    ownerAccess: fc.option(access),
    ownerAreaScope: fc.option(scope),
  });
  const formerMembership = membership.map((value) => ({ ...value, status: "removed" as const }));
  const linkScopes = fc.array(scope, { maxLength: 3 });

  function includesArea(areaScope: string[] | null, key: string) {
    return !areaScope?.length || areaScope.includes(key);
  }

  test("a reassignment gives exactly the areas that both a link and the owner allow", () => {
    fc.assert(
      fc.property(
        formerMembership,
        linkScopes,
        fc.constantFrom(...AREA_KEYS, "new-area"),
        (former, after, key) => {
          const grant = computeAssignedGrant(former, { before: [], after });

          expect(grant !== null && includesArea(grant.areaScope, key)).toBe(
            after.some((linkScope) => includesArea(linkScope, key)) &&
              includesArea(former.ownerAreaScope, key),
          );
        },
      ),
      PARAMETERS,
    );
  });

  test("a reassignment never gives full access", () => {
    fc.assert(
      fc.property(formerMembership, linkScopes, (former, after) => {
        expect(computeAssignedGrant(former, { before: [], after })?.access).not.toBe("full");
      }),
      PARAMETERS,
    );
  });

  test("no access is left once the last assignment ends", () => {
    fc.assert(
      fc.property(membership, linkScopes, (current, before) => {
        expect(computeAssignedGrant(current, { before, after: [] })).toBeNull();
      }),
      PARAMETERS,
    );
  });

  test("an area that the owner added stays when one of two assignments ends", () => {
    const areaScope = ["motor", "sensory", "cognitive"];

    const grant = computeAssignedGrant(
      { status: "active", access: "full", areaScope, ownerAccess: "full", ownerAreaScope: areaScope },
      { before: [["motor"], ["sensory"]], after: [["motor"]] },
    );

    expect(grant).toEqual({ access: "full", areaScope: ["motor", "cognitive"] });
  });
});

test("findOverlappingIds agrees with a comparison of every pair", () => {
  const interval = fc.record({
    therapistKey: fc.constantFrom("first", "second", null),
    startedAt: fc.nat(30).map((minute) => new Date(minute * MINUTE_MS)),
    durationMin: fc.integer({ min: 1, max: 12 }),
    voided: fc.nat(4).map((value) => value === 0),
  });

  fc.assert(
    fc.property(fc.array(interval, { maxLength: 12 }), (intervals) => {
      const deliveries = intervals.map((value, index) => ({ ...value, id: String(index) }));
      const comparable = deliveries.filter(({ voided, therapistKey }) => !voided && therapistKey);
      const expected = comparable.filter((a) =>
        comparable.some(
          (b) =>
            a !== b &&
            a.therapistKey === b.therapistKey &&
            a.startedAt.getTime() < computeDeliveryEndMs(b) &&
            b.startedAt.getTime() < computeDeliveryEndMs(a),
        ),
      );

      expect(findOverlappingIds(deliveries)).toEqual(new Set(expected.map(({ id }) => id)));
    }),
    PARAMETERS,
  );
});

describe("months", () => {
  const { defaultLocale } = Settings;
  afterEach(() => {
    Settings.defaultLocale = defaultLocale;
  });

  test("a month's range follows a change of the clocks", () => {
    expect(computeMonthRange("2026-03", "America/New_York")).toEqual({
      from: new Date("2026-03-01T05:00:00Z"),
      to: new Date("2026-04-01T04:00:00Z"),
    });
  });

  test("addMonths crosses the end of a year", () => {
    expect(addMonths("2026-01", -1)).toBe("2025-12");
  });

  test("a month is written in ASCII digits in any locale", () => {
    Settings.defaultLocale = "ar-EG";

    expect(getMonthInZone(new Date("2026-02-01T02:50:00Z"), "America/New_York")).toBe("2026-01");
  });
});
