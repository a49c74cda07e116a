import { foldSearchText, matchesSearch } from "@inchstones/core";
import { rawTimeZones, type RawTimeZone } from "@vvo/tzdb";
import { IANAZone } from "luxon";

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

export function formatZoneName(zoneName: string): string {
  return zoneName.replaceAll("_", " ");
}

/* eslint-disable no-restricted-syntax -- Search terms, which match in every language and are never shown. */
/** Common names that the time zone database lacks, by ISO 3166 code. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ["uae"],
  GB: ["uk", "britain", "great britain", "england", "scotland", "wales", "northern ireland"],
  NL: ["holland"],
  US: ["usa", "eeuu", "ee uu", "eua"],
};

/** Where Spanish speakers mostly live, if the name differs by more than accents. Hermes has no Intl.DisplayNames. */
const SPANISH_COUNTRY_NAMES: Record<string, string> = {
  BE: "bélgica",
  BR: "brasil",
  BZ: "belice",
  CH: "suiza",
  DE: "alemania",
  DO: "república dominicana",
  ES: "españa",
  FR: "francia",
  GB: "reino unido",
  GQ: "guinea ecuatorial",
  IE: "irlanda",
  IT: "italia",
  JP: "japón",
  MA: "marruecos",
  NL: "países bajos",
  PH: "filipinas",
  SE: "suecia",
  US: "estados unidos",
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
  const namedZones = rawTimeZones.filter(({ name, countryCode, countryName, alternativeName, mainCities }) =>
    matchesSearch(
      formatZoneName(
        [name, countryName, SPANISH_COUNTRY_NAMES[countryCode], alternativeName, ...mainCities].join(" "),
      ),
      formatZoneName(query),
    ),
  );
  return [...new Set([...countryZones, ...abbreviatedZones, ...namedZones])];
}
