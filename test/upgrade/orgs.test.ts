import { readSuccessBody } from "../support/api";
import { setUpUpgradedServer } from "./support/releasedServer";

const { server, getClient } = setUpUpgradedServer("format1");

test("an assignment that had ended has its dates from the access history", async () => {
  const { rows } = await server.pool.query("select started_at, ended_at from past_assignments");

  expect(rows).toEqual([
    { started_at: new Date("2026-12-12T14:22:07Z"), ended_at: new Date("2027-01-09T14:22:10.080Z") },
  ]);
});

test("a link that had been revoked does not follow a later rename", async () => {
  const [link] = (await server.pool.query("select * from org_child_links where status = 'revoked'")).rows;
  const readRecord = () =>
    readSuccessBody(getClient("admin").get(`/orgs/${link.org_id}/sessions?month=2026-12`));
  const record = await readRecord();

  await getClient("owner").patch(`/children/${link.child_id}`, { firstName: "Renamed" }).expect(200);

  expect(record.sessions).toContainEqual(expect.objectContaining({ childId: link.child_id }));
  expect(await readRecord()).toEqual(record);
});
