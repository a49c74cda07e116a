import type { EndpointName } from "@inchstones/core";
import type { MemoryTables } from "../../../../test/memory/database";
import type { AccessScenario, ActorName, EndpointCall } from "../accessScenario";

export const OWNER: ActorName[] = ["owner"];
export const ADMIN: ActorName[] = ["linkedAdmin"];
export const AUTHOR: ActorName[] = ["contributor"];
export const INVITEE: ActorName[] = ["nonMember"];
export const WRITERS: ActorName[] = ["owner", "full", "contributor", "scoped"];
export const MEMBERS: ActorName[] = [...WRITERS, "viewer"];
export const SIGNED_IN: ActorName[] = [...MEMBERS, "removed", "nonMember", "linkedAdmin", "otherAdmin"];
export const ALL_ACTORS: ActorName[] = [...SIGNED_IN, "signedOut"];

export interface AccessCase {
  endpoint: EndpointName;
  /** Distinguishes several cases of one endpoint. */
  variant?: string;
  /** Every other actor must get 403, or 401 if signed out. */
  allowed: ActorName[];
  /** `actor` is set for each allowed write. */
  buildCall?(scenario: AccessScenario, actor?: ActorName): EndpointCall | Promise<EndpointCall>;
  /** A table that each allowed request must change. Without it, no table may change. */
  changes?: keyof MemoryTables;
  /** Overrides the endpoint's success status. */
  allowedStatus?: number;
  /** Set if an allowed request changes an actor's access, so that the scenario cannot be reused. */
  altersScenario?: true;
}

export function targetChild(body?: object) {
  return ({ child }: AccessScenario) => ({ params: { id: child.id }, body });
}
