import type { Session } from "@inchstones/core";
import type { ReactNode } from "react";
import { DraftTag } from "../../features/sessions/DraftTag";
import { OutboxRecordCard } from "../../features/sync/OutboxRecordCard";
import { useOutboxRecords } from "../../hooks/useOutbox";
import { t } from "../../i18n";
import type { AddendumRevision } from "../../offline/outbox/kinds/addendum";

function describeEffect({ voidSession, voidEntryIds }: AddendumRevision): string {
  if (voidSession) return t("sessions.addendum.marksSession");
  if (voidEntryIds.length === 0) return t("sessions.addendum.queued");
  return t("sessions.addendum.marksEntries", { count: voidEntryIds.length });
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
          heading={{ title: t("sessions.addendum.yourNote"), subtitle: describeEffect(record.revision) }}
        />
      ))}
      <DraftTag childId={session.childId} sessionId={session.id} kind="addendum" />
    </>
  );
}
