import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { DateTime } from "luxon";
import { postEmailLink, signIn } from "../../backend/tests/support/accounts";
import { createTemporaryDatabase } from "../../dev/postgres";
import {
  addMember,
  createChild,
  createClient,
  createFamily,
  generateEmail,
  logSession,
  readMailedCode,
  signUp,
} from "../support/api";
import { createQrInvite } from "../support/invites";
import { addOrgMember, createClinic } from "../support/orgs";
import { signInAgain } from "../support/restore";
import { enableSecondFactor, generateAuthenticatorCode, TOTP_PERIOD_MS } from "../support/secondFactor";
import { generateKey, setUpDeployment } from "./support/deployment";

const original = setUpDeployment();
const restored = setUpDeployment();
const queuedMailAddress = generateEmail();
let archivePath, backupDates, restoreResult, server;
let family, session, removedMember, invite, signInCode, clinic, removedAdmin, leaver, oldTokens;
let guardedUser, factor;

beforeAll(async () => {
  server = await original.startServer();
  family = await createFamily(server);
  session = await logSession(family.owner, family.child.id);
  removedMember = await addMember(server, family.owner, family.child.id);
  invite = await createQrInvite(family.owner, family.child.id);
  clinic = await createClinic(server);
  removedAdmin = await addOrgMember(server, clinic.admin, clinic.org.id, { role: "admin" });
  guardedUser = await signUp(server);
  factor = await enableSecondFactor(guardedUser);
  await guardedUser.delete(`/children/${(await createChild(guardedUser)).id}`).expect(204);
  leaver = await signUp(server);
  await leaver.delete("/account", { confirmation: "DELETE" }).expect(200);
  await original.pool.query(
    "update users set deletion_requested_at = deletion_requested_at - interval '13 days'",
  );
  await postEmailLink(server, { email: removedMember.email });
  signInCode = await readMailedCode(server, removedMember.email);
  original.inbox.setRecipientCheck(() => "451 Try again later");
  await postEmailLink(server, { email: queuedMailAddress });
  oldTokens = [family.owner.token, removedMember.token];

  archivePath = join(original.buildDirectory, "inchstones.dump");
  backupDates = [DateTime.now()];
  execFileSync("pg_dump", ["--format", "custom", "--file", archivePath, original.settings.DATABASE_URL]);
  backupDates.push(DateTime.now());
  await family.owner.delete(`/children/${family.child.id}/members/${removedMember.membershipId}`).expect(204);
  await clinic.admin.delete(`/orgs/${clinic.org.id}/members/${removedAdmin.id}`).expect(204);
  await server.kill("SIGKILL");

  const { DATA_KEYS, INDEX_KEY } = original.settings;
  Object.assign(restored.settings, { DATA_KEYS, INDEX_KEY, PATH: process.env.PATH });
  restoreResult = await restored.runAdmin(["restore-backup", archivePath]);
  server = await restored.startServer();
  await signInAgain(server, family.owner, removedMember, clinic.admin, removedAdmin);
});

test("the owner finds the record as it was at the backup", async () => {
  expect(restoreResult.exitCode).toBe(0);
  expect((await family.owner.get(`/sessions/${session.id}`)).body.session).toMatchObject(session);
});

test("every token has ended", async () => {
  for (const token of oldTokens) await createClient(server, token).get("/children").expect(401);
});

test("a member who was removed after the backup is not back in", async () => {
  await removedMember.get(`/children/${family.child.id}`).expect(403);
});

test("a pending invite has ended", async () => {
  await removedAdmin.post("/invites/accept", { code: invite.code }).expect(410);
});

test("a mailed code has ended", async () => {
  await postEmailLink(server, { email: removedMember.email, code: signInCode }).expect(400);
});

test("mail that was queued at the backup is dropped", async () => {
  expect(await server.readMail(queuedMailAddress)).toEqual([]);
});

test("each user is told the date of the backup, once", async () => {
  const datePattern = backupDates
    .map((date) => date.setLocale("en-GB").toLocaleString(DateTime.DATE_FULL))
    .join("|");

  for (const { email } of [family.owner, removedMember, clinic.therapist, leaver]) {
    const messages = (await server.readMail(email)).filter(
      ({ subject }) => !subject.startsWith("New sign-in"),
    );
    expect(messages).toMatchObject([{ text: expect.stringMatching(datePattern) }]);
  }
});

