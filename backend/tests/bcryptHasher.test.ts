import { SOURCE_PATHS } from "../../dev/sourcePaths";
import { createBcryptHasher } from "../src/security/bcryptHasher";

const LONG_PASSWORD = `${"x".repeat(127)}a`;

const hasher = createBcryptHasher(SOURCE_PATHS.passwordWorkerPath);
let passwordHash: string;

beforeAll(async () => {
  passwordHash = await hasher.hashPassword(LONG_PASSWORD);
});
afterAll(() => hasher.close());

test("a hash is bcrypt at cost 12", () => {
  expect(passwordHash).toMatch(/^\$2b\$12\$/);
});

test("the right password matches", async () => {
  expect(await hasher.verifyPassword(LONG_PASSWORD, passwordHash)).toBe(true);
});

test("a password that differs only in character 128 does not match", async () => {
  expect(await hasher.verifyPassword(`${"x".repeat(127)}b`, passwordHash)).toBe(false);
});

test("a given salt makes the hash repeatable, at cost 12", async () => {
  const salt = Buffer.alloc(32, 7);

  const [first, second] = await Promise.all([1, 2].map(() => hasher.hashPassword(LONG_PASSWORD, salt)));

  expect(first).toBe(second);
  expect(first).toMatch(/^\$2b\$12\$/);
});

test("no password matches a missing hash", async () => {
  expect(await hasher.verifyPassword(LONG_PASSWORD, null)).toBe(false);
});

test("a full queue refuses further work", async () => {
  const busyHasher = createBcryptHasher(SOURCE_PATHS.passwordWorkerPath);
  const queued = Promise.allSettled(Array.from({ length: 300 }, () => busyHasher.hashPassword("queued")));

  await expect(busyHasher.hashPassword("one more")).rejects.toMatchObject({ code: "unavailable" });

  await Promise.all([busyHasher.close(), queued]);
});
