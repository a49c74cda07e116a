import type { OutgoingMailModel } from "../../../backend/src/models/outgoingMailModel";
import type { MemoryDatabase } from "../database";

export function createOutgoingMailModel({ tables }: MemoryDatabase): OutgoingMailModel {
  return {
    async enqueueMail(mail) {
      if (mail.replacementKey)
        tables.outgoingMail = tables.outgoingMail.filter((row) => row.replacementKey !== mail.replacementKey);
      tables.outgoingMail.push(mail);
    },
    findMail: async (id) => tables.outgoingMail.find((mail) => mail.id === id),
    async deleteMail(id) {
      tables.outgoingMail = tables.outgoingMail.filter((mail) => mail.id !== id);
    },
  };
}
