import { getTranslator, type Translate } from "../locales";
import type { CareArea } from "../validators/careAreas";

/** Used until the first response from the server. Version 0 is older than every server version. */
export const BUNDLED_CARE_AREAS: CareArea[] = [
  { key: "communication", plainName: "Talking and understanding", clinicalTerm: "Communication" },
  { key: "cognitive", plainName: "Thinking and learning", clinicalTerm: "Cognitive" },
  { key: "daily-living", plainName: "Everyday skills", clinicalTerm: "Daily living" },
  { key: "behavioural", plainName: "Feelings and actions", clinicalTerm: "Behavioural" },
  { key: "sensory", plainName: "Senses and comfort", clinicalTerm: "Sensory" },
  { key: "motor", plainName: "Moving and using hands", clinicalTerm: "Motor" },
].map((area, index) => ({ ...area, sortOrder: index + 1, active: true, version: 0 }));

export const OTHER_AREA_NAME = "Other";

export function formatCareArea(area: CareArea): string {
  return `${area.plainName} · ${area.clinicalTerm}`;
}

/** Applies a server delta to the cached areas and returns them in display order. */
export function mergeCareAreas(cached: CareArea[], changed: CareArea[]): CareArea[] {
  const areasByKey = new Map([...cached, ...changed].map((area) => [area.key, area]));
  return [...areasByKey.values()].sort((a, b) => a.sortOrder - b.sortOrder || a.key.localeCompare(b.key));
}

export interface CareAreaGroup<Item> {
  /** Null for the "Other" group, which holds the items of inactive and unknown areas. */
  area: CareArea | null;
  heading: string;
  items: Item[];
}

/** Groups `items` in the order of `areas`, omitting empty groups. */
export function groupByCareArea<Item extends { areaKey: string }>(
  items: Item[],
  areas: CareArea[],
  t: Translate = getTranslator("en"),
): CareAreaGroup<Item>[] {
  const activeAreas = areas.filter((area) => area.active);
  const activeKeys = new Set(activeAreas.map((area) => area.key));
  const groups: CareAreaGroup<Item>[] = activeAreas.map((area) => ({
    area,
    heading: formatCareArea(area),
    items: items.filter((item) => item.areaKey === area.key),
  }));
  groups.push({
    area: null,
    heading: t("labels.otherArea"),
    items: items.filter((item) => !activeKeys.has(item.areaKey)),
  });
  return groups.filter((group) => group.items.length > 0);
}
