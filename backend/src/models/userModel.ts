import { and, desc, eq, isNotNull, isNull, ne, type SQL } from "drizzle-orm";
import type { Database } from "./database";
import { isUniqueViolation } from "./databaseErrors";
import { createEncryptedTable } from "./encryptedTable";
import { buildListCondition } from "./listCondition";
import { users, type UserRecord } from "./tables/accounts";

export class DuplicateEmailError extends Error {}

/** Of several accounts that match, a query prefers the confirmed one, then one not being deleted, then the newest. */
export interface UserModel {
  findUser(id: string): Promise<UserRecord | undefined>;
  /** The account that has confirmed the address. */
  findUserByEmailHash(emailHash: Buffer): Promise<UserRecord | undefined>;
  findUserBySignInKey(emailHash: Buffer, signInKey: Buffer | null): Promise<UserRecord | undefined>;
  listUsers(ids: string[]): Promise<UserRecord[]>;
  /** Reads the user and holds a row lock until the transaction ends. */
  lockUser(id: string): Promise<UserRecord | undefined>;
  /** Locks an account with that address, confirmed or not. */
  lockUserByEmailHash(emailHash: Buffer): Promise<UserRecord | undefined>;
  /** Resolves to false, and changes nothing, if a user with that id exists. */
  insertUser(user: UserRecord): Promise<boolean>;
  /** Inserts or replaces the user. Throws DuplicateEmailError if two users would have one confirmed address. */
  saveUser(user: UserRecord): Promise<void>;
  /** Deletes the other unconfirmed accounts that have `user`'s address. */
  deleteUnconfirmedDuplicates(user: UserRecord): Promise<void>;
}

const PREFERENCE_ORDER = [
  isNull(users.emailConfirmedAt),
  isNotNull(users.deletionRequestedAt),
  desc(users.createdAt),
];

export function createUserModel(database: Database): UserModel {
  const table = createEncryptedTable<UserRecord>(database, users);

  async function findPreferredUser(emailHash: Buffer, condition?: SQL): Promise<UserRecord | undefined> {
    const options = { orderBy: PREFERENCE_ORDER, limit: 1 };
    return (await table.listRecords(and(eq(users.emailHash, emailHash), condition), options))[0];
  }

  return {
    findUser: (id) => table.findRecord(eq(users.id, id)),
    findUserByEmailHash: (emailHash) => findPreferredUser(emailHash, isNotNull(users.emailConfirmedAt)),
    findUserBySignInKey: (emailHash, signInKey) =>
      findPreferredUser(emailHash, signInKey ? eq(users.signInKey, signInKey) : isNull(users.signInKey)),
    listUsers: (ids) => table.listRecords(buildListCondition(users.id, ids)),
    lockUser: (id) => table.lockRecord(eq(users.id, id)),
    async lockUserByEmailHash(emailHash) {
      const user = await findPreferredUser(emailHash);
      return user && table.lockRecord(and(eq(users.id, user.id), eq(users.emailHash, emailHash)));
    },
    insertUser: table.insertRecord,
    saveUser: (user) =>
      table.saveRecord(user).catch((error: unknown) => {
        throw isUniqueViolation(error) ? new DuplicateEmailError() : error;
      }),
    async deleteUnconfirmedDuplicates({ id, emailHash }) {
      await database.orm
        .delete(users)
        .where(and(eq(users.emailHash, emailHash), isNull(users.emailConfirmedAt), ne(users.id, id)));
    },
  };
}
