import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { changeAddress, signIn, signInByEmailLink } from "../../backend/tests/support/accounts";
import { addMember, createFamily, generateEmail, signUp } from "../support/api";
import { createClinic } from "../support/orgs";
import { signInAgain } from "../support/restore";
import { enableSecondFactor } from "../support/secondFactor";
import { setUpDeployment } from "./support/deployment";

const NEW_PASSWORD = "a password that never leaked";

const original = setUpDeployment();
let archivePath, server;
let family, coParent, secondFamily, lateParent, clinic, passwordChanger, addressChanger, addressTaker;
const newAddress = generateEmail();

function handOver({ owner, child }, { membershipId }) {
  return owner.post(`/children/${child.id}/owner`, { membershipId }).expect(204);
}

async function restoreBackup(deployment, flags: string[], settings = {}) {
  const { DATA_KEYS, INDEX_KEY } = original.settings;
  Object.assign(deployment.settings, { DATA_KEYS, INDEX_KEY, PATH: process.env.PATH });
  return deployment.runAdmin(["restore-backup", archivePath, ...flags], settings);
}

beforeAll(async () => {
  server = await original.startServer();
  family = await createFamily(server);
  coParent = await addMember(server, family.owner, family.child.id, { role: "parent" });
  secondFamily = await createFamily(server);
  clinic = await createClinic(server);
  passwordChanger = await signUp(server);
  addressTaker = await signUp(server);
  addressChanger = await signUp(server);
  archivePath = join(original.buildDirectory, "inchstones.dump");
  execFileSync("pg_dump", ["--format", "custom", "--file", archivePath, original.settings.DATABASE_URL]);

  await handOver(family, coParent);
  lateParent = await addMember(server, secondFamily.owner, secondFamily.child.id, { role: "parent" });
  await handOver(secondFamily, lateParent);
  await enableSecondFactor(secondFamily.owner);
  const rosterPath = `/orgs/${clinic.org.id}/members`;
  await clinic.admin.patch(`${rosterPath}/${clinic.therapist.id}`, { role: "admin" });
  await clinic.therapist.delete(`${rosterPath}/${clinic.admin.id}`).expect(204);
  await passwordChanger
    .put("/account/password", { currentPassword: passwordChanger.password, newPassword: NEW_PASSWORD })
    .expect(200);
  await changeAddress(server, addressChanger, newAddress);
  await changeAddress(server, addressTaker, addressChanger.email);
  await server.kill("SIGKILL");
});

describe("a restore that can read the previous database", () => {
  const restored = setUpDeployment();
  let unreadableResult;

  beforeAll(async () => {
    const { DATABASE_URL } = original.settings;
    const missingUrl = DATABASE_URL.replace(new URL(DATABASE_URL).pathname, "$&_missing");
    unreadableResult = await restoreBackup(restored, [], { PREVIOUS_DATABASE_URL: missingUrl });
    await restoreBackup(restored, ["--end-passwords"], { PREVIOUS_DATABASE_URL: DATABASE_URL });
    server = await restored.startServer();
    await signInAgain(server, family.owner, coParent, lateParent, clinic.admin, clinic.therapist);
  });

  test("stops while PREVIOUS_DATABASE_URL is wrong", () => {
    expect(unreadableResult).toEqual({
      exitCode: 1,
      output: expect.stringContaining("PREVIOUS_DATABASE_URL"),
    });
  });

  test("keeps a later password", async () => {
    await signIn(server, passwordChanger.email, passwordChanger.password).expect(401);
    await signIn(server, passwordChanger.email, NEW_PASSWORD).expect(200);
  });

  test("keeps later addresses, also one that moved to another account", async () => {
    const { password } = addressChanger;

    expect((await signIn(server, newAddress, password)).body.user.id).toBe(addressChanger.id);
    expect((await signIn(server, addressChanger.email, password)).body.user.id).toBe(addressTaker.id);
  });

  test("keeps a later second factor", async () => {
    const { email, password } = secondFamily.owner;

    expect((await signIn(server, email, password)).body.error.code).toBe("second-factor-required");
  });

  test("holds a former owner", async () => {
    const path = `/children/${family.child.id}`;

    await family.owner.get(path).expect(403);
    await family.owner.post(`${path}/confirm-members`, { confirmedUserIds: [] }).expect(403);
    expect((await coParent.get(path)).body.child.membership.role).toBe("owner");
  });

  test("keeps an owner who signed up after the backup", async () => {
    expect((await lateParent.get(`/children/${secondFamily.child.id}`)).body.child.membership.role).toBe(
      "owner",
    );
  });

  test("holds a former only admin", async () => {
    await clinic.admin.get(`/orgs/${clinic.org.id}/members`).expect(403);
    await clinic.therapist.get(`/orgs/${clinic.org.id}/members`).expect(200);
  });
});

describe("a restore from the backup alone", () => {
  const restored = setUpDeployment();

  beforeAll(async () => {
    await restoreBackup(restored, ["--end-passwords"]);
    server = await restored.startServer();
  });

  test("leaves only the mailbox as a way in, with --end-passwords", async () => {
    const { id, email, password } = passwordChanger;

    await signIn(server, email, password).expect(401);
    expect((await server.readMail(email))[0].text).toContain("Your password has ended");
    expect((await signInByEmailLink(server, email)).user.id).toBe(id);
  });

  test("mails a parent the reference with which the operator repeats a handover", async () => {
    const [, reference] = /reference is (\S+)/.exec((await server.readMail(coParent.email))[0].text);

    await restored.runAdmin(["repeat-handover", reference, coParent.email]);

    const path = `/children/${family.child.id}`;
    await (await signInByEmailLink(server, coParent.email)).get(path).expect(200);
    await (await signInByEmailLink(server, family.owner.email)).get(path).expect(403);
  });

  test("hands no circle to someone who is not a parent in it", async () => {
    const result = await restored.runAdmin(["repeat-handover", secondFamily.child.id, coParent.email]);

    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("not a parent") });
  });
});
