import { translateToEnglish } from "../../test/support/messages";
import {
  BUNDLED_CARE_AREAS,
  groupByCareArea,
  LANGUAGE_CODES,
  localizeCareArea,
  mergeCareAreas,
} from "../src";

const motor = BUNDLED_CARE_AREAS.find((area) => area.key === "motor");

test("a delta replaces the cached area with the same key", () => {
  const areas = mergeCareAreas(BUNDLED_CARE_AREAS, [{ ...motor, plainName: "Getting about", sortOrder: 0 }]);

  expect(areas.map((area) => area.plainName).slice(0, 2)).toEqual([
    "Getting about",
    "Talking and understanding",
  ]);
  expect(areas).toHaveLength(6);
});

test("goals of inactive and unknown areas are grouped last, under Other", () => {
  const areas = mergeCareAreas(BUNDLED_CARE_AREAS, [{ ...motor, active: false }]);

  const groups = groupByCareArea(
    [{ areaKey: "motor" }, { areaKey: "music" }, { areaKey: "sensory" }],
    areas,
    translateToEnglish,
  );

  expect(groups.map(({ heading, items }) => [heading, items.length])).toEqual([
    ["Senses and comfort · Sensory", 1],
    ["Other", 2],
  ]);
});

test("an area that was fetched in one language is shown correctly in any other", () => {
  for (const fetchedLanguage of LANGUAGE_CODES) {
    const fetchedArea = localizeCareArea(motor, fetchedLanguage);

    expect(localizeCareArea(fetchedArea, "en")).toEqual(motor);
    expect(localizeCareArea(fetchedArea, "es").plainName).toBe("Moverse y usar las manos");
  }
});
