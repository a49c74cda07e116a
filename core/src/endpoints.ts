import { aboutMeEndpoints } from "./validators/aboutMe";
import { accessLogEndpoints } from "./validators/accessLog";
import { accessRequestEndpoints } from "./validators/accessRequests";
import { accountDeletionEndpoints } from "./validators/accountDeletion";
import { accountEndpoints } from "./validators/accounts";
import { activityEndpoints } from "./validators/activity";
import { allowanceEndpoints } from "./validators/allowances";
import { batchEndpoints } from "./validators/batch";
import { careAreaEndpoints } from "./validators/careAreas";
import { childEndpoints } from "./validators/children";
import type { CachePolicy, Endpoint } from "./validators/endpoint";
import { exportEndpoints } from "./validators/exports";
import { fileEndpoints } from "./validators/files";
import { goalEndpoints } from "./validators/goals";
import { holdEndpoints } from "./validators/holds";
import { homeEndpoints } from "./validators/home";
import { importEndpoints } from "./validators/imports";
import { inviteEndpoints } from "./validators/invites";
import { membershipEndpoints } from "./validators/memberships";
import { noteEndpoints } from "./validators/notes";
import { orgEndpoints } from "./validators/orgs";
import { postEndpoints } from "./validators/posts";
import { practiceEndpoints } from "./validators/practices";
import { progressEndpoints } from "./validators/progress";
import { reminderEndpoints } from "./validators/reminders";
import { reviewEndpoints } from "./validators/reviews";
import { scheduleEndpoints } from "./validators/schedule";
import { securityEndpoints } from "./validators/security";
import { sessionEndpoints } from "./validators/sessions";

/** A compile error at `satisfies` names a GET that lacks its `cache`. */
type CacheDeclaration = { cache: CachePolicy } | { method: Exclude<Endpoint["method"], "GET"> };

export const endpoints = {
  ...accountEndpoints,
  ...accountDeletionEndpoints,
  ...careAreaEndpoints,
  ...childEndpoints,
  ...holdEndpoints,
  ...homeEndpoints,
  ...goalEndpoints,
  ...sessionEndpoints,
  ...progressEndpoints,
  ...membershipEndpoints,
  ...inviteEndpoints,
  ...postEndpoints,
  ...orgEndpoints,
  ...reminderEndpoints,
  ...exportEndpoints,
  ...accessLogEndpoints,
  ...batchEndpoints,
  ...noteEndpoints,
  ...aboutMeEndpoints,
  ...activityEndpoints,
  ...practiceEndpoints,
  ...scheduleEndpoints,
  ...allowanceEndpoints,
  ...importEndpoints,
  ...securityEndpoints,
  ...accessRequestEndpoints,
  ...fileEndpoints,
  ...reviewEndpoints,
} satisfies Record<string, CacheDeclaration>;

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

/** A POST that only reads, such as a progress summary, needs no declaration and is stored. */
export function getCachePolicy(name: EndpointName): CachePolicy {
  const endpoint: Endpoint = endpoints[name];
  return endpoint.cache ?? { mode: "stored" };
}
