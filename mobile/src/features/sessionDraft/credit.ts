import { listCreditableOrgIds, type Child, type Session, type SessionUpsert } from "@inchstones/core";
import type { SessionDraft } from "./draftSchema";

/** The server's version of the session that is being edited. */
export type StoredSession = Pick<Session, "startedAt" | "orgId">;

type CreditFields = Pick<SessionDraft, "startedAt" | "orgId" | "isOrgChosen">;

/** The draft's choice of organisation, as a revision states it. */
export function buildCreditRequest(
  { startedAt, orgId, isOrgChosen }: CreditFields,
  child: Child,
): Pick<SessionUpsert, "startedAt" | "orgId" | "isPrivate"> {
  const isPrivate = isOrgChosen && orgId === null && child.assignmentPeriods.length > 0;
  return isPrivate ? { startedAt, orgId, isPrivate } : { startedAt, orgId };
}

/** An edit may always keep the organisation that the session has. */
export function listOrgChoices(child: Child, startedAt: string, storedOrgId: string | null = null): string[] {
  const orgIds = listCreditableOrgIds(child, startedAt);
  return storedOrgId === null || orgIds.includes(storedOrgId) ? orgIds : [...orgIds, storedOrgId];
}
