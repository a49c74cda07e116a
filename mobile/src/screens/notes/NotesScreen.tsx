import { useCallback, useMemo, type ReactNode } from "react";
import { ChipGroup } from "../../components/Chips";
import { ListPage } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { NOTE_STYLES } from "../../features/notes/noteStyles";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useRefresh } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { useNotes } from "../../hooks/useNotes";
import { useRevisionPolling } from "../../hooks/useRevisionPolling";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { IncidentSummaryCard } from "./IncidentSummaryCard";
import { NoteSheet } from "./NoteSheet";
import { buildTimelineItems, type TimelineItem } from "./timelineItems";
import { TimelineRow } from "./TimelineRow";

const FILTERS = ["all", "win", "change", "incident"] as const;

export function NotesScreen({ navigation, route }: ScreenProps<"Notes">): ReactNode {
  const { childId, noteId, kind } = route.params;
  const { firstName, timeZone } = useCurrentChild();
  const canWrite = usePermission("logSession");
  const refreshData = useRefresh(childId);
  useRevisionPolling(childId);
  const { notes, query } = useNotes(kind);
  const goals = useGoals(childId).data?.goals;
  const hasOlderNotes = query.hasNextPage;
  const items = useMemo(
    () => buildTimelineItems({ notes, hasOlderNotes, goals: (kind === "win" && goals) || [], timeZone }),
    [notes, hasOlderNotes, kind, goals, timeZone],
  );
  const renderItem = useCallback(
    (item: TimelineItem) => (
      <TimelineRow item={item} onOpenNote={(id) => navigation.setParams({ noteId: id })} />
    ),
    [navigation],
  );
  const filter = FILTERS.find((value) => value === kind) ?? "all";
  const status = query.data === undefined ? <QueryStatus query={query} /> : undefined;
  const closeSheet = (): void => navigation.setParams({ noteId: undefined });

  function editNote(): void {
    closeSheet();
    navigation.navigate("NoteEditor", { childId, noteId, kind });
  }

  return (
    <>
      <ListPage
        title={t("notes.title")}
        items={items}
        renderItem={renderItem}
        pager={query}
        onRefresh={refreshData}
        addAction={
          canWrite && {
            label: t("notes.add"),
            onPress: () => navigation.navigate("NoteEditor", { childId, kind }),
          }
        }
        emptyContent={
          status ?? (
            <StatusMessage
              {...NOTE_STYLES[kind ?? "general"]}
              title={t(`notes.empty.${filter}.title`)}
              message={t(`notes.empty.${filter}.message`, { name: firstName })}
            />
          )
        }
        // Unsent notes must not make a list that has not loaded look complete.
        closingContent={items.length > 0 ? status : undefined}
      >
        <ChipGroup
          label={t("notes.filter.label")}
          options={FILTERS.map((value) => ({ value, label: t(`notes.filter.${value}`) }))}
          value={filter}
          onChange={(value) => navigation.setParams({ kind: value === "all" ? undefined : value })}
        />
        {kind === "incident" && items.length > 0 && <IncidentSummaryCard />}
      </ListPage>
      {noteId ? <NoteSheet noteId={noteId} listKind={kind} onEdit={editNote} onClose={closeSheet} /> : null}
    </>
  );
}
