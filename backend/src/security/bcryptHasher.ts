import { createHmac } from "node:crypto";
import { availableParallelism } from "node:os";
import { Piscina } from "piscina";
import type { PasswordHasher } from "../ports/passwordHasher";
import { ServiceError } from "../services/serviceError";

const BCRYPT_COST = 12;
const MAX_THREADS = 4;
const MAX_QUEUED_TASKS = 48;
const IDLE_TIMEOUT_MS = 10_000;

/** bcrypt reads only 72 bytes, so it is given a digest of the whole password. */
function digestPassword(password: string): string {
  return createHmac("sha256", "inchstones.password").update(password, "utf16le").digest("base64");
}

/** Runs bcrypt on worker threads, using at most half of the cores so that other requests are not delayed. */
export function createBcryptHasher(workerPath: string): PasswordHasher & { close(): Promise<void> } {
  const maxThreads = Math.min(MAX_THREADS, Math.max(1, Math.floor(availableParallelism() / 2)));
  // One thread stays, because Node can crash when threads start and stop often (nodejs/node#56236, #54735).
  const pool = new Piscina({ filename: workerPath, minThreads: 1, maxThreads, idleTimeout: IDLE_TIMEOUT_MS });

  async function runTask<Result>(name: string, task: object): Promise<Result> {
    if (pool.queueSize >= MAX_QUEUED_TASKS * maxThreads) {
      throw new ServiceError("unavailable", "errors.signInBusy");
    }
    return pool.run(task, { name });
  }

  function hashPassword(password: string, salt?: Uint8Array): Promise<string> {
    return runTask("hashDigest", { digest: digestPassword(password), cost: BCRYPT_COST, salt });
  }

  return {
    hashPassword,
    async verifyPassword(password, passwordHash) {
      if (passwordHash !== null)
        return runTask("compareDigest", { digest: digestPassword(password), passwordHash });
      await hashPassword(password);
      return false;
    },
    close: () => pool.destroy(),
  };
}
