import { IANAZone } from "luxon";
import { formatTime } from "../../mobile/src/format/dates";
import {
  describeZone,
  formatZoneName,
  resolveTimeZone,
  searchTimeZones,
} from "../../mobile/src/format/timeZones";
import { runInLanguage } from "../../mobile/src/i18n";
import { getCachedChildren } from "../../mobile/src/offline/cache/cachedQueries";
import { createChild, signUp } from "../support/api";
import { loadChildren, setUpPhones } from "./offline/support/fixtures";

const { server, signInOnNewPhone } = setUpPhones();

/** Simulates Hermes on a system that does not list `zoneName`. */
function rejectZoneName(zoneName: string) {
  const { isValidZone } = IANAZone;
  IANAZone.resetCache();
  jest.spyOn(IANAZone, "isValidZone").mockImplementation((name) => name !== zoneName && isValidZone(name));
}

afterEach(() => {
  jest.restoreAllMocks();
  IANAZone.resetCache();
});

test("a supported zone name is unchanged", () => {
  expect(resolveTimeZone("America/Detroit")).toBe("America/Detroit");
});

test.each([
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["US/Eastern", "America/New_York"],
])("the unsupported zone name %s resolves to one with the offsets of %s", (zoneName, expectedZoneName) => {
  const listOffsets = (name: string) =>
    ["2025-01-15", "2025-07-15"].map((date) => IANAZone.create(name).offset(Date.parse(date)));
  rejectZoneName(zoneName);

  expect(listOffsets(resolveTimeZone(zoneName))).toEqual(listOffsets(expectedZoneName));
});

test("a child's times are shown on a phone that does not list the child's zone name", async () => {
  const owner = await signUp(server);
  await createChild(owner, { timeZone: "Asia/Kolkata" });
  const phone = await signInOnNewPhone(owner);
  rejectZoneName("Asia/Kolkata");

  await loadChildren(phone);

  const [{ timeZone }] = getCachedChildren(phone.getStore().queryClient);
  expect(formatTime("2025-01-15T05:00:00Z", timeZone)).toContain("10:30");
});

test.each([
  ["uk", "Europe/London"],
  [" U.K. ", "Europe/London"],
  ["Scotland", "Europe/London"],
  ["uae", "Asia/Dubai"],
  ["Reino Unido", "Europe/London"],
  ["republica dominicana", "America/Santo_Domingo"],
  ["Perú", "America/Lima"],
  ["lodz", "Europe/Warsaw"],
  ["America/New_York", "America/New_York"],
])("a search for %j lists %s first", (query, zoneName) => {
  expect(searchTimeZones(query)[0].name).toBe(zoneName);
});

describe("in Spanish", () => {
  test.each([
    ["America/Mexico_City", "América/Ciudad de México"],
    ["Europe/Madrid", "Europa/Madrid"],
    ["UTC", "UTC"],
  ])("the zone %s is named %s", (zoneName, expected) => {
    expect(runInLanguage("es", () => formatZoneName(zoneName))).toBe(expected);
  });

  test("a time in another zone names its city", () => {
    expect(runInLanguage("es", () => formatTime("2025-01-15T05:00:00Z", "Pacific/Easter"))).toMatch(
      /, hora de Isla de Pascua$/,
    );
  });

  test("a city is found, and described by its country", () => {
    expect(runInLanguage("es", () => searchTimeZones("nueva york").map(describeZone))).toEqual([
      "Estados Unidos",
    ]);
  });
});
