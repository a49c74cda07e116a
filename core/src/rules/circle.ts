import { z } from "zod";
import { encodeMessage, type Translate } from "../locales";
import type { CareArea } from "../validators/careAreas";
import { areaScopeField } from "../validators/fields";
import type { Membership } from "../validators/memberships";

export const INVITE_LIFETIME_DAYS = 7;

/** The value of an area picker. Unlike in an `areaScope`, the empty array means that nothing is selected. */
export type AreaChoice = "all" | string[];

/** Converts an AreaChoice to an `areaScope`. An empty selection is an error, so that it never grants all areas. */
export const areaChoiceSchema = z
  .union([z.literal("all"), areaScopeField], encodeMessage("validation.chooseSharedAreas"))
  .refine((choice) => choice === "all" || choice.length > 0, encodeMessage("validation.chooseSomeArea"))
  .transform((choice) => (choice === "all" ? [] : choice));

export function convertToAreaChoice(areaScope: string[]): AreaChoice {
  return areaScope.length === 0 ? "all" : areaScope;
}

export function isSameAreaScope(a: string[], b: string[]): boolean {
  return a.length === b.length && a.every((key) => b.includes(key));
}

/** The plain names of the areas in `areaScope`, in the order of `areas`. */
export function describeAreaScope(areaScope: string[], areas: CareArea[], t: Translate): string {
  if (areaScope.length === 0) return t("labels.allAreas");
  const names = areas.filter((area) => areaScope.includes(area.key)).map((area) => area.plainName);
  const hasUnknownArea = names.length < areaScope.length;
  return (hasUnknownArea ? [...names, t("labels.otherArea")] : names).join(", ");
}

export function canBecomeOwner({ role, status }: Pick<Membership, "role" | "status">): boolean {
  return status === "active" && role === "parent";
}
