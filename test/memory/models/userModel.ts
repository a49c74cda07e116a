import { DuplicateEmailError, type UserModel } from "../../../backend/src/models/userModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createUserModel({ tables }: MemoryDatabase): UserModel {
  const findUser: UserModel["findUser"] = async (id) => tables.users.find((user) => user.id === id);
  const findUserByEmailHash: UserModel["findUserByEmailHash"] = async (emailHash) =>
    tables.users.find((user) => user.emailHash.equals(emailHash));

  return {
    findUser,
    findUserByEmailHash,
    lockUser: findUser,
    lockUserByEmailHash: findUserByEmailHash,
    listUsers: async (ids) => tables.users.filter((user) => ids.includes(user.id)),
    async saveUser(user) {
      if (tables.users.some((other) => other.id !== user.id && other.emailHash.equals(user.emailHash)))
        throw new DuplicateEmailError();
      upsertRow(tables.users, user, ["id"]);
    },
  };
}
