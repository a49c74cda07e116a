import { randomUUID } from "node:crypto";
import { endpoints, ERROR_STATUSES, type Endpoint } from "@inchstones/core";
import { WebSocket } from "ws";
import { createClient } from "../../test/support/api";
import {
  callEndpoint,
  createAccessScenario,
  type AccessScenario,
  type ActorName,
} from "./support/accessScenario";
import { ACCESS_TABLE } from "./support/accessTable";
import { ALL_ACTORS, MEMBERS, type AccessCase } from "./support/accessTable/accessCase";
import { buildSocketUrl, readHandshakeStatus } from "./support/boardClient";
import { describeCasesWithEachStore, describeWithEachStore } from "./support/servers";
import { listChangedTables } from "./support/tableChanges";

function getToken({ users }: AccessScenario, actor: ActorName) {
  return actor === "signedOut" ? undefined : users[actor].token;
}

function getRefusalStatus(actor: ActorName) {
  return actor === "signedOut" ? 401 : 403;
}

function getSuccessStatus({ response, download, status = 200, emptyStatus = 204 }: Endpoint) {
  return response || download ? status : emptyStatus;
}

/** A sync batch answers 200 and reports a refusal in its result, which this converts to an error response. */
function unwrapSyncRefusal({ status, body }) {
  const { id, status: syncStatus, ...result } = body.results?.[0] ?? {};
  return syncStatus === "refused"
    ? { status: ERROR_STATUSES[result.error.code], body: result }
    : { status, body };
}

test("the access table covers every endpoint", () => {
  const coveredNames: string[] = ACCESS_TABLE.map(({ endpoint }) => endpoint);

  expect(Object.keys(endpoints).filter((name) => !coveredNames.includes(name))).toEqual([]);
});

describeCasesWithEachStore("the access table", ACCESS_TABLE, (server, cases) => {
  let scenario: AccessScenario;
  let isScenarioReusable = false;

  beforeEach(async () => {
    if (!isScenarioReusable) scenario = await createAccessScenario(server);
    isScenarioReusable = true;
  });

  async function expectRefused(actor: ActorName, { endpoint }: AccessCase, call) {
    const response = await callEndpoint(createClient(server, getToken(scenario, actor)), endpoint, call);
    expect({ actor, ...unwrapSyncRefusal(response) }).toEqual({
      actor,
      status: getRefusalStatus(actor),
      body: { error: expect.any(Object) },
    });
  }

  async function expectAllowed(actor: ActorName, { endpoint: name, allowedStatus }: AccessCase, call) {
    const endpoint: Endpoint = endpoints[name];
    const { status, body } = unwrapSyncRefusal(
      await callEndpoint(createClient(server, getToken(scenario, actor)), name, call),
    );
    expect({ actor, status }).toEqual({ actor, status: allowedStatus ?? getSuccessStatus(endpoint) });
    // Parsing drops undeclared fields, so equality also shows that the response has none.
    if (endpoint.response && !allowedStatus) expect(body).toEqual(endpoint.response.parse(body));
  }

  async function expectUnknownIdsIndistinguishable({ endpoint }: AccessCase, call) {
    const { nonMember } = scenario.users;
    const params = Object.fromEntries(Object.keys(call.params).map((name) => [name, randomUUID()]));
    const { body } = await callEndpoint(nonMember, endpoint, call);
    await callEndpoint(nonMember, endpoint, { ...call, params }).expect(403, body);
  }

  for (const accessCase of cases) {
    const { endpoint, variant, allowed, changes, altersScenario } = accessCase;
    const buildCall = async (actor?: ActorName) => (await accessCase.buildCall?.(scenario, actor)) ?? {};
    const refused = ALL_ACTORS.filter((actor) => !allowed.includes(actor));

    test(variant ? `${endpoint} (${variant})` : endpoint, async () => {
      isScenarioReusable = !altersScenario;
      const [readers, writers] = changes ? [[], allowed] : [allowed, []];
      const call = await buildCall();

      const tablesChangedWithoutWrites = await listChangedTables(server, async () => {
        await Promise.all(refused.map((actor) => expectRefused(actor, accessCase, call)));
        await Promise.all(readers.map((actor) => expectAllowed(actor, accessCase, call)));
        if (call.params) await expectUnknownIdsIndistinguishable(accessCase, call);
      });
      expect(tablesChangedWithoutWrites).toEqual([]);

      for (const actor of writers) {
        const writeCall = await buildCall(actor);
        expect(await listChangedTables(server, () => expectAllowed(actor, accessCase, writeCall))).toContain(
          changes,
        );
      }
    });
  }
});

describeWithEachStore("the board's WebSocket handshake", (server) => {
  let scenario: AccessScenario;
  beforeAll(async () => (scenario = await createAccessScenario(server)));

  test.each(ALL_ACTORS)("as %s", async (actor) => {
    const token = getToken(scenario, actor);
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const socket = new WebSocket(buildSocketUrl(server, scenario.child.id), { headers });

    expect(await readHandshakeStatus(socket)).toBe(MEMBERS.includes(actor) ? 101 : getRefusalStatus(actor));
  });
});
