import { MINUTE_MS } from "@inchstones/core";
import {
  createClient,
  generateEmail,
  readMailedCode,
  signUp,
  signUpUnconfirmed,
} from "../../test/support/api";
import { computeKeyedHash } from "../src/security/secrets";
import { postEmailLink, requestSignInCode, signIn, signInByEmailLink, WRONG_CODE } from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

const NEW_CHILD = { firstName: "Robin", timeZone: "UTC" };
const PROFILE = { displayName: "Sam", isAdult: true };

describeWithEachStore("emailed codes", (server) => {
  async function requestCodeForNewUser() {
    const { email } = await signUp(server);
    return { email, code: await requestSignInCode(server, email) };
  }

  describe("email link", () => {
    test("the first step answers 202 whether or not the account exists", async () => {
      const { email } = await signUp(server);

      await postEmailLink(server, { email }).expect(202, "");
      await postEmailLink(server, { email: generateEmail() }).expect(202, "");
    });

    test("of three concurrent uses of a code, one signs in", async () => {
      const submission = await requestCodeForNewUser();

      const responses = await Promise.all([1, 2, 3].map(() => postEmailLink(server, submission)));

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    });

    test.each([
      [9, 200],
      [10, 400],
    ])("after %i minutes the code gets a %i", async (minuteCount, status) => {
      const submission = await requestCodeForNewUser();

      server.clock.advanceTime(minuteCount * MINUTE_MS);

      await postEmailLink(server, submission).expect(status);
    });

    test.each([
      [4, 200],
      [5, 400],
    ])("after %i wrong codes the right one gets a %i", async (failureCount, status) => {
      const { email, code } = await requestCodeForNewUser();

      await Promise.all(
        Array.from({ length: failureCount }, () =>
          postEmailLink(server, { email, code: WRONG_CODE }).expect(400),
        ),
      );

      await postEmailLink(server, { email, code }).expect(status);
    });

    test("a new code replaces the earlier one", async () => {
      const { email, code } = await requestCodeForNewUser();

      await requestSignInCode(server, email);

      await postEmailLink(server, { email, code }).expect(400);
    });

    test("a code works only for the address that it was mailed to", async () => {
      const first = await requestCodeForNewUser();
      const second = await requestCodeForNewUser();

      await postEmailLink(server, { email: second.email, code: first.code }).expect(400);
    });

    test("a confirmation code does not sign in", async () => {
      const { email } = await signUpUnconfirmed(server);

      await postEmailLink(server, { email, code: await readMailedCode(server, email) }).expect(400);
    });

    test("a code ignores case, spaces and hyphens", async () => {
      const { email, code } = await requestCodeForNewUser();

      await postEmailLink(server, { email, code: ` ${code.toLowerCase().replace("-", " ")} ` }).expect(200);
    });

    test("the mailed link is accepted as the code", async () => {
      const { email } = await requestCodeForNewUser();
      const [link] = (await server.readMail(email)).at(-1).text.match(/https:\S+/);

      await postEmailLink(server, { email, code: link }).expect(200);
    });

    test("a replaced code's mail is dropped", async () => {
      const email = generateEmail();
      await postEmailLink(server, { email });

      const code = await requestSignInCode(server, email);

      expect(await server.readMail(email)).toHaveLength(1);
      await postEmailLink(server, { email, code, ...PROFILE }).expect(200);
    });

    test("an expired code's mail is dropped", async () => {
      const email = generateEmail();
      await postEmailLink(server, { email });

      server.clock.advanceTime(10 * MINUTE_MS);

      expect(await server.readMail(email)).toEqual([]);
    });

    test("a code is stored only as a keyed hash", async () => {
      const code = (await requestCodeForNewUser()).code.replace("-", "");

      const { emailCodes, outgoingMail } = await server.readTables();

      const codeHash = computeKeyedHash(server.context.indexKey, "email-code", code);
      expect(emailCodes.map((row) => row.codeHash)).toContainEqual(codeHash);
      expect(outgoingMail).toEqual([]);
    });

    test("loading the mailed link does not use the code up", async () => {
      const submission = await requestCodeForNewUser();
      const link = new URL((await server.readMail(submission.email)).at(-1).text.match(/https:\S+/)[0]);

      await createClient(server)
        .get(link.pathname + link.search)
        .expect(200, /inchstones:\/\/sign-in/);

      await postEmailLink(server, submission).expect(200);
    });

    test.each([{}, { displayName: "Sam" }, { displayName: "Sam", isAdult: false }])(
      "a new account with profile %j is refused, and its code stays valid",
      async (profile) => {
        const email = generateEmail();
        const code = await requestSignInCode(server, email);

        const { body } = await postEmailLink(server, { email, code, ...profile }).expect(400);

        expect(body.error.code).toBe("profile-required");
        await postEmailLink(server, { email, code, ...PROFILE }).expect(200);
      },
    );

    test("a new account starts confirmed and without a password", async () => {
      const { user } = await signInByEmailLink(server, generateEmail(), PROFILE);

      expect(user).toMatchObject({ displayName: "Sam", emailConfirmed: true, hasPassword: false });
    });

    test("a confirmed account keeps its password and tokens", async () => {
      const user = await signUp(server);

      await signInByEmailLink(server, user.email);

      await user.get("/account").expect(200);
      await signIn(server, user.email, user.password).expect(200);
    });

    test("an unconfirmed account loses its password and tokens", async () => {
      const registrant = await signUpUnconfirmed(server);

      await signInByEmailLink(server, registrant.email);

      await registrant.get("/account").expect(401);
      await signIn(server, registrant.email, registrant.password).expect(401);
    });

    test.each([
      ["an unconfirmed", signUpUnconfirmed, true],
      ["a confirmed", signUp, false],
    ])("the reply for %s account says whether its password ended", async (_title, createUser, expected) => {
      const { email } = await createUser(server);

      const { body } = await postEmailLink(server, { email, code: await requestSignInCode(server, email) });

      expect(body.passwordRemoved).toBe(expected);
    });

    test("the sign-in that follows a lost reply also says that the password ended", async () => {
      const { email } = await signUpUnconfirmed(server);
      await signInByEmailLink(server, email);

      const { body } = await postEmailLink(server, { email, code: await requestSignInCode(server, email) });

      expect(body.passwordRemoved).toBe(true);
    });
  });

  describe("address confirmation", () => {
    test("an unconfirmed account cannot add a child", async () => {
      const user = await signUpUnconfirmed(server);

      const { body } = await user.post("/children", NEW_CHILD).expect(403);

      expect(body.error.code).toBe("email-unconfirmed");
    });

    test("a resent code confirms the address", async () => {
      const user = await signUpUnconfirmed(server);
      server.clock.advanceTime(10 * MINUTE_MS);

      await user.post("/auth/resend-confirmation").expect(202);
      await user.post("/auth/confirm-email", { code: await readMailedCode(server, user.email) }).expect(200);

      await user.post("/children", NEW_CHILD).expect(201);
    });

    test.each([
      [5, "not-needed", 1],
      [11, "sent", 2],
    ])("after %i minutes, the renewal of the first code is %s", async (minuteCount, outcome, mailCount) => {
      const user = await signUpUnconfirmed(server);
      await server.readMail(user.email);
      server.clock.advanceTime(minuteCount * MINUTE_MS);

      await user.post("/auth/resend-confirmation", { onlyIfExpired: true }).expect(202, { outcome });

      expect(await server.readMail(user.email)).toHaveLength(mailCount);
    });

    test("a retry with the used code succeeds", async () => {
      const user = await signUp(server);

      const { body } = await user
        .post("/auth/confirm-email", { code: await readMailedCode(server, user.email) })
        .expect(200);

      expect(body.user.emailConfirmed).toBe(true);
    });

    test("a corrected address gets its own code", async () => {
      const user = await signUpUnconfirmed(server);
      const email = generateEmail();

      await user.patch("/account", { email }).expect(200);
      const { body } = await user.post("/auth/confirm-email", { code: await readMailedCode(server, email) });

      expect(body.user).toMatchObject({ email, emailConfirmed: true });
    });

    test("the code of the earlier address does not confirm a corrected one", async () => {
      const user = await signUpUnconfirmed(server);
      const code = await readMailedCode(server, user.email);

      await user.patch("/account", { email: generateEmail() }).expect(200);

      await user.post("/auth/confirm-email", { code }).expect(400);
    });

    test("a correction to another account's address leaves that account's code valid", async () => {
      const user = await signUpUnconfirmed(server);
      const other = await signUpUnconfirmed(server);
      const code = await readMailedCode(server, other.email);

      await user.patch("/account", { email: other.email }).expect(200);

      await other.post("/auth/confirm-email", { code }).expect(200);
    });

    test("a confirmed address cannot be changed", async () => {
      const user = await signUp(server);

      await user.patch("/account", { email: generateEmail() }).expect(400);
    });
  });
});
