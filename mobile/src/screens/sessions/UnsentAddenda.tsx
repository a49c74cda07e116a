import type { Session } from "@inchstones/core";
import type { ReactNode } from "react";
import { DraftTag } from "../../features/sessions/DraftTag";
import { OutboxRecordCard } from "../../features/sync/OutboxRecordCard";
import { formatCount } from "../../format/numbers";
import { useOutboxRecords } from "../../hooks/useOutbox";
import type { AddendumRevision } from "../../offline/outbox/kinds/addendum";

function describeEffect({ voidSession, voidEntryIds }: AddendumRevision): string {
  if (voidSession) return "Marks the session as entered in error";
  if (voidEntryIds.length === 0) return "To be added to this session";
  return `Marks ${formatCount(voidEntryIds.length, "entry", "entries")} as entered in error`;
}

/** The user's addenda to `session` that are still on this phone, queued or as a draft. */
export function UnsentAddenda({ session }: { session: Session }): ReactNode {
  // After a lost response, the server's copy of an addendum can arrive while its record is still queued.
  const records = useOutboxRecords("addendum").filter(
    ({ revision }) =>
      revision.sessionId === session.id && !session.addenda.some(({ id }) => id === revision.id),
  );

  return (
    <>
      {records.map((record) => (
        <OutboxRecordCard
          key={record.revision.id}
          record={record}
          heading={{ title: "Your note", subtitle: describeEffect(record.revision) }}
        />
      ))}
      <DraftTag childId={session.childId} sessionId={session.id} kind="addendum" />
    </>
  );
}
