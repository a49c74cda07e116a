import type { EmailCodeKey, EmailCodeModel } from "../../../backend/src/models/emailCodeModel";
import { upsertRow, type MemoryDatabase } from "../database";

export function createEmailCodeModel({ tables }: MemoryDatabase): EmailCodeModel {
  const matchesKey = (code: EmailCodeKey, key: EmailCodeKey): boolean =>
    code.purpose === key.purpose && code.emailHash.equals(key.emailHash);

  return {
    lockCode: async (key) => tables.emailCodes.find((code) => matchesKey(code, key)),
    saveCode: async (code) => upsertRow(tables.emailCodes, code, ["emailHash", "purpose"]),
    async deleteCode(key) {
      tables.emailCodes = tables.emailCodes.filter((code) => !matchesKey(code, key));
    },
    async deleteAddressCodes(emailHash) {
      tables.emailCodes = tables.emailCodes.filter((code) => !code.emailHash.equals(emailHash));
    },
  };
}
