import { randomUUID } from "node:crypto";
import { startTestServer } from "../../../test/memory/server";
import { buildEntry, createFamily, logSession } from "../../../test/support/api";

// Runs in its own process, because jest-expo resolves packages as React Native does.
async function main() {
  const server = await startTestServer();
  const { owner, child, goal } = await createFamily(server);
  await logSession(owner, child.id, { entries: [buildEntry(goal.id, 35)] });
  await owner.post(`/children/${child.id}/posts`, { id: randomUUID(), body: "Welcome to the board" });
  await owner.post("/orgs", { name: "Example Clinic", timeZone: "UTC" });

  process.on("disconnect", () => process.exit());
  process.send({
    url: server.url,
    email: owner.email,
    password: owner.password,
    token: owner.token,
    childId: child.id,
  });
}

void main();
