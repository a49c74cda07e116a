import type { Child } from "@inchstones/core";

type NamedChild = Pick<Child, "id" | "firstName" | "ownerName">;

/** Distinguishes children with the same first name in a list. */
export function describeFamily(ownerName: string): string {
  return `Family: ${ownerName}`;
}

function isNamesake(a: NamedChild, b: NamedChild): boolean {
  return a.id !== b.id && a.firstName.toLowerCase() === b.firstName.toLowerCase();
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
