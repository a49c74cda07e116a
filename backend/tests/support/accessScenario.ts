import {
  buildEndpointPath,
  DAY_MS,
  endpoints,
  type Endpoint,
  type EndpointName,
  type RawBody,
} from "@inchstones/core";
import type { TestServer } from "../../../test/memory/server";
import { addMember, buildEntry, createFamily, logSession, signUp } from "../../../test/support/api";
import { createAssignedFamily, createOrg } from "../../../test/support/orgs";

/** A circle with one caller of every kind. Its goal and session are in the motor area, outside `scoped`'s areas. */
export async function createAccessScenario(server: TestServer) {
  const { owner, child, goal, org, admin, therapist } = await createAssignedFamily(server);
  const [full, viewer, scoped, removed, { owner: nonMember }, otherAdmin] = await Promise.all([
    addMember(server, owner, child.id, { role: "parent", access: "full" }),
    addMember(server, owner, child.id, { role: "caregiver", access: "viewer" }),
    addMember(server, owner, child.id, { access: "full", areaScope: ["communication"] }),
    addMember(server, owner, child.id, { access: "full" }),
    createFamily(server),
    signUp(server),
  ]);
  await owner.delete(`/children/${child.id}/members/${removed.membershipId}`).expect(204);

  return {
    server,
    users: {
      owner,
      full,
      contributor: therapist,
      viewer,
      scoped,
      removed,
      nonMember,
      linkedAdmin: admin,
      otherAdmin,
    },
    child,
    goal,
    org,
    otherOrg: await createOrg(otherAdmin),
    lockedSession: await logSession(therapist, child.id, {
      startedAt: new Date(Date.now() - 8 * DAY_MS).toISOString(),
      entries: [buildEntry(goal.id, 50)],
    }),
  };
}

export type AccessScenario = Awaited<ReturnType<typeof createAccessScenario>>;
export type ActorName = keyof AccessScenario["users"] | "signedOut";

export interface EndpointCall {
  params?: Record<string, string>;
  query?: object;
  body?: object;
  rawBody?: RawBody;
}

export function callEndpoint(
  client,
  name: EndpointName,
  { params, query = {}, body, rawBody }: EndpointCall,
) {
  const endpoint: Endpoint = endpoints[name];
  const request = client[endpoint.method.toLowerCase()](buildEndpointPath(endpoint, params), body).query(
    query,
  );
  return rawBody ? request.type(rawBody.mediaType).send(Buffer.from(rawBody.bytes)) : request;
}
