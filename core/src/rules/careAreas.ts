import { DEFAULT_LANGUAGE, LANGUAGES, TRANSLATED_LANGUAGES, type Language, type Translate } from "../locales";
import type { CareArea, CareAreaNames } from "../validators/careAreas";

const BUNDLED_AREA_KEYS = [
  "communication",
  "cognitive",
  "daily-living",
  "behavioural",
  "sensory",
  "motor",
] as const;

function buildBundledArea(key: (typeof BUNDLED_AREA_KEYS)[number], index: number): CareArea {
  const getNames = (language: Language): CareAreaNames => LANGUAGES[language].translation.labels.area[key];
  const names = getNames(DEFAULT_LANGUAGE);
  const translations = Object.fromEntries(
    TRANSLATED_LANGUAGES.map((language) => [language, buildAreaTranslation(names, getNames(language))]),
  );
  return { key, ...names, translations, sortOrder: index + 1, active: true, version: 0 };
}

/** Used until the first response from the server. Version 0 is older than every server version. */
export const BUNDLED_CARE_AREAS = BUNDLED_AREA_KEYS.map(buildBundledArea);

/** Keyed by the English text, so that a renamed area never shows the translation of its former name. */
export function buildAreaTranslation(
  english: CareAreaNames,
  translated: CareAreaNames,
): Record<string, string> {
  return { [english.clinicalTerm]: translated.clinicalTerm, [english.plainName]: translated.plainName };
}

/** Gives `area`, in whichever language it is, its names in `language`. A name without a translation is English. */
export function localizeCareArea({ englishNames, ...area }: CareArea, language: Language): CareArea {
  const { plainName, clinicalTerm } = englishNames ?? area;
  const translation = area.translations?.[language];
  if (!translation) return { ...area, plainName, clinicalTerm };
  return {
    ...area,
    plainName: translation[plainName] ?? plainName,
    clinicalTerm: translation[clinicalTerm] ?? clinicalTerm,
    englishNames: { plainName, clinicalTerm },
  };
}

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
  t: Translate,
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
