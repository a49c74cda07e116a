import { BOARD_SOCKET, DAY_MS } from "@inchstones/core";
import { addMember, buildSession, createFamily, signUp, syncSession } from "../../test/support/api";
import {
  addOrgMember,
  assignTherapist,
  assignThroughNewClinic,
  createAssignedFamily,
  findMembership,
  joinRoster,
} from "../../test/support/orgs";
import {
  enableSecondFactor,
  generateAuthenticatorCode,
  requireSecondFactor,
  TOTP_PERIOD_MS,
} from "../../test/support/secondFactor";
import { findTotpCounter } from "../src/security/totp";
import { authenticateToken } from "../src/services/accounts/tokenService";
import { runWithCircleLock } from "../src/services/authorization";
import { purgeExpiredData } from "../src/services/deletion/purgeService";
import {
  postEmailLink,
  requestDeletion,
  requestSignInCode,
  signIn,
  signInOnAnotherDevice,
} from "./support/accounts";
import { openBoard } from "./support/boardClient";
import { describeWithEachStore } from "./support/servers";

const REQUIRED_ERROR = { code: "second-factor-required" };

test("the SHA-1 vector of RFC 6238 is accepted in its time step", () => {
  expect(findTotpCounter("GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ", "287082", new Date(59_000))).toBe(1);
});

