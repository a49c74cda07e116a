import { text } from "node:stream/consumers";
import { logSession } from "../../test/support/api";
import { addOrgMember, createClinic } from "../../test/support/orgs";
import { authenticateToken } from "../src/services/accounts/tokenService";
import { exportDeliveries } from "../src/services/deliveries/deliveryExport";
import { exportCsv, exportJson } from "../src/services/exports/exportService";
import { describeWithEachStore } from "./support/servers";
import { createCircle } from "./support/sessions";

/** Reads the first chunk, as a client that then stops reading does. Returns a function that reads the rest. */
async function pauseDownload(chunks: AsyncIterable<string>) {
  await chunks[Symbol.asyncIterator]().next();
  return () => text(chunks);
}

describeWithEachStore("a download in progress", (server) => {
  describe.each([
    ["JSON", exportJson],
    ["CSV", exportCsv],
  ])("of a child's %s", (_format, startExport) => {
    test.each([
      ["the member is removed", "forbidden", (circle) => circle.removeTherapist()],
      ["their areas narrow", "forbidden", (circle) => circle.updateTherapist({ areaScope: ["motor"] })],
      ["their token is revoked", "unauthenticated", (circle) => circle.therapist.post("/auth/signout")],
    ])("aborts when %s", async (_title, code, changeAccess) => {
      const circle = await createCircle(server);
      await logSession(circle.owner, circle.child.id);
      const caller = await authenticateToken(server.context, circle.therapist.token);
      const resumeDownload = await pauseDownload(await startExport(server.context, caller, circle.child.id));

      await changeAccess(circle);

      await expect(resumeDownload()).rejects.toMatchObject({ code });
    });
  });

  test("of delivered sessions aborts when the admin is removed", async () => {
    const { admin, org } = await createClinic(server);
    const secondAdmin = await addOrgMember(server, admin, org.id, { role: "admin" });
    const caller = await authenticateToken(server.context, secondAdmin.token);
    const resumeDownload = await pauseDownload(
      (await exportDeliveries(server.context, caller, org.id, {})).chunks,
    );

    await admin.delete(`/orgs/${org.id}/members/${secondAdmin.id}`).expect(204);

    await expect(resumeDownload()).rejects.toMatchObject({ code: "forbidden" });
  });
});
