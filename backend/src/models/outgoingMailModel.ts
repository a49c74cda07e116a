import { eq, sql } from "drizzle-orm";
import type { Database } from "./database";
import { createEncryptedTable } from "./encryptedTable";
import { outgoingMail, type OutgoingMailRecord } from "./tables/outgoingMail";

export const SEND_MAIL_TASK = "sendMail";

/** graphile-worker runs the lowest number first. Scheduled jobs have 0. */
const JOB_PRIORITIES = { code: -1, notice: 0, digest: 1 };
export type MailPriority = keyof typeof JOB_PRIORITIES;

export interface OutgoingMailModel {
  /** Stores the message, deletes any with the same `replacementKey`, and adds the job that sends it. */
  enqueueMail(mail: OutgoingMailRecord, priority: MailPriority): Promise<void>;
  findMail(id: string): Promise<OutgoingMailRecord | undefined>;
  deleteMail(id: string): Promise<void>;
}

export function createOutgoingMailModel(database: Database): OutgoingMailModel {
  const { orm, cipher } = database;
  const table = createEncryptedTable<OutgoingMailRecord>(database, outgoingMail);
  return {
    async enqueueMail({ id, replacementKey, inviteId, createdAt, expiresAt, ...message }, priority) {
      const ciphertext = cipher.encryptContent(outgoingMail, id, message);
      // Job payloads are stored in the clear, so the payload is only the id.
      await orm.execute(sql`
        with replaced as (delete from outgoing_mail where replacement_key = ${replacementKey}), mail as (
          insert into outgoing_mail (id, replacement_key, invite_id, created_at, expires_at, ciphertext)
          values (${id}, ${replacementKey}, ${inviteId}, ${createdAt}, ${expiresAt}, ${ciphertext}) returning id
        )
        select graphile_worker.add_job(
          ${SEND_MAIL_TASK}, json_build_object('id', id), priority => ${JOB_PRIORITIES[priority]}
        ) from mail`);
    },

    findMail: (id) => table.findRecord(eq(outgoingMail.id, id)),

    async deleteMail(id) {
      await orm.delete(outgoingMail).where(eq(outgoingMail.id, id));
    },
  };
}
