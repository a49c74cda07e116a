import { purgeExpiredData } from "../../../backend/src/services/deletion/purgeService";
import { startTestServer } from "../../../test/memory/server";
import {
  addMember,
  buildEntry,
  createClient,
  createFamily,
  logSession,
  readSuccessBody,
  signUp,
} from "../../../test/support/api";
import { uploadFile } from "../../../test/support/files";
import { createOrg } from "../../../test/support/orgs";
import { createPost } from "../../../test/support/posts";

// Runs in its own process, because jest-expo resolves packages as React Native does.
async function main() {
  const server = await startTestServer();
  const commands = {
    readMail: server.readMail,
    advanceTime: server.clock.advanceTime,
    resetTime: server.clock.resetTime,
    purgeExpiredData: () => purgeExpiredData(server.context),
    holdMember: ({ membershipId }) =>
      server.context.store.memberships.updateMembership(membershipId, { status: "held" }),
    signUp: () => signUp(server),
    sendRequest: ({ token }, method, path, body) =>
      readSuccessBody(createClient(server, token)[method](path, body)),
    addTherapist: ({ token }, childId) => addMember(server, createClient(server, token), childId),
    addParent: ({ token }, childId) =>
      addMember(server, createClient(server, token), childId, { role: "parent", access: "full" }),
    uploadFile: ({ token }, childId) => uploadFile(createClient(server, token), childId),
    async createFamily() {
      const { owner, child, goal } = await createFamily(server);
      await logSession(owner, child.id, { entries: [buildEntry(goal.id, 35)] });
      await createPost(owner, child.id, "Welcome to the board");
      await createOrg(owner);
      return { owner, child, goal };
    },
  };

  process.on("message", async ({ name, args }) => process.send((await commands[name](...args)) ?? null));
  process.on("disconnect", () => process.exit());
  process.send(server.url);
}

void main();
