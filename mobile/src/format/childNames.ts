import { foldSearchText, type Child } from "@inchstones/core";
import { t } from "../i18n";

type NamedChild = Pick<Child, "id" | "firstName" | "ownerName">;

/** Distinguishes children with the same first name in a list. */
export function describeFamily(ownerName: string): string {
  return t("children.family", { name: ownerName });
}

/** Ignores case, accents and spaces. */
function hasSameName(a: Pick<Child, "firstName">, b: Pick<Child, "firstName">): boolean {
  const foldName = (name: string): string => foldSearchText(name).replace(/\s/g, "");
  return foldName(a.firstName) === foldName(b.firstName);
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
  return hasNamesake ? `${child.firstName} (${child.ownerName})` : child.firstName;
}
