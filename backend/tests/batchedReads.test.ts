import { LIMITS, MAX_READS_PER_BATCH } from "@inchstones/core";
import { addMember, createFamily, createGoal, logSession } from "../../test/support/api";
import { createAssignedFamily } from "../../test/support/orgs";
import { describeWithEachStore } from "./support/servers";

function buildRead(resource, childId, query?) {
  return { route: `/children/:id/${resource}`, params: { id: childId }, query };
}

async function readBatch(user, reads) {
  return (await user.post("/batch", { reads }).expect(200)).body.results;
}

describeWithEachStore("a batch of reads", (server) => {
  test("ignores a query parameter without a value, as a GET does", async () => {
    const { owner, child } = await createFamily(server);

    const results = await readBatch(owner, [buildRead("notes", child.id, { kind: "" })]);

    expect(results).toMatchObject([{ body: { notes: [] } }]);
  });

  test("gives a scoped member what each GET gives them", async () => {
    const { owner, child } = await createFamily(server);
    await createGoal(owner, child.id, { areaKey: "sensory" });
    await logSession(owner, child.id);
    const member = await addMember(server, owner, child.id, { areaScope: ["sensory"] });
    const resources = ["goals", "home", "session-details", "progress"];

    const results = await readBatch(
      member,
      resources.map((resource) => buildRead(resource, child.id)),
    );

    const responses = await Promise.all(
      resources.map((resource) => member.get(`/children/${child.id}/${resource}`)),
    );
    expect(results).toEqual(responses.map(({ body }) => ({ body })));
  });

  test("refuses another family's child, and answers the rest", async () => {
    const { owner, child } = await createFamily(server);
    const other = await createFamily(server);

    const results = await readBatch(owner, [
      buildRead("goals", other.child.id),
      buildRead("goals", child.id),
    ]);

    expect(results).toEqual([
      { error: expect.objectContaining({ code: "forbidden" }) },
      { body: expect.anything() },
    ]);
  });

  test("refuses a download, a missing parameter and an invalid query", async () => {
    const { owner, child } = await createFamily(server);

    const results = await readBatch(owner, [
      buildRead("export.json", child.id),
      { route: "/children/:id/goals" },
      buildRead("progress", child.id, { window: "1y" }),
    ]);

    expect(results.map(({ error }) => error.code)).toEqual(["not-found", "not-found", "invalid-input"]);
  });

  test("ends once the response is full", async () => {
    const { owner, child } = await createFamily(server);
    const text = "x".repeat(LIMITS.longText);
    for (let index = 0; index < 3; index++)
      await logSession(owner, child.id, { whatHappened: text, nextSteps: text });

    const results = await readBatch(
      owner,
      Array(MAX_READS_PER_BATCH).fill(buildRead("session-details", child.id)),
    );

    expect(results.length).toBeLessThan(MAX_READS_PER_BATCH);
    expect(JSON.stringify(results.slice(0, -1)).length).toBeLessThan(LIMITS.pageBytes);
  });
});

describeWithEachStore("compression", (server) => {
  async function getEncoding(request) {
    return (await request.set("Accept-Encoding", "gzip").expect(200)).headers["content-encoding"];
  }

  test("a page of sessions is compressed, and may still not be stored", async () => {
    const { owner, child } = await createFamily(server);
    await logSession(owner, child.id, { whatHappened: "x".repeat(LIMITS.longText) });

    await owner
      .get(`/children/${child.id}/sessions`)
      .set("Accept-Encoding", "gzip")
      .expect("Content-Encoding", "gzip")
      .expect("Cache-Control", "no-store");
  });

  test("a batch is compressed unless one of its responses has a code", async () => {
    const { admin } = await createAssignedFamily(server);
    const reads = Array(10).fill({ route: "/reminders" });

    expect(await getEncoding(admin.post("/batch", { reads }))).toBe("gzip");
    expect(
      await getEncoding(admin.post("/batch", { reads: [...reads, { route: "/orgs" }] })),
    ).toBeUndefined();
  });
});
