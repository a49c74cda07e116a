import { z } from "zod";
import { deliveryStateSchema, type OutboxKind } from "../outboxRecord";
import { addendumKind } from "./addendum";
import { checkInKind } from "./checkIn";
import { documentKind } from "./document";
import { noteKind } from "./note";
import { openingKind } from "./opening";
import { photoKind } from "./photo";
import { reminderKind } from "./reminder";
import { seenMarkKind } from "./seenMark";
import { sessionKind } from "./session";
import { visitKind } from "./visit";

/** Each key is the `kind` of its records, and the prefix of their storage keys. */
export const OUTBOX_KINDS = {
  session: sessionKind,
  addendum: addendumKind,
  reminder: reminderKind,
  document: documentKind,
  note: noteKind,
  visit: visitKind,
  seenMark: seenMarkKind,
  checkIn: checkInKind,
  opening: openingKind,
  photo: photoKind,
};
export type OutboxKindName = keyof typeof OUTBOX_KINDS;

const outboxChangeSchema = z.union(Object.values(OUTBOX_KINDS).map(({ schema }) => schema));
export type OutboxChange = z.infer<typeof outboxChangeSchema>;

export const outboxRecordSchema = z.intersection(
  outboxChangeSchema,
  deliveryStateSchema.extend({
    /** Enqueued once the server has this record. They are stored in it, so one write saves or discards all. */
    dependents: z.array(outboxChangeSchema).optional(),
  }),
);
export type OutboxRecord<Name extends OutboxKindName = OutboxKindName> = Extract<
  z.infer<typeof outboxRecordSchema>,
  { kind: Name }
>;

export function getKind({ kind }: OutboxChange): OutboxKind<OutboxChange, unknown> {
  return OUTBOX_KINDS[kind];
}

export function buildRecordKey(name: OutboxKindName, id: string): string {
  return `${name}/${id}`;
}

export function getRecordKey(change: OutboxChange): string {
  return buildRecordKey(change.kind, getKind(change).getId(change.revision));
}

/** Undefined unless `change` is an attachment. */
export function getHolderKey(change: OutboxChange): string | undefined {
  return getKind(change).getHolderKey?.(change.revision);
}
