import { foldSearchText, matchesSearch, type Language } from "@inchstones/core";
import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { IANAZone } from "luxon";
import { getLanguage } from "../i18n";
import spanishPlaceNames from "./placeNames/es.json";

/** The countries and parts of zone names that differ from English. Hermes has no Intl.DisplayNames. */
const PLACE_NAMES: Partial<Record<Language, Record<string, string>>> = { es: spanishPlaceNames };

function isSupportedZone(zoneName: string): boolean {
  return IANAZone.create(zoneName).isValid;
}

/**
 * Returns `zoneName`, or an equivalent name if this phone's Intl rejects it. Hermes accepts only the names
 * that the system lists: iOS has Asia/Calcutta but not Asia/Kolkata, and older Android lacks Europe/Kyiv.
 */
export function resolveTimeZone(zoneName: string): string {
  if (isSupportedZone(zoneName)) return zoneName;
  return rawTimeZones.find(({ group }) => group.includes(zoneName))?.group.find(isSupportedZone) ?? zoneName;
}

function splitZoneName(zoneName: string): string[] {
  return zoneName.replaceAll("_", " ").split("/");
}

function translatePlace(englishName: string): string {
  return PLACE_NAMES[getLanguage()]?.[englishName] ?? englishName;
}

export function formatZoneName(zoneName: string): string {
  return splitZoneName(zoneName).map(translatePlace).join("/");
}

/** `alternativeName`, such as "Eastern Time", exists only in English. */
export function describeZone({ countryName, alternativeName }: RawTimeZone): string {
  return getLanguage() === "en" ? `${countryName} · ${alternativeName}` : translatePlace(countryName);
}

/* eslint-disable no-restricted-syntax -- Search terms, which match in every language and are never shown. */
/** Common names that the time zone database lacks, by ISO 3166 code. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ["uae"],
  GB: ["uk", "britain", "great britain", "england", "scotland", "wales", "northern ireland"],
  NL: ["holland"],
  US: ["usa", "eeuu", "ee uu", "eua"],
};
/* eslint-enable no-restricted-syntax */

/** The zones whose country code or alias is `query`, then those with that abbreviation, then those whose names match. */
export function searchTimeZones(query: string): RawTimeZone[] {
  const shortName = foldSearchText(query).replaceAll(".", "").trim();
  const countryZones = rawTimeZones.filter(
    ({ countryCode }) =>
      countryCode.toLowerCase() === shortName || COUNTRY_ALIASES[countryCode]?.includes(shortName),
  );
  const abbreviatedZones = rawTimeZones.filter(
    ({ abbreviation }) => abbreviation.toLowerCase() === shortName,
  );
  const namedZones = rawTimeZones.filter(({ name, countryName, alternativeName, mainCities }) => {
    const places = [...splitZoneName(name), countryName];
    const translations = Object.values(PLACE_NAMES).flatMap((names) => places.map((place) => names[place]));
    return matchesSearch(
      [...places, ...translations, alternativeName, ...mainCities].join(" "),
      splitZoneName(query).join(" "),
    );
  });
  return [...new Set([...countryZones, ...abbreviatedZones, ...namedZones])];
}
