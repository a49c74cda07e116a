import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, LIMITS, MINUTE_MS } from "@inchstones/core";
import { SAMPLE_PASSWORD } from "../../dev/sample/content";
import {
  createClient,
  generateEmail,
  signUp,
  signUpUnconfirmed,
  TEST_PASSWORD,
} from "../../test/support/api";
import { hashToken } from "../src/security/secrets";
import {
  requestDeletion,
  requestSignInCode,
  signIn,
  signInByEmailLink,
  signInOnAnotherDevice,
  WRONG_CODE,
} from "./support/accounts";
import { describeWithEachStore } from "./support/servers";

const NEW_PASSWORD = "a new long password";

describeWithEachStore("password sign-in", (server) => {
  function postSignUp(overrides) {
    const input = { email: generateEmail(), password: TEST_PASSWORD, displayName: "Sam", isAdult: true };
    return createClient(server).post("/auth/signup", { ...input, ...overrides });
  }

  describe("sign-up", () => {
    test.each([
      ["a missing 18+ flag", { isAdult: undefined }, "isAdult", /18 or older/],
      ["a false 18+ flag", { isAdult: false }, "isAdult", /18 or older/],
      ["a password of 7 characters", { password: "1234567" }, "password", /at least 8/],
      ["a password of 7 emoji", { password: "🔑".repeat(7) }, "password", /at least 8/],
      ["a password of 129 characters", { password: "x".repeat(129) }, "password", /up to 128/],
      ["a name of 81 characters", { displayName: "x".repeat(81) }, "displayName", /up to 80/],
      ["an address with a line break", { email: "a@example.com\r\nBcc: b@example.com" }, "email", /address/],
    ])("%s is refused under its field", async (_title, overrides, field, message) => {
      const { body } = await postSignUp(overrides).expect(400);

      expect(body.error.details).toEqual([
        {
          field,
          message: expect.stringMatching(message),
          key: expect.any(String),
          params: expect.any(Object),
        },
      ]);
    });

    test("a password of 128 emoji is accepted", async () => {
      await postSignUp({ password: "🔑".repeat(128) }).expect(201);
    });

    test.each(["password123", "QWERTYUIOP", "Inchstones2027!", "Contraseña1"])(
      "the common password %p is refused under its field",
      async (password) => {
        const { body } = await postSignUp({ password }).expect(400);

        expect(body.error.details).toMatchObject([
          { field: "password", message: expect.stringMatching(/too common/) },
        ]);
      },
    );

    test("the sample accounts' password is accepted", async () => {
      await postSignUp({ password: SAMPLE_PASSWORD }).expect(201);
    });

    test("retries with one request id sign in to one account, and mail one code", async () => {
      const input = { email: generateEmail(), requestId: randomUUID() };

      const responses = await Promise.all([1, 2, 3].map(() => postSignUp(input).expect(201)));

      expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
      expect(await server.readMail(input.email)).toHaveLength(1);
    });

    test.each([
      ["password", { password: NEW_PASSWORD }],
      ["request id", { requestId: randomUUID() }],
    ])("a repeat with another %s makes a separate account", async (_field, changes) => {
      const input = { email: generateEmail(), requestId: randomUUID() };
      const first = await postSignUp(input).expect(201);

      const second = await postSignUp({ ...input, ...changes }).expect(201);

      expect(second.body.user.id).not.toBe(first.body.user.id);
    });
  });

  describe("sign-in", () => {
    test("the address ignores case and outer spaces", async () => {
      const user = await signUpUnconfirmed(server);

      const { body } = await signIn(server, ` ${user.email.toUpperCase()} `, user.password).expect(200);

      expect(body.user.id).toBe(user.id);
    });

    test("a trailing space in the password counts", async () => {
      const user = await signUpUnconfirmed(server);

      await signIn(server, user.email, `${user.password} `).expect(401);
    });

    test("an unknown address and a wrong password get the same response", async () => {
      const user = await signUpUnconfirmed(server);

      const wrongPassword = await signIn(server, user.email, "not the password").expect(401);
      const unknownAddress = await signIn(server, generateEmail(), "not the password").expect(401);

      expect(unknownAddress.body).toEqual(wrongPassword.body);
    });

    test("an unknown address still costs one password verification", async () => {
      const verifyPassword = jest.spyOn(server.context.passwordHasher, "verifyPassword");

      await signIn(server, generateEmail(), TEST_PASSWORD).expect(401);

      expect(verifyPassword.mock.calls).toEqual([[TEST_PASSWORD, null]]);
      verifyPassword.mockRestore();
    });
  });

  describe("tokens", () => {
    test("a token has 256 bits and is stored only as a hash", async () => {
      const { id, token } = await signUpUnconfirmed(server);

      const stored = (await server.readTables()).authTokens.find((row) => row.userId === id);

      expect(Buffer.from(token, "base64url")).toHaveLength(32);
      expect(stored.tokenHash).toEqual(hashToken(token));
      expect(stored.tokenHash.toString("base64url")).not.toBe(token);
    });

    test("a token expires after 30 idle days", async () => {
      const user = await signUpUnconfirmed(server);

      server.clock.advanceTime(30 * DAY_MS);

      await user.get("/account").expect(401);
    });

    test("using a token restarts its 30 days", async () => {
      const user = await signUpUnconfirmed(server);
      server.clock.advanceTime(29 * DAY_MS);
      await user.get("/account").expect(200);

      server.clock.advanceTime(29 * DAY_MS);

      await user.get("/account").expect(200);
    });

    test("a sign-in past the limit ends the least recently used one", async () => {
      const user = await signUpUnconfirmed(server);
      const idleDevice = await signInOnAnotherDevice(server, user);
      server.clock.advanceTime(2 * HOUR_MS);
      await user.get("/account").expect(200);

      for (let count = 2; count <= LIMITS.signInsPerAccount; count++)
        await signInOnAnotherDevice(server, user);

      await idleDevice.get("/account").expect(401);
      await user.get("/account").expect(200);
    });

    test.each([
      [
        "password-changed",
        (user) =>
          user.put("/account/password", { currentPassword: user.password, newPassword: NEW_PASSWORD }),
      ],
      ["password-removed", (user) => signInByEmailLink(server, user.email)],
      ["deleted-elsewhere", requestDeletion],
      [undefined, () => server.clock.advanceTime(30 * DAY_MS)],
    ])("another device's 401 gives the reason %s", async (expectedReason, endTokens) => {
      const user = await signUpUnconfirmed(server);
      const otherDevice = await signInOnAnotherDevice(server, user);

      await endTokens(user);

      expect((await otherDevice.get("/account").expect(401)).body.error.reason).toBe(expectedReason);
    });

    test("sign-out ends only its own token", async () => {
      const user = await signUpUnconfirmed(server);
      const otherDevice = await signInOnAnotherDevice(server, user);

      await user.post("/auth/signout").expect(204);

      await user.get("/account").expect(401);
      await otherDevice.get("/account").expect(200);
    });
  });

  describe("password change", () => {
    function changePassword(client, currentPassword?: string) {
      return client.put("/account/password", { currentPassword, newPassword: NEW_PASSWORD });
    }

    test("the new password replaces the old one", async () => {
      const user = await signUp(server);

      await changePassword(user, user.password).expect(200);

      await signIn(server, user.email, user.password).expect(401);
      await signIn(server, user.email, NEW_PASSWORD).expect(200);
    });

    test("a common password is refused", async () => {
      const user = await signUp(server);

      await user
        .put("/account/password", { currentPassword: user.password, newPassword: "iloveyou" })
        .expect(400);
    });

    test("an account without a password needs a fresh link to set one", async () => {
      const client = await signInByEmailLink(server, generateEmail(), { displayName: "Sam", isAdult: true });

      server.clock.advanceTime(15 * MINUTE_MS);

      expect((await changePassword(client).expect(400)).body.error.message).toMatch(/fresh code/);
    });

    test("every other token ends", async () => {
      const user = await signUp(server);
      const otherDevice = await signInOnAnotherDevice(server, user);

      await changePassword(user, user.password).expect(200);

      await otherDevice.get("/account").expect(401);
      await user.get("/account").expect(200);
    });

    test.each([undefined, "not the password"])(
      "current password %p gets a 400, since a 401 would sign the user out",
      async (currentPassword) => {
        const { body } = await changePassword(await signUp(server), currentPassword).expect(400);

        expect(body.error.code).toBe("wrong-password");
      },
    );

    test("a fresh email link sign-in needs no current password", async () => {
      const { email } = await signUp(server);

      await changePassword(await signInByEmailLink(server, email)).expect(200);

      await signIn(server, email, NEW_PASSWORD).expect(200);
    });

    test("an email link sign-in of 15 minutes ago needs the current password", async () => {
      const client = await signInByEmailLink(server, (await signUp(server)).email);

      server.clock.advanceTime(15 * MINUTE_MS);

      const { body } = await changePassword(client).expect(400);
      expect(body.error.message).toMatch(/15 minutes since your email link/);
    });

    test("the account says until when a link sign-in needs no current password", async () => {
      const user = await signUp(server);
      const client = await signInByEmailLink(server, user.email);

      const { passwordResetUntil } = (await client.get("/account")).body;

      const token = (await server.readTables()).authTokens.find(
        (row) => row.userId === user.id && row.method === "email-link",
      );
      expect(Date.parse(passwordResetUntil) - token.createdAt.getTime()).toBe(15 * MINUTE_MS);
      expect((await user.get("/account")).body.passwordResetUntil).toBeNull();
    });

    test("a retry succeeds, and ends no sign-in made since", async () => {
      const user = await signUp(server);
      await changePassword(user, user.password).expect(200);
      const laterDevice = await signInOnAnotherDevice(server, { ...user, password: NEW_PASSWORD });

      await changePassword(user, user.password).expect(200);

      await laterDevice.get("/account").expect(200);
    });

    test("the same request from a later sign-in is no retry", async () => {
      const user = await signUp(server);
      await changePassword(user, user.password).expect(200);
      server.clock.advanceTime(MINUTE_MS);
      const laterDevice = await signInOnAnotherDevice(server, { ...user, password: NEW_PASSWORD });

      await changePassword(laterDevice, user.password).expect(400);
    });

    test("a mailed code stands in for the current password, in a retry too", async () => {
      const user = await signUp(server);
      const body = { code: await requestSignInCode(server, user.email), newPassword: NEW_PASSWORD };

      await user.put("/account/password", body).expect(200);
      await user.put("/account/password", body).expect(200);

      await signIn(server, user.email, NEW_PASSWORD).expect(200);
    });

    test("a wrong mailed code changes nothing", async () => {
      const user = await signUp(server);
      await requestSignInCode(server, user.email);

      await user.put("/account/password", { code: WRONG_CODE, newPassword: NEW_PASSWORD }).expect(400);

      await signIn(server, user.email, user.password).expect(200);
    });
  });
});
