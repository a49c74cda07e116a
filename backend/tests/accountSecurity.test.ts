import { BOARD_SOCKET, DAY_MS, MINUTE_MS } from "@inchstones/core";
import { findMailedCode } from "../../dev/mailedCode";
import { createClient, createFamily, generateEmail, readMailedCode, signUp } from "../../test/support/api";
import { requestSignInCode, signIn, signInByEmailLink, signInOnAnotherDevice } from "./support/accounts";
import { openBoard } from "./support/boardClient";
import { describeWithEachStore } from "./support/servers";

describeWithEachStore("account security", (server) => {
  async function listSignIns(client) {
    return (await client.get("/account/sign-ins").expect(200)).body.signIns;
  }

  async function readLastMail(email: string) {
    return (await server.readMail(email)).at(-1);
  }

  test.each([
    ["a password sign-in", (user) => signInOnAnotherDevice(server, user), /New sign-in/],
    ["a link sign-in", (user) => signInByEmailLink(server, user.email), /New sign-in/],
    [
      "a password change",
      (user) =>
        user.put("/account/password", { currentPassword: user.password, newPassword: "a newer password" }),
      /password was changed/,
    ],
  ])("%s sends a mail", async (_title, act, expectedSubject) => {
    const user = await signUp(server);

    await act(user);

    expect((await readLastMail(user.email)).subject).toMatch(expectedSubject);
  });

  describe("sign-ins", () => {
    test("the list has this one first, and names each device", async () => {
      const user = await signUp(server);

      await signIn(server, user.email, user.password, { deviceName: "Pixel 9" });

      expect(await listSignIns(user)).toMatchObject([
        { isCurrent: true, deviceName: null },
        { isCurrent: false, deviceName: "Pixel 9" },
      ]);
    });

    test("an expired one is not listed", async () => {
      const user = await signUp(server);
      server.clock.advanceTime(30 * DAY_MS);

      expect(await listSignIns(await signInOnAnotherDevice(server, user))).toHaveLength(1);
    });

    test("ending one closes its socket and gives it the reason", async () => {
      const { owner, child } = await createFamily(server);
      const { token } = (await signIn(server, owner.email, owner.password)).body;
      const board = await openBoard(server, { token }, child.id);

      await owner.delete(`/account/sign-ins/${(await listSignIns(owner))[1].id}`).expect(204);

      expect(await board.closeCode).toBe(BOARD_SOCKET.closeCodes.unauthenticated);
      expect((await createClient(server, token).get("/account")).body.error.reason).toBe("ended-elsewhere");
    });

    test("ending the others keeps this one", async () => {
      const user = await signUp(server);
      await Promise.all([1, 2].map(() => signInOnAnotherDevice(server, user)));

      await user.delete("/account/sign-ins").expect(204);

      expect(await listSignIns(user)).toMatchObject([{ isCurrent: true }]);
    });
  });

  describe("address change", () => {
    async function requestChange(user, email = generateEmail()) {
      await user.post("/account/email", { email, password: user.password }).expect(202);
      return { email, code: await readMailedCode(server, email) };
    }

    test("nothing changes before the new mailbox's code is given", async () => {
      const user = await signUp(server);

      const { email } = await requestChange(user);

      await signIn(server, email, user.password).expect(401);
    });

    test("the new address replaces the old one, which is told", async () => {
      const user = await signUp(server);
      const { email, code } = await requestChange(user);

      await user.post("/account/email/confirm", { code }).expect(200);

      expect((await signIn(server, email, user.password)).body.user.id).toBe(user.id);
      await signIn(server, user.email, user.password).expect(401);
      expect((await readLastMail(user.email)).text).toContain(email);
    });

    test.each([undefined, "a wrong guess"])("the password %p is refused", async (password) => {
      await (await signUp(server)).post("/account/email", { email: generateEmail(), password }).expect(400);
    });

    test.each([
      [14, 202],
      [15, 400],
    ])("a link sign-in of %i minutes ago gets a %i", async (minuteCount, status) => {
      const client = await signInByEmailLink(server, generateEmail(), { displayName: "Sam", isAdult: true });

      server.clock.advanceTime(minuteCount * MINUTE_MS);

      await client.post("/account/email", { email: generateEmail() }).expect(status);
    });

    test("a mailed code proves the account once", async () => {
      const user = await signUp(server);
      const body = { email: generateEmail(), emailCode: await requestSignInCode(server, user.email) };

      await user.post("/account/email", body).expect(202);
      await user.post("/account/email", body).expect(400);
    });

    test("the mail to a taken address says so, and has no code", async () => {
      const { email } = await signUp(server);

      await requestChange(await signUp(server), email);

      const { text } = await readLastMail(email);
      expect(text).toContain("already has an account");
      expect(findMailedCode(text)).toBeUndefined();
    });

    test("an address that is taken after the request is refused", async () => {
      const user = await signUp(server);
      const { email, code } = await requestChange(user);

      await signUp(server, { email });

      await user.post("/account/email/confirm", { code }).expect(400);
    });

    test("the code of an earlier request does not confirm a later address", async () => {
      const user = await signUp(server);
      const { code } = await requestChange(user);

      await requestChange(user);

      await user.post("/account/email/confirm", { code }).expect(400);
    });
  });
});