test("a user whose deletion was nearly due is given a week to cancel it", async () => {
  expect((await server.readMail(leaver.email))[0].text).toContain("erased in 7 days");
});

test("the owner of a deleted child is told how to keep the record", async () => {
  expect((await server.readMail(guardedUser.email))[0].text).toContain(
    "erased in 13 days. To keep it, restore it",
  );
});

test("a second factor stays, without its recovery codes", async () => {
  const { email, password } = guardedUser;
  const secondFactorCode = generateAuthenticatorCode(factor.secret, new Date(Date.now() + TOTP_PERIOD_MS));

  await signIn(server, email, password).expect(403);
  await signIn(server, email, password, { secondFactorCode: factor.recoveryCodes[0] }).expect(400);
  await signIn(server, email, password, { secondFactorCode }).expect(200);
});

test("the operator resets the second factor of someone who lost it", async () => {
  const user = await signUp(server);
  await enableSecondFactor(user);

  await restored.runAdmin(["reset-second-factor", user.email.toUpperCase()]);

  await user.get("/account").expect(401);
  await signIn(server, user.email, user.password).expect(200);
});

test("the operator ends one account's sign-ins", async () => {
  const user = await signUp(server);

  await restored.runAdmin(["end-sign-ins", user.email]);

  await user.get("/account").expect(401);
  await family.owner.get("/account").expect(200);
});

test("the operator lets one of several admins back in, and not the others", async () => {
  const { admin, org } = clinic;
  expect(restoreResult.output).toContain(`${org.id} ${admin.email}`);

  await restored.runAdmin(["confirm-admin", org.id, admin.email.toUpperCase()]);

  await admin.get(`/orgs/${org.id}/members`).expect(200);
  await removedAdmin.get(`/orgs/${org.id}/members`).expect(403);
});

test("a database that is in use is refused and left alone", async () => {
  const result = await restored.runAdmin(["restore-backup", archivePath]);

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("must name an empty database") });
  await family.owner.get("/children").expect(200);
});

test("a file that is no archive is refused", async () => {
  expect(await restored.runAdmin(["restore-backup", __filename])).toEqual({
    exitCode: 1,
    output: expect.stringContaining("pg_restore failed"),
  });
});

test("no server starts on a half-finished restore, which a second run finishes", async () => {
  const database = await createTemporaryDatabase();
  const settings = { DATABASE_URL: database.url };
  await restored.runAdmin(["restore-backup", archivePath], { ...settings, INDEX_KEY: generateKey() });

  const start = await restored.spawnEntry("index.js", [], settings).waitForExit();
  const secondRun = await restored.runAdmin(["restore-backup", archivePath], settings);
  await database.drop();

  expect(start).toEqual({
    exitCode: 1,
    output: expect.stringContaining("restore of this database is unfinished"),
  });
  expect(secondRun.exitCode).toBe(0);
});

test("finish-restore refuses an empty database", async () => {
  const database = await createTemporaryDatabase();

  const result = await restored.runAdmin(["finish-restore", "2026-01-07"], { DATABASE_URL: database.url });
  await database.drop();

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("empty database") });
});

test("finish-restore refuses a date in the future", async () => {
  const result = await restored.runAdmin(["finish-restore", "2999-01-07"]);

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("in the future") });
});

test("PREVIOUS_DATABASE_URL cannot be another URL of the restored database", async () => {
  const url = new URL(original.settings.DATABASE_URL);
  url.searchParams.set("application_name", "alias");

  const result = await original.runAdmin(["finish-restore", "2026-01-07"], {
    PREVIOUS_DATABASE_URL: url.href,
  });

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("names the restored database") });
});

test("finish-restore ends the tokens of a database that was restored in another way", async () => {
  await original.runAdmin(["finish-restore", "2026-01-07"]);

  expect(await original.countRows("select from auth_tokens")).toBe(0);
});

test("the operator ends every sign-in", async () => {
  await restored.runAdmin(["end-all-sign-ins"]);

  await family.owner.get("/account").expect(401);
});
