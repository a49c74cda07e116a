import type { Addendum, Session } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { StatusTag } from "../../components/StatusTag";
import { formatDateAndTime } from "../../features/sessions/sessionLabels";
import { VOIDED_TEXT_STYLE } from "../../features/sessions/VoidedTag";
import { formatCount } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { UnreadableNotice } from "./UnreadableNotice";

function TextSection({
  title,
  text,
  isVoided,
}: {
  title: string;
  text: string | null;
  isVoided: boolean;
}): ReactNode {
  if (!text) return null;
  return (
    <Section title={title}>
      <Panel>
        <AppText selectable style={isVoided && VOIDED_TEXT_STYLE}>
          {text}
        </AppText>
      </Panel>
    </Section>
  );
}

function AddendumCard({ addendum }: { addendum: Addendum }): ReactNode {
  const { timeZone } = useCurrentChild();
  const { authorName, createdAt, body, voidSession, voidEntryIds } = addendum;
  const voidedPart = voidSession ? "the session" : formatCount(voidEntryIds.length, "entry", "entries");

  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="small" tone="neutral">
          {formatDateAndTime(createdAt, timeZone)} · {authorName}
        </AppText>
        {addendum.unreadable ? (
          <UnreadableNotice title="This note can't be read" />
        ) : (
          <AppText selectable>{body}</AppText>
        )}
      </Column>
      {(voidSession || voidEntryIds.length > 0) && (
        <StatusTag label={`Marked ${voidedPart} as entered in error`} tone="warning" />
      )}
    </Panel>
  );
}

/** The session's text, or the reason why the reader cannot see it. */
function SessionText({ session }: { session: Session }): ReactNode {
  if (!session.textShared) {
    return (
      <Notice
        icon="eye-off-outline"
        title="The notes are not shared with you"
        message={
          session.voided
            ? "Only its author can read a session that was entered in error."
            : "This session also covers areas outside yours, so you see only the goals in your areas."
        }
      />
    );
  }

  if (session.unreadable) return <UnreadableNotice title="This session's notes can't be read" />;

  return (
    <>
      <TextSection title="What happened" text={session.whatHappened} isVoided={session.voided} />
      <TextSection title="Next steps" text={session.nextSteps} isVoided={session.voided} />
    </>
  );
}

/** The server returns the addenda that the reader may see, which can include their own on a hidden session. */
export function SessionNotes({ session }: { session: Session }): ReactNode {
  return (
    <>
      <SessionText session={session} />
      {session.addenda.length > 0 && (
        <Section title="Added later">
          {session.addenda.map((addendum) => (
            <AddendumCard key={addendum.id} addendum={addendum} />
          ))}
        </Section>
      )}
    </>
  );
}
