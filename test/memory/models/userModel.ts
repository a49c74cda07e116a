import { isDeepStrictEqual } from "node:util";
import { DuplicateEmailError, type UserModel } from "../../../backend/src/models/userModel";
import type { UserRecord } from "../../../backend/src/models/tables/accounts";
import { insertRow, upsertRow, type MemoryDatabase } from "../database";
import { deleteRows } from "../foreignKeys";

function selectPreferredUser(users: UserRecord[]): UserRecord | undefined {
  return (
    users.find((user) => user.emailConfirmedAt) ??
    users.filter((user) => !user.deletionRequestedAt).at(-1) ??
    users.at(-1)
  );
}

export function createUserModel({ tables }: MemoryDatabase): UserModel {
  const findUser: UserModel["findUser"] = async (id) => tables.users.find((user) => user.id === id);
  const listAddressUsers = (emailHash: Buffer): UserRecord[] =>
    tables.users.filter((user) => user.emailHash.equals(emailHash));
  const listDuplicates = ({ id, emailHash }: UserRecord): UserRecord[] =>
    listAddressUsers(emailHash).filter((other) => other.id !== id);

  return {
    findUser,
    findUserByEmailHash: async (emailHash) =>
      listAddressUsers(emailHash).find((user) => user.emailConfirmedAt),
    findUserBySignInKey: async (emailHash, signInKey) =>
      selectPreferredUser(
        listAddressUsers(emailHash).filter((user) => isDeepStrictEqual(user.signInKey, signInKey)),
      ),
    lockUser: findUser,
    lockUserByEmailHash: async (emailHash) => selectPreferredUser(listAddressUsers(emailHash)),
    listUsers: async (ids) => tables.users.filter((user) => ids.includes(user.id)),
    insertUser: async (user) => insertRow(tables.users, user),
    async saveUser(user) {
      if (user.emailConfirmedAt && listDuplicates(user).some((other) => other.emailConfirmedAt))
        throw new DuplicateEmailError();
      upsertRow(tables.users, user, ["id"]);
    },
    async deleteUnconfirmedDuplicates(user) {
      deleteRows(
        tables,
        "users",
        listDuplicates(user).filter((other) => !other.emailConfirmedAt),
      );
    },
  };
}
