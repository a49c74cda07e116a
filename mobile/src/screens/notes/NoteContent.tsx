import { canDeleteNote } from "@inchstones/core";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Layout";
import { StatusTag } from "../../components/StatusTag";
import { HeldFiles } from "../../features/files/HeldFiles";
import { AUDIENCE_ICONS } from "../../features/notes/noteStyles";
import { formatAudience, listIncidentDetails } from "../../features/notes/noteText";
import { SyncStateTag } from "../../features/sessions/SyncStateTag";
import { formatDay, formatDayAndTime } from "../../format/dates";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import type { LocalNote } from "../../hooks/useNotes";
import { t } from "../../i18n";

const MAX_PREVIEW_LINES = 6;

/** A preview shortens the text, and names the audience only if it is not the whole circle. */
export function NoteContent({ note, isPreview }: { note: LocalNote; isPreview?: boolean }): ReactNode {
  const { timeZone, membership } = useCurrentChild();
  const areas = useCareAreas();
  const formatWhen = isPreview && note.kind !== "incident" ? formatDay : formatDayAndTime;
  const byline = [formatWhen(note.occurredAt, timeZone), note.authorName, note.editedAt && t("notes.edited")];
  const showsAudience = !isPreview || note.audience !== "circle";
  const isPending = note.queued && !note.isRefused;

  return (
    <Column gap="sm">
      {note.body ? (
        <AppText
          variant={note.kind === "win" ? "subheading" : "body"}
          numberOfLines={isPreview ? MAX_PREVIEW_LINES : undefined}
        >
          {note.body}
        </AppText>
      ) : null}
      {note.incident && (
        <Column gap="xs">
          {listIncidentDetails(note.incident).map((detail) => (
            <AppText key={detail.label} variant="small">
              {t("common.labeledValue", { ...detail })}
            </AppText>
          ))}
        </Column>
      )}
      <HeldFiles type="note" record={note} isStatic={isPreview} canRemove={canDeleteNote(membership, note)} />
      <AppText variant="small" tone="neutral">
        {byline.filter(Boolean).join(" · ")}
      </AppText>
      {(showsAudience || isPending) && (
        <Row wrap>
          {showsAudience && (
            <StatusTag icon={AUDIENCE_ICONS[note.audience]} label={formatAudience(note, areas)} />
          )}
          {isPending && <SyncStateTag syncState="local" />}
        </Row>
      )}
    </Column>
  );
}
