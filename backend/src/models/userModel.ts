import { eq, inArray } from "drizzle-orm";
import type { Database } from "./database";
import { isUniqueViolation } from "./databaseErrors";
import { createEncryptedTable } from "./encryptedTable";
import { users, type UserRecord } from "./tables/accounts";

export class DuplicateEmailError extends Error {}

export interface UserModel {
  findUser(id: string): Promise<UserRecord | undefined>;
  findUserByEmailHash(emailHash: Buffer): Promise<UserRecord | undefined>;
  listUsers(ids: string[]): Promise<UserRecord[]>;
  /** Reads the user and holds a row lock until the transaction ends. */
  lockUser(id: string): Promise<UserRecord | undefined>;
  lockUserByEmailHash(emailHash: Buffer): Promise<UserRecord | undefined>;
  /** Inserts or replaces the user. Throws DuplicateEmailError if another user has `user.emailHash`. */
  saveUser(user: UserRecord): Promise<void>;
}

export function createUserModel(database: Database): UserModel {
  const table = createEncryptedTable<UserRecord>(database, users);
  return {
    findUser: (id) => table.findRecord(eq(users.id, id)),
    findUserByEmailHash: (emailHash) => table.findRecord(eq(users.emailHash, emailHash)),
    listUsers: (ids) => table.listRecords(inArray(users.id, ids)),
    lockUser: (id) => table.lockRecord(eq(users.id, id)),
    lockUserByEmailHash: (emailHash) => table.lockRecord(eq(users.emailHash, emailHash)),
    saveUser: (user) =>
      table.saveRecord(user).catch((error: unknown) => {
        throw isUniqueViolation(error) ? new DuplicateEmailError() : error;
      }),
  };
}
