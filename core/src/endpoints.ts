import { accessLogEndpoints } from "./validators/accessLog";
import { accountDeletionEndpoints } from "./validators/accountDeletion";
import { accountEndpoints } from "./validators/accounts";
import { careAreaEndpoints } from "./validators/careAreas";
import { childEndpoints } from "./validators/children";
import { exportEndpoints } from "./validators/exports";
import { goalEndpoints } from "./validators/goals";
import { holdEndpoints } from "./validators/holds";
import { homeEndpoints } from "./validators/home";
import { inviteEndpoints } from "./validators/invites";
import { membershipEndpoints } from "./validators/memberships";
import { orgEndpoints } from "./validators/orgs";
import { postEndpoints } from "./validators/posts";
import { progressEndpoints } from "./validators/progress";
import { reminderEndpoints } from "./validators/reminders";
import { sessionEndpoints } from "./validators/sessions";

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
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
