import { randomUUID } from "node:crypto";
import { endpoints, MINUTE_MS } from "@inchstones/core";
import { createServerClient } from "../../mobile/src/api/client";
import { callEndpoint, createAccessScenario } from "./support/accessScenario";
import { ACCESS_TABLE } from "./support/accessTable";
import { describeCasesWithEachStore } from "./support/servers";
import { listChangedTables } from "./support/tableChanges";

const TABLES_CHANGED_BY_REPEAT = {
  // These record the time of the latest call.
  markSeen: ["seenMarks"],
  registerDevice: ["pushDevices"],
  saveReminders: ["reminders"],
  // Only the hash of a token or code is stored, so a repeat has to issue another.
  signUp: ["authTokens"],
  signIn: ["authTokens", "outgoingMail"],
  signInWithEmailLink: ["emailCodes", "outgoingMail"],
  sendEmailLink: ["emailCodes", "outgoingMail"],
  createInvite: ["invites"],
  requestAddressChange: ["emailCodes", "outgoingMail"],
  startSecondFactor: ["secondFactors"],
};

// A repeated sign-out gets 401, and tokenRevocation.ts in the app reads that as done.
// New recovery codes need an unused second-factor code each time.
const UNREPEATABLE_ENDPOINTS = ["signOut", "replaceRecoveryCodes"];
const WRITE_CASES = ACCESS_TABLE.filter(
  ({ endpoint, changes }) =>
    changes && endpoints[endpoint].method !== "GET" && !UNREPEATABLE_ENDPOINTS.includes(endpoint),
);

describeCasesWithEachStore("a write that is repeated after a lost reply", WRITE_CASES, (server, cases) => {
  let scenario;

  for (const { endpoint, variant = "", allowed, buildCall, altersScenario } of cases) {
    test(`${endpoint} ${variant} succeeds in the app and happens once`, async () => {
      const currentScenario = scenario ?? (await createAccessScenario(server));
      scenario = altersScenario ? undefined : currentScenario;
      const user = currentScenario.users[allowed[0]];
      const { body, ...target } = (await buildCall?.(currentScenario)) ?? {};
      // The app sends each optional client-made id.
      const call = {
        ...target,
        body: endpoints[endpoint].body && { id: randomUUID(), requestId: randomUUID(), ...body },
      };
      const appClient = createServerClient({ apiUrl: server.url, httpAdapter: "fetch", token: user.token });
      await callEndpoint(user, endpoint, call);
      server.clock.advanceTime(MINUTE_MS);

      const changedTables = await listChangedTables(server, async () => {
        const response = await appClient.callEndpoint(endpoint, call);
        if (endpoint === "syncSessions") expect(response.results).toMatchObject([{ status: "synced" }]);
      });

      expect(changedTables.filter((name) => !TABLES_CHANGED_BY_REPEAT[endpoint]?.includes(name))).toEqual([]);
    });
  }
});
