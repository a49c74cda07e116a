import { foldSearchText, type CountBasis } from "@inchstones/core";
import { findKey } from "es-toolkit";

// What the English and Spanish words of a column's title suggest. The user sees each suggestion before it is saved.

const AREA_PATTERNS: Record<string, RegExp> = {
  communication:
    /\b(word|speech|speak|talk|says|sentence|request|asks|mands?\b|tacts?\b|sign(s|ing)\b|vocab|articul|answer|palabra|habla|dice|frase|pide|senas)/,
  cognitive:
    /\b(read(s|ing)|letter|counts|counting|match|sort|colou?r(s|es)\b|shape|puzzle|attention|lee\b|lectura|letra|cuenta|atencion)/,
  "daily-living":
    /\b(toilet|potty|accident|dress|teeth|wash|spoon|eat(s|ing)|sleep|shoe|bano|panal|viste|vestir|dientes|lava|cuchara|duerme)/,
  behavioural:
    /\b(meltdown|tantrum|ag+res+i|hitting|biting|elop|self.?(injur|harm)|scream|cr(ies|ying)|calm|wait|turn[ -]taking|takes turns|rabieta|berrinche|grit|turnos|espera)/,
  sensory: /\b(sensor|texture?|noise|tolera|headphone|ruido)/,
  motor:
    /\b(walk|jump|balanc|stair|stack|grasp|scissors|pencil|crawl|catch|camina|salta|equilibrio|escalera|apila|tijera|lapiz|gatea)/,
};
const LOWER_IS_BETTER =
  /\b(meltdown|tantrum|outburst|ag+res+i|hits|hitting|biting|scream|cr(ies|ying)|self.?(injur|harm)|elop|accident|incident|refus|error|seizure|prompts|latenc|stutter|rabieta|berrinche|crisis|golpes|grit|llanto|autolesi|convulsi)/;
/** As in "Minutes without crying". */
const NEGATION = /\b(without|instead|no|free|sin|en vez)\b/;

const BASIS_PATTERNS = {
  hour: /(\b(per|an|por) |\/ ?)(hour|hr|hora)\b|\bhourly\b/,
  day: /(\b(per|a|por|al) |\/ ?)(day|dia)\b/,
};

export function suggestCountBasis(title: string): CountBasis {
  return findKey(BASIS_PATTERNS, (pattern) => pattern.test(foldSearchText(title))) ?? "session";
}

export function suggestsAverageTime(title: string): boolean {
  return /\b(latenc|average|avg|mean\b|promedio)/.test(foldSearchText(title));
}

/** Undefined unless the title points to exactly one area. */
export function suggestAreaKey(title: string): string | undefined {
  const text = foldSearchText(title);
  const areaKeys = Object.keys(AREA_PATTERNS).filter((key) => AREA_PATTERNS[key]!.test(text));
  return areaKeys.length === 1 ? areaKeys[0] : undefined;
}

/** The results play no part, because a goal that followed their slope would call any change progress. */
export function suggestsLowerIsBetter(title: string): boolean {
  const text = foldSearchText(title).replace(/\bno\.? (of|de)\b/, "");
  return LOWER_IS_BETTER.test(text) && !NEGATION.test(text);
}
