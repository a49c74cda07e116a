import { randomUUID } from "node:crypto";
import { LIMITS } from "@inchstones/core";
import { createFamily, logSession } from "../../test/support/api";
import { authenticateToken } from "../src/services/accounts/tokenService";
import { exportCsv, exportJson } from "../src/services/exports/exportService";
import { describeWithEachStore } from "./support/servers";
import { defineSessionLimitTests } from "./support/sessionLimitCases";
import { buildLockedStart, readSession } from "./support/sessions";

describeWithEachStore("session limits", (server) => {
  describe("through the API", () => defineSessionLimitTests(server));

  test("a session stored with more addenda than the limit opens whole", async () => {
    const { owner, child } = await createFamily(server);
    const { id: sessionId } = await logSession(owner, child.id, { startedAt: buildLockedStart() });
    const addendum = { sessionId, authorId: owner.id, body: "A note", voidEntryIds: [], voidSession: false };
    for (let count = 0; count <= LIMITS.addendaPerSession; count++) {
      await server.context.store.addenda.insertAddendum({
        ...addendum,
        id: randomUUID(),
        createdAt: new Date(),
      });
    }

    expect((await readSession(owner, sessionId)).addenda).toHaveLength(LIMITS.addendaPerSession + 1);
  });

  test.each([
    ["JSON", exportJson],
    ["CSV", exportCsv],
  ])("a %s export of long sessions holds less than a page at a time", async (_format, startExport) => {
    const { owner, child } = await createFamily(server);
    const whatHappened = "字".repeat(LIMITS.longText);
    await Promise.all(Array.from({ length: 40 }, () => logSession(owner, child.id, { whatHappened })));
    const caller = await authenticateToken(server.context, owner.token);

    const chunks = [];
    for await (const chunk of await startExport(server.context, caller, child.id))
      chunks.push(Buffer.from(chunk));

    expect(Buffer.concat(chunks).length).toBeGreaterThan(LIMITS.pageBytes);
    expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(LIMITS.pageBytes);
  });
});
