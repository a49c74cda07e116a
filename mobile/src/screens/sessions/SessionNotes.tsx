import { canDeleteNote, type Addendum, type Session } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { StatusTag } from "../../components/StatusTag";
import { UnreadableNotice } from "../../components/UnreadableNotice";
import { HeldFiles } from "../../features/files/HeldFiles";
import { formatDateAndTime } from "../../features/sessions/sessionLabels";
import { VOIDED_TEXT_STYLE } from "../../features/sessions/VoidedTag";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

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
  const voidedLabel = voidSession
    ? t("sessions.addendum.markedSession")
    : t("sessions.addendum.markedEntries", { count: voidEntryIds.length });

  return (
    <Panel>
      <Column gap="xs">
        <AppText variant="small" tone="neutral">
          {formatDateAndTime(createdAt, timeZone)} · {authorName}
        </AppText>
        {addendum.unreadable ? (
          <UnreadableNotice
            title={t("sessions.unreadable.note")}
            message={t("sessions.unreadable.message")}
          />
        ) : (
          <AppText selectable>{body}</AppText>
        )}
      </Column>
      {(voidSession || voidEntryIds.length > 0) && <StatusTag label={voidedLabel} tone="warning" />}
    </Panel>
  );
}

/** The session's text, or the reason why the reader cannot see it. */
function SessionText({ session }: { session: Session }): ReactNode {
  if (!session.textShared) {
    return (
      <Notice
        icon="eye-off-outline"
        title={t("sessions.notes.hiddenTitle")}
        message={session.voided ? t("sessions.notes.hiddenVoided") : t("sessions.notes.hiddenAreas")}
      />
    );
  }

  if (session.unreadable)
    return (
      <UnreadableNotice title={t("sessions.unreadable.session")} message={t("sessions.unreadable.message")} />
    );

  return (
    <>
      <TextSection
        title={t("sessions.fields.whatHappened")}
        text={session.whatHappened}
        isVoided={session.voided}
      />
      <TextSection
        title={t("sessions.fields.nextSteps")}
        text={session.nextSteps}
        isVoided={session.voided}
      />
    </>
  );
}

/** The server returns the addenda that the reader may see, which can include their own on a hidden session. */
export function SessionNotes({ session }: { session: Session }): ReactNode {
  const { membership } = useCurrentChild();
  return (
    <>
      <SessionText session={session} />
      <HeldFiles type="session" record={session} size={88} canRemove={canDeleteNote(membership, session)} />
      {session.addenda.length > 0 && (
        <Section title={t("sessions.notes.addedLater")}>
          {session.addenda.map((addendum) => (
            <AddendumCard key={addendum.id} addendum={addendum} />
          ))}
        </Section>
      )}
    </>
  );
}
