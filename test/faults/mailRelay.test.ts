import { postEmailLink } from "../../backend/tests/support/accounts";
import { createEmailPushSender } from "../../backend/emailPushSender";
import { parseDatabaseSettings } from "../../backend/src/config/settings";
import { createRecordCipher } from "../../backend/src/models/recordCipher";
import { createPostgresStore } from "../../backend/src/models/store";
import { systemClock } from "../../backend/src/ports/clock";
import { createFamily, generateEmail, readMailedCode } from "../support/api";
import { buildInvite } from "../support/invites";
import { waitUntil } from "../support/wait";
import { setUpDeployment } from "./support/deployment";

const CONCURRENT_JOBS = 4;

const deployment = setUpDeployment();
let server;
let family;

beforeAll(async () => {
  server = await deployment.startServer();
  family = await createFamily(server);
});
afterEach(() => deployment.inbox.setRecipientCheck());

/** Asks for a code while the relay refuses every recipient with `reply`, and returns after the refusal. */
async function requestRefusedCode(email: string, reply = "451 4.3.0 Try again later") {
  const refusal = new Promise<void>((resolve) =>
    deployment.inbox.setRecipientCheck((address) => {
      if (address === email) resolve();
      return reply;
    }),
  );
  await postEmailLink(server, { email }).expect(202);
  await refusal;
}

test.each(["550 5.7.1 Access denied", "550 5.4.5 Daily maximum exceeded", "553 5.7.1 Not owned by user"])(
  "mail that the relay refused with %s arrives once the relay is corrected",
  async (reply) => {
    const email = generateEmail();
    await requestRefusedCode(email, reply);

    deployment.inbox.setRecipientCheck();

    expect(await server.readMail(email)).toHaveLength(1);
  },
);

test("of two waiting codes for one address, only the newer is sent", async () => {
  const { email } = family.owner;
  const earlierCount = (await server.readMail(email)).length;
  await requestRefusedCode(email);
  await requestRefusedCode(email);

  deployment.inbox.setRecipientCheck();

  expect(await server.readMail(email)).toHaveLength(earlierCount + 1);
  await postEmailLink(server, { email, code: await readMailedCode(server, email) }).expect(200);
});

test("a code that expired while it waited is not sent", async () => {
  const email = generateEmail();
  await requestRefusedCode(email);

  await deployment.pool.query("update outgoing_mail set expires_at = expires_at - interval '10 minutes'");
  deployment.inbox.setRecipientCheck();

  expect(await server.readMail(email)).toEqual([]);
});

test("an invite to an address that is refused for good is marked undeliverable", async () => {
  const { owner, child } = family;
  const email = generateEmail();
  deployment.inbox.setRecipientCheck(() => "550 5.1.1 User unknown");

  await owner.post("/invites", buildInvite(child.id, { email })).expect(201);

  expect(await server.readMail(email)).toEqual([]);
  expect((await owner.get(`/children/${child.id}/invites`)).body.invites).toMatchObject([
    { undeliverable: true },
  ]);
});

test("a code goes before 3,000 waiting digests", async () => {
  let resumeRelay;
  const relayResumed = new Promise<void>((resolve) => (resumeRelay = resolve));
  let inProgressCount = 0;
  deployment.inbox.setRecipientCheck(() => {
    inProgressCount += 1;
    return relayResumed;
  });
  const cipher = createRecordCipher(parseDatabaseSettings(deployment.settings).DATA_KEYS);
  await createPostgresStore(deployment.pool, cipher).runTransaction(async (store) => {
    const pushSender = createEmailPushSender(store, systemClock);
    for (let index = 0; index < 3000; index++)
      await pushSender.send(family.owner.id, { title: "New posts", body: "1 new post" });
  });
  await waitUntil(() => inProgressCount >= CONCURRENT_JOBS);
  const email = generateEmail();
  await postEmailLink(server, { email }).expect(202);

  // Only the digests in progress can finish: the relay leaves any later one unanswered.
  let endTest;
  const testEnded = new Promise<void>((resolve) => (endTest = resolve));
  deployment.inbox.setRecipientCheck((address) => (address === email ? undefined : testEnded));
  resumeRelay();

  await waitUntil(() => deployment.inbox.messages.some(({ to }) => to === email));
  expect(await deployment.countRows("select from outgoing_mail")).toBeGreaterThanOrEqual(
    3000 - CONCURRENT_JOBS,
  );
  endTest();
});
