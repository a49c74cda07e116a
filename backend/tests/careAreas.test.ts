import { BUNDLED_CARE_AREAS } from "@inchstones/core";
import { createClient } from "../../test/support/api";
import { describeWithEachStore, setUpPostgresServer } from "./support/servers";

async function getChanges(server, since = 0, language = "en") {
  return (
    await createClient(server).get(`/care-areas?since=${since}`).set("Accept-Language", language).expect(200)
  ).body;
}

describeWithEachStore("care areas", (server) => {
  test("a new server has the areas that the app bundles", async () => {
    const { areas } = await getChanges(server);

    expect(areas.map((area) => ({ ...area, version: 0 }))).toEqual(BUNDLED_CARE_AREAS);
  });

  test("the names follow Accept-Language", async () => {
    const { areas } = await getChanges(server, 0, "es-MX");

    expect(areas[0]).toMatchObject({ plainName: "Hablar y entender", clinicalTerm: "Comunicación" });
  });

  test("a client with the current version gets no areas", async () => {
    const { version } = await getChanges(server);

    expect(await getChanges(server, version)).toEqual({ areas: [], version });
  });

  test("a client ahead of the server, as after a restore, gets every area", async () => {
    const everything = await getChanges(server);

    expect(await getChanges(server, everything.version + 1)).toEqual(everything);
  });
});

describe("care areas changed in SQL", () => {
  const server = setUpPostgresServer();

  test.each([
    [
      "update care_areas set plain_name = 'Moving' where key = 'motor'",
      { key: "motor", plainName: "Moving" },
    ],
    ["update care_areas set active = false where key = 'sensory'", { key: "sensory", active: false }],
    ["insert into care_areas values ('feeding', 'Eating', 'Feeding', 7)", { key: "feeding", active: true }],
  ])("%s reaches clients as a delta", async (statement, expectedArea) => {
    const { version } = await getChanges(server);

    await server.pool.query(statement);

    expect(await getChanges(server, version)).toMatchObject({ areas: [expectedArea], version: version + 1 });
  });

  test("a changed translation reaches clients as a delta", async () => {
    const { version } = await getChanges(server);

    await server.pool.query(
      `update care_areas set translations = '{"es": {"Everyday skills": "Rutinas"}}' where key = 'daily-living'`,
    );

    expect((await getChanges(server, version, "es")).areas).toMatchObject([{ plainName: "Rutinas" }]);
  });

  test("a changed English name replaces the translation of the former one", async () => {
    const { version } = await getChanges(server);

    await server.pool.query("update care_areas set plain_name = 'Talking' where key = 'communication'");

    expect((await getChanges(server, version, "es")).areas).toMatchObject([
      { plainName: "Talking", clinicalTerm: "Comunicación" },
    ]);
  });

  test("a delete is rejected, since no delta could carry it", async () => {
    await expect(server.pool.query("delete from care_areas where key = 'cognitive'")).rejects.toThrow(
      "set active = false",
    );
  });
});
