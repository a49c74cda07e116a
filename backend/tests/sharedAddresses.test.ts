import { DAY_MS } from "@inchstones/core";
import { omit } from "es-toolkit";
import {
  createFamily,
  generateEmail,
  readMailedCode,
  signUp,
  signUpUnconfirmed,
} from "../../test/support/api";
import { buildInvite, sendEmailInvite } from "../../test/support/invites";
import { enableSecondFactor } from "../../test/support/secondFactor";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import {
  postEmailLink,
  requestDeletion,
  requestSignInCode,
  signIn,
  signInByEmailLink,
  WRONG_CODE,
} from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

const OTHER_PASSWORD = "a stranger's password";

describeWithEachStore("accounts that share an address", (server) => {
  function signUpDuplicate(email: string, password = OTHER_PASSWORD) {
    return signUpUnconfirmed(server, { email, password });
  }

  /** Everything that a stranger can observe about `email`, with the number of bcrypt runs behind each answer. */
  async function probeAddress(email: string) {
    const spies = ["hashPassword", "verifyPassword"].map((name) =>
      jest.spyOn(server.context.passwordHasher, name),
    );
    const confirmed = await signUp(server);
    const moved = await signUpUnconfirmed(server, { password: "a moved account" });
    const duplicate = await signUpDuplicate(email);
    const observations = [];
    for (const sendRequest of [
      () => duplicate.get("/account"),
      () => duplicate.post("/auth/resend-confirmation", { onlyIfExpired: true }),
      () => duplicate.post("/auth/confirm-email", { code: WRONG_CODE }),
      () => moved.patch("/account", { email }),
      () => signIn(server, email, duplicate.password),
      () => signIn(server, email, moved.password),
      () => signIn(server, email, "a wrong guess"),
      () => postEmailLink(server, { email, code: WRONG_CODE }),
      () => confirmed.post("/account/email", { email, password: confirmed.password }),
      () => confirmed.post("/account/email/confirm", { code: WRONG_CODE }),
    ]) {
      const { status, body } = await sendRequest();
      const user = omit(body.user ?? {}, ["id", "email", "createdAt"]);
      observations.push({
        status,
        ...omit(body, ["token"]),
        user,
        runs: spies.map((spy) => spy.mock.calls.length),
      });
    }
    for (const spy of spies) spy.mockRestore();
    return observations;
  }

  test.each([
    ["a confirmed", signUp],
    ["an unconfirmed", signUpUnconfirmed],
  ])("an address with %s account answers as a free one does", async (_title, createUser) => {
    const user = await createUser(server);
    await enableSecondFactor(user, server.clock.now());

    expect(await probeAddress(user.email)).toEqual(await probeAddress(generateEmail()));
  });

  test("each account is opened by its own password", async () => {
    const users = [await signUp(server)];
    for (let index = 0; index < 8; index++)
      users.push(await signUpDuplicate(users[0].email, `duplicate number ${index}`));

    for (const { id, email, password } of users)
      expect((await signIn(server, email, password)).body.user.id).toBe(id);
  });

  test("a duplicate's changed password replaces its earlier one", async () => {
    const duplicate = await signUpDuplicate((await signUp(server)).email);

    await duplicate.put("/account/password", {
      currentPassword: OTHER_PASSWORD,
      newPassword: "a newer password",
    });

    await signIn(server, duplicate.email, OTHER_PASSWORD).expect(401);
    await signIn(server, duplicate.email, "a newer password").expect(200);
  });

  test("confirmation deletes the password's fingerprint", async () => {
    const { id } = await signUp(server);

    const { signInKey, passwordFingerprint } = await server.context.store.users.findUser(id);

    expect([signInKey, passwordFingerprint]).toEqual([null, undefined]);
  });

  test("the mail to a taken address says so, and its code opens the existing account", async () => {
    const { id, email } = await signUp(server);
    await signUpDuplicate(` ${email.toUpperCase()} `);

    const { body } = await postEmailLink(server, { email, code: await readMailedCode(server, email) });

    expect(body.user.id).toBe(id);
    expect((await server.readMail(email))[1].subject).toMatch(/already have/);
  });

  test("that code does not confirm the duplicate", async () => {
    const duplicate = await signUpDuplicate((await signUp(server)).email);

    const { body } = await duplicate
      .post("/auth/confirm-email", { code: await readMailedCode(server, duplicate.email) })
      .expect(400);

    expect(body.error.key).toBe("security.errors.accountExists");
  });

  test("of two accounts that confirm one address at once, one succeeds", async () => {
    const email = generateEmail();
    const requests = [];
    for (const password of ["the first password", "the second password"]) {
      const user = await signUpDuplicate(email, password);
      requests.push(user.post("/auth/confirm-email", { code: await readMailedCode(server, email) }));
    }

    expect((await Promise.all(requests)).map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test("an emailed invite works for the confirmed account, and not for a duplicate", async () => {
    const { owner, child } = await createFamily(server);
    const user = await signUp(server);
    const duplicate = await signUpDuplicate(user.email);
    const { code } = await sendEmailInvite(server, owner, user.email, buildInvite(child.id));

    for (const action of ["preview", "decline", "accept"])
      await duplicate.post(`/invites/${action}`, { code }).expect(400);

    await user.post("/invites/accept", { code }).expect(200);
  });

  test("a duplicate can neither replace nor use up another account's confirmation code", async () => {
    const user = await signUpUnconfirmed(server);
    const code = await readMailedCode(server, user.email);
    const duplicate = await signUpDuplicate(user.email);

    for (let index = 0; index < 5; index++) await duplicate.post("/auth/confirm-email", { code: WRONG_CODE });

    await user.post("/auth/confirm-email", { code }).expect(200);
  });

  test("a first link sign-in ends the password, token and second factor of every registrant", async () => {
    const first = await signUpUnconfirmed(server);
    const registrants = [first, await signUpDuplicate(first.email)];
    for (const registrant of registrants) await enableSecondFactor(registrant, server.clock.now());

    const { user } = await signInByEmailLink(server, first.email);

    expect(user).toMatchObject({ hasPassword: false, hasSecondFactor: false });
    for (const registrant of registrants) {
      await registrant.get("/account").expect(401);
      await signIn(server, registrant.email, registrant.password).expect(401);
    }
  });

  test("a duplicate does not notice the confirmed account's link sign-in", async () => {
    const duplicate = await signUpDuplicate((await signUp(server)).email);

    await signInByEmailLink(server, duplicate.email);

    await duplicate.get("/account").expect(200);
  });

  test("a duplicate's deletion leaves the address's sign-in code valid", async () => {
    const { email } = await signUp(server);
    const duplicate = await signUpDuplicate(email);
    const code = await requestSignInCode(server, email);

    await requestDeletion(duplicate);

    await postEmailLink(server, { email, code }).expect(200);
  });

  test("a duplicate's purge leaves the confirmed account", async () => {
    const user = await signUp(server);
    await requestDeletion(await signUpDuplicate(user.email));
    server.clock.advanceTime(14 * DAY_MS);

    await purgeExpiredData(server.context);

    await signIn(server, user.email, OTHER_PASSWORD).expect(401);
    await signIn(server, user.email, user.password).expect(200);
  });
});
