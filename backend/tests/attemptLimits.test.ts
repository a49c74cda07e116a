import { startTestServer, createMemoryStorage, type TestServer } from "../../test/memory/server";
import { createClient, generateEmail, signUp, signUpUnconfirmed } from "../../test/support/api";
import { enableSecondFactor } from "../../test/support/secondFactor";
import { countAttempt, limitFailedAttempts } from "../src/services/attemptLimits";
import { postEmailLink, signIn, signInByEmailLink, WRONG_CODE } from "./support/accounts";

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer(createMemoryStorage(), { rateLimitScale: 1 });
});
afterEach(() => server.stop());

async function countStatuses(requestCount: number, sendRequest) {
  const counts = {};
  for (const { status } of await Promise.all(Array.from({ length: requestCount }, sendRequest)))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

function countPasswordAttempt(account: string, ipAddress: string) {
  return countAttempt(server.context, { kind: "password", account, ipAddress });
}

test("of 15 concurrent password guesses, 10 are checked", async () => {
  const { email } = await signUpUnconfirmed(server);

  expect(await countStatuses(15, () => signIn(server, email, "a wrong guess"))).toEqual({ 401: 10, 429: 5 });
});

test("successful sign-ins do not count", async () => {
  const { email, password } = await signUpUnconfirmed(server);

  for (let index = 0; index < 12; index++) await signIn(server, email, password).expect(200);
});

test("every email link request gets 202, and at most 6 are mailed to one address", async () => {
  const email = generateEmail();

  for (let index = 0; index < 8; index++) {
    await postEmailLink(server, { email }).expect(202, "");
    // Delivers the mail, which the next code's would otherwise replace in the queue.
    await server.readMail(email);
  }

  expect(await server.readMail(email)).toHaveLength(6);
});

test.each([
  ["an account", async () => (await signUp(server)).email],
  ["no account", generateEmail],
])("the seventh code for an address with %s is reported as not sent", async (_title, createAddress) => {
  const email = await createAddress();
  const outcomes = [];

  for (let index = 0; index < 7; index++)
    outcomes.push(
      (await createClient(server).post("/auth/email-link/send", { email }).expect(202)).body.outcome,
    );

  expect(outcomes).toEqual([...Array(6).fill("sent"), "limited"]);
});

test("the seventh confirmation code is refused with advice to use the last", async () => {
  const user = await signUpUnconfirmed(server);
  await countStatuses(5, () => user.post("/auth/resend-confirmation"));

  const { body } = await user.post("/auth/resend-confirmation").expect(429);

  expect(body.error.message).toContain("Use the last one");
});

test("a password set by email link works at once after ten wrong ones", async () => {
  const { email } = await signUp(server);
  await countStatuses(10, () => signIn(server, email, "a wrong guess"));
  const newPassword = "a new long password";

  await (await signInByEmailLink(server, email)).put("/account/password", { newPassword }).expect(200);

  await signIn(server, email, newPassword).expect(200);
});

test("refused sign-ups with an address do not block its email link", async () => {
  const { email } = await signUpUnconfirmed(server);
  await Promise.allSettled(Array.from({ length: 12 }, () => signUpUnconfirmed(server, { email })));

  expect((await signInByEmailLink(server, email)).user.email).toBe(email);
});

test("correcting an unconfirmed address counts against the mailbox that gets the code", async () => {
  const email = generateEmail();
  const user = await signUpUnconfirmed(server);

  expect(await countStatuses(7, () => user.patch("/account", { email }))).toEqual({ 200: 6, 429: 1 });
});

test("a burst of successful attempts does not lock the account", async () => {
  const attempt = { kind: "password", account: "target", ipAddress: "192.0.2.1" } as const;
  const runAttempt = () => limitFailedAttempts(server.context, attempt, async () => "signed in");
  await Promise.allSettled(Array.from({ length: 25 }, runAttempt));

  await expect(runAttempt()).resolves.toBe("signed in");
});

test("one address allows 15 code guesses", async () => {
  const guess = { email: generateEmail(), code: WRONG_CODE };

  expect(await countStatuses(17, () => postEmailLink(server, guess))).toEqual({ 400: 15, 429: 2 });
});

test("a blocked IP address cannot lock another account", async () => {
  for (let index = 0; index < 150; index++) await countPasswordAttempt(`account-${index}`, "192.0.2.1");

  for (let index = 0; index < 10; index++)
    await expect(countPasswordAttempt("target", "192.0.2.1")).rejects.toMatchObject({ code: "rate-limited" });

  await expect(countPasswordAttempt("target", "192.0.2.2")).resolves.toBeUndefined();
});

test("retries on a locked account do not block its IP address", async () => {
  for (let index = 0; index < 160; index++) await countPasswordAttempt("locked", "192.0.2.1").catch(() => {});

  await expect(countPasswordAttempt("colleague", "192.0.2.1")).resolves.toBeUndefined();
});

test("an address allows 10 sign-ups, which leave its owner's sign-in open", async () => {
  const { email, password } = await signUp(server);
  const input = { email, password: "a stranger's guess", displayName: "Sam", isAdult: true };

  expect(await countStatuses(12, () => createClient(server).post("/auth/signup", input))).toEqual({
    201: 9,
    429: 3,
  });
  await signIn(server, email, password).expect(200);
});

test("a duplicate's password change does not clear the address's wrong passwords", async () => {
  const { email } = await signUp(server);
  const duplicate = await signUpUnconfirmed(server, { email });
  await countStatuses(10, () => signIn(server, email, "a wrong guess"));

  await duplicate
    .put("/account/password", { currentPassword: duplicate.password, newPassword: "another long one" })
    .expect(200);

  await signIn(server, email, "a wrong guess").expect(429);
});

test("of 8 and then 8 second-factor guesses, 10 are checked", async () => {
  const user = await signUp(server);
  await enableSecondFactor(user);
  const sendGuess = () => signIn(server, user.email, user.password, { secondFactorCode: "0".repeat(24) });
  await countStatuses(8, sendGuess);

  expect(await countStatuses(8, sendGuess)).toEqual({ 400: 2, 429: 6 });
});

test("someone without the first factor cannot use up the second factor's tries", async () => {
  const user = await signUp(server);
  const { recoveryCodes } = await enableSecondFactor(user);

  await countStatuses(12, () =>
    postEmailLink(server, { email: user.email, code: WRONG_CODE, secondFactorCode: "000000" }),
  );

  await signIn(server, user.email, user.password, { secondFactorCode: recoveryCodes[0] }).expect(200);
});