describeWithEachStore("the second factor", (server) => {
  async function createGuardedUser() {
    const user = await signUp(server);
    return { ...user, ...(await enableSecondFactor(user, server.clock.now())) };
  }

  function generateNextCode({ secret }) {
    server.clock.advanceTime(TOTP_PERIOD_MS);
    return generateAuthenticatorCode(secret, server.clock.now());
  }

  function signInWithCode({ email, password }, secondFactorCode?: string) {
    return signIn(server, email, password, { secondFactorCode });
  }

  describe("setup", () => {
    test("it needs the password", async () => {
      await (await signUp(server)).post("/account/second-factor", { password: "a wrong guess" }).expect(400);
    });

    test("it guards nothing until it is confirmed", async () => {
      const user = await signUp(server);

      await user.post("/account/second-factor", { password: user.password }).expect(200);

      await signInWithCode(user).expect(200);
    });

    test("a confirmation that arrives late leaves the saved recovery codes valid", async () => {
      const user = await createGuardedUser();

      await user.post("/account/second-factor/confirm", { code: user.code }).expect(200);

      await signInWithCode(user, user.recoveryCodes[0]).expect(200);
    });

    test("it ends the other sign-ins", async () => {
      const user = await signUp(server);
      const otherDevice = await signInOnAnotherDevice(server, user);

      await enableSecondFactor(user, server.clock.now());

      expect((await otherDevice.get("/account")).body.error.reason).toBe("second-factor-changed");
    });

    test("the password alone neither replaces nor removes it", async () => {
      const user = await createGuardedUser();
      const proof = { password: user.password, secondFactorCode: user.code };

      await user.post("/account/second-factor", proof).expect(409);
      await user.post("/account/second-factor/recovery-codes", proof).expect(400);
      await user.delete("/account/second-factor", proof).expect(400);
    });

    test("turning it on and off each send a mail", async () => {
      const user = await createGuardedUser();

      await user.delete("/account/second-factor", {
        password: user.password,
        secondFactorCode: generateNextCode(user),
      });

      expect((await server.readMail(user.email)).slice(1).map(({ subject }) => subject)).toEqual([
        "Two-step sign-in is on",
        "Two-step sign-in is off",
      ]);
    });

    test("the purge erases it", async () => {
      const user = await createGuardedUser();
      await requestDeletion(user);
      server.clock.advanceTime(14 * DAY_MS);

      await purgeExpiredData(server.context);

      expect((await server.readTables()).secondFactors.map(({ id }) => id)).not.toContain(user.id);
    });
  });

  describe("sign-in", () => {
    test("a password alone is refused", async () => {
      expect((await signInWithCode(await createGuardedUser()).expect(403)).body.error).toMatchObject(
        REQUIRED_ERROR,
      );
    });

    test.each([
      ["an authenticator code", generateNextCode],
      ["a recovery code", (user) => user.recoveryCodes[0].toLowerCase().replaceAll("-", " ")],
    ])("of three concurrent uses of %s, one signs in", async (_title, getCode) => {
      const user = await createGuardedUser();
      const code = getCode(user);

      const responses = await Promise.all([1, 2, 3].map(() => signInWithCode(user, code)));

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
    });

    test("a code of two steps ago is refused", async () => {
      const user = await createGuardedUser();
      const code = generateNextCode(user);

      server.clock.advanceTime(2 * TOTP_PERIOD_MS);

      await signInWithCode(user, code).expect(400);
    });

    test("new recovery codes end the earlier ones", async () => {
      const user = await createGuardedUser();

      const { body } = await user.post("/account/second-factor/recovery-codes", {
        password: user.password,
        secondFactorCode: generateNextCode(user),
      });

      await signInWithCode(user, user.recoveryCodes[0]).expect(400);
      await signInWithCode(user, body.recoveryCodes[0]).expect(200);
    });

    test("a mailed code needs it, and stays valid without it or with a wrong one", async () => {
      const user = await createGuardedUser();
      const link = { email: user.email, code: await requestSignInCode(server, user.email) };

      expect((await postEmailLink(server, link).expect(403)).body.error).toMatchObject(REQUIRED_ERROR);
      await postEmailLink(server, { ...link, secondFactorCode: user.code }).expect(400);
      await postEmailLink(server, { ...link, secondFactorCode: generateNextCode(user) }).expect(200);
    });

    test("cancelling a deletion needs it, and the offer to cancel does not use its code up", async () => {
      const user = await createGuardedUser();
      await requestDeletion(user);
      const link = { email: user.email, code: await requestSignInCode(server, user.email) };
      const secondFactorCode = generateNextCode(user);

      expect((await postEmailLink(server, { ...link, cancelDeletion: true })).body.error).toMatchObject(
        REQUIRED_ERROR,
      );
      expect((await postEmailLink(server, { ...link, secondFactorCode })).body.error.code).toBe(
        "deletion-pending",
      );
      await postEmailLink(server, { ...link, secondFactorCode, cancelDeletion: true }).expect(200);
    });
  });

  describe("an organisation's requirement", () => {
    async function createRequiringClinic(options = {}) {
      const family = await createAssignedFamily(server, options);
      await requireSecondFactor(family.admin, family.org.id, server.clock.now());
      return family;
    }

    test("an admin needs one to require it", async () => {
      const { admin, org } = await createAssignedFamily(server);

      await admin.patch(`/orgs/${org.id}`, { requiresSecondFactor: true }).expect(409);
    });

    test("it holds back an assigned child, and says why", async () => {
      const { therapist, child } = await createRequiringClinic();

      expect((await therapist.get("/children")).body.children).toEqual([]);
      expect((await therapist.get(`/children/${child.id}`).expect(403)).body.error).toMatchObject(
        REQUIRED_ERROR,
      );
    });

    test("it closes an open socket", async () => {
      const { admin, org, therapist, child } = await createAssignedFamily(server);
      const board = await openBoard(server, therapist, child.id);

      await requireSecondFactor(admin, org.id, server.clock.now());

      expect(await board.closeCode).toBe(BOARD_SOCKET.closeCodes.forbidden);
    });

    test("a refused session goes through once the factor is set up", async () => {
      const { therapist, child } = await createRequiringClinic();
      const session = buildSession(child.id);
      expect((await syncSession(therapist, session)).error).toMatchObject(REQUIRED_ERROR);

      await enableSecondFactor(therapist, server.clock.now());

      expect((await syncSession(therapist, session)).status).toBe("synced");
    });

    test("it leaves a membership that the family made", async () => {
      const { owner, child, admin, org } = await createRequiringClinic();
      const member = await addMember(server, owner, child.id);
      await joinRoster(server, admin, org.id, member);

      await assignTherapist(admin, org.id, member.id, child.id);

      await member.get(`/children/${child.id}`).expect(200);
    });

    test("it leaves another organisation's child", async () => {
      const { therapist } = await createRequiringClinic();
      const family = await createFamily(server);

      await assignThroughNewClinic(server, { ...family, therapist }, []);

      await therapist.get(`/children/${family.child.id}`).expect(200);
    });

    test("it leaves only the areas that another organisation gave, for writes too", async () => {
      const family = await createRequiringClinic({ areaScope: ["motor"] });
      const { therapist, child } = family;

      await assignThroughNewClinic(server, family, ["sensory"]);

      const caller = await authenticateToken(server.context, therapist.token);
      const circle = await runWithCircleLock(
        server.context,
        caller,
        child.id,
        "read",
        async (_context, locked) => locked,
      );
      expect((await findMembership(therapist, child.id)).areaScope).toEqual(["sensory"]);
      expect(circle.membership.areaScope).toEqual(["sensory"]);
    });

    test("it holds back an admin's screens and the link code", async () => {
      const { admin, org } = await createRequiringClinic();

      const otherAdmin = await addOrgMember(server, admin, org.id, { role: "admin" });

      expect((await otherAdmin.get(`/orgs/${org.id}/children`)).body.error).toMatchObject(REQUIRED_ERROR);
      expect((await otherAdmin.get("/orgs")).body.orgs[0]).not.toHaveProperty("linkCode");
    });

    test("the roster shows who lacks one", async () => {
      const { admin, org, therapist } = await createRequiringClinic();

      const { members } = (await admin.get(`/orgs/${org.id}/members`)).body;

      expect(members.filter((member) => member.lacksSecondFactor)).toMatchObject([{ userId: therapist.id }]);
    });
  });
});
