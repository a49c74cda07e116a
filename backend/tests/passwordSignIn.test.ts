import { DAY_MS, MINUTE_MS } from "@inchstones/core";
import {
  createClient,
  generateEmail,
  signUp,
  signUpUnconfirmed,
  TEST_PASSWORD,
} from "../../test/support/api";
import { hashToken } from "../src/security/secrets";
import { signIn, signInByEmailLink, signInOnAnotherDevice } from "./support/accounts";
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

      expect(body.error.details).toEqual([{ field, message: expect.stringMatching(message) }]);
    });

    test("a password of 128 emoji is accepted", async () => {
      await postSignUp({ password: "🔑".repeat(128) }).expect(201);
    });

    test("an address that differs only in case and outer spaces is taken", async () => {
      const { email } = await signUpUnconfirmed(server);

      const { body } = await postSignUp({ email: ` ${email.toUpperCase()} ` }).expect(409);

      expect(body.error.code).toBe("email-taken");
    });

    test("concurrent sign-ups with one address create one account", async () => {
      const email = generateEmail();

      const responses = await Promise.all([1, 2, 3].map(() => postSignUp({ email })));

      expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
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

      await changePassword(client).expect(400);
    });
  });
});
