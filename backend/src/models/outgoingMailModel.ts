import { eq } from "drizzle-orm";
import type { MailMessage } from "../ports/mailer";
import type { Database } from "./database";
import { outgoingMail, type OutgoingMailRecord } from "./tables/outgoingMail";

export const SEND_MAIL_TASK = "sendMail";

export interface OutgoingMailModel {
  /** Stores the message and adds the job that sends it. */
  enqueueMail(mail: OutgoingMailRecord): Promise<void>;
  findMail(id: string): Promise<MailMessage | undefined>;
  deleteMail(id: string): Promise<void>;
}

// Job payloads are stored in the clear, so the payload is only the id.
const ENQUEUE_MAIL_SQL = `
  with mail as (insert into outgoing_mail (id, created_at, ciphertext) values ($1, $2, $3) returning id)
  select graphile_worker.add_job($4, json_build_object('id', id)) from mail`;

export function createOutgoingMailModel({ orm, client, cipher }: Database): OutgoingMailModel {
  return {
    async enqueueMail({ id, createdAt, ...message }) {
      await client.query(ENQUEUE_MAIL_SQL, [
        id,
        createdAt,
        cipher.encryptContent(outgoingMail, id, message),
        SEND_MAIL_TASK,
      ]);
    },

    async findMail(id) {
      const [row] = await orm.select().from(outgoingMail).where(eq(outgoingMail.id, id));
      return row && cipher.decryptContent<MailMessage>(outgoingMail, row);
    },

    async deleteMail(id) {
      await orm.delete(outgoingMail).where(eq(outgoingMail.id, id));
    },
  };
}
