import { foldSearchText, type Child } from "@inchstones/core";
import { groupBy } from "es-toolkit";
import { t } from "../i18n";

type NamedChild = Pick<Child, "id" | "firstName" | "ownerName">;

/** Distinguishes children with the same first name in a list. */
export function describeFamily(ownerName: string): string {
  return t("children.family", { name: ownerName });
}

/** Ignores case, accents and spaces. */
function foldName({ firstName }: Pick<Child, "firstName">): string {
  return foldSearchText(firstName).replace(/\s/g, "");
}

function formatNameWithOwner({ firstName, ownerName }: NamedChild): string {
  return `${firstName} (${ownerName})`;
}

function hasSameName(a: Pick<Child, "firstName">, b: Pick<Child, "firstName">): boolean {
  return foldName(a) === foldName(b);
}

/** A child with the name of `candidate`, unless their dates of birth tell them apart. */
export function findPossibleDuplicate(
  children: Child[],
  candidate: Pick<Child, "firstName" | "dob">,
): Child | undefined {
  return children.find(
    (child) => hasSameName(child, candidate) && (!child.dob || !candidate.dob || child.dob === candidate.dob),
  );
}

function isNamesake(a: NamedChild, b: NamedChild): boolean {
  return a.id !== b.id && hasSameName(a, b);
}

/** The first name of `childId`, followed by the owner's name if `children` contains a namesake. */
export function getDistinctChildName(
  children: NamedChild[],
  childId: string | undefined,
): string | undefined {
  const child = children.find(({ id }) => id === childId);
  if (!child) return undefined;
  const hasNamesake = children.some((other) => isNamesake(other, child));
  return hasNamesake ? formatNameWithOwner(child) : child.firstName;
}

/** By id, the distinct names of the children who have a namesake. It takes one pass, for a whole caseload. */
export function buildNamesakeNames(children: NamedChild[]): Record<string, string> {
  const namesakes = Object.values(groupBy(children, foldName))
    .filter((group) => group.length > 1)
    .flat();
  return Object.fromEntries(namesakes.map((child) => [child.id, formatNameWithOwner(child)]));
}
