import type { Goal } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { NOTE_STYLES } from "../../features/notes/noteStyles";
import { formatDay } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";
import type { LocalNote } from "../../hooks/useNotes";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { SPACE, usePalette, type AreaStyle } from "../../theme";
import { NoteContent } from "./NoteContent";
import { RefusalNotice } from "./RefusalNotice";
import { formatAgeAt, type TimelineItem } from "./timelineItems";

const ACHIEVED_STYLE: AreaStyle = { icon: "trophy-outline", tone: "success" };

function AchievedGoalCard({ goal, achievedAt }: { goal: Goal; achievedAt: string }): ReactNode {
  const navigation = useAppNavigation();
  const child = useCurrentChild();
  const backgroundColor = usePalette().tones.success.tint;
  return (
    <Panel
      onPress={() => navigation.navigate("GoalDetail", { childId: child.id, goalId: goal.id })}
      style={[styles.card, { backgroundColor }]}
    >
      <AppText variant="smallLabel" tone="success">
        {[t("notes.goalAchieved"), formatAgeAt(achievedAt, child)].filter(Boolean).join(" · ")}
      </AppText>
      <AppText variant="subheading">{goal.title}</AppText>
      <AppText variant="small" tone="neutral">
        {formatDay(achievedAt, child.timeZone)}
      </AppText>
    </Panel>
  );
}

function NoteCard({ note, onPress }: { note: LocalNote; onPress(): void }): ReactNode {
  const child = useCurrentChild();
  const age = note.kind === "win" && formatAgeAt(note.occurredAt, child);
  return (
    <>
      <Panel onPress={onPress} style={styles.card}>
        <AppText variant="smallLabel" tone={NOTE_STYLES[note.kind].tone}>
          {[t(`notes.kind.${note.kind}`), age].filter(Boolean).join(" · ")}
        </AppText>
        <NoteContent note={note} isPreview />
      </Panel>
      {note.isRefused && <RefusalNotice note={note} />}
    </>
  );
}

interface TimelineRowProps {
  item: TimelineItem;
  onOpenNote(noteId: string): void;
}

export function TimelineRow({ item, onOpenNote }: TimelineRowProps): ReactNode {
  const palette = usePalette();
  const { icon, tone } = "note" in item ? NOTE_STYLES[item.note.kind] : ACHIEVED_STYLE;
  return (
    <Column>
      {item.monthHeading ? <Section title={item.monthHeading} /> : null}
      <Row style={styles.row}>
        <View style={styles.rail}>
          <IconTile name={icon} tone={tone} size={36} />
          {!item.isLastOfMonth && <View style={[styles.line, { backgroundColor: palette.hairline }]} />}
        </View>
        <Column fill gap="sm">
          {"note" in item ? (
            <NoteCard note={item.note} onPress={() => onOpenNote(item.id)} />
          ) : (
            <AchievedGoalCard goal={item.goal} achievedAt={item.occurredAt} />
          )}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "stretch" },
  rail: { alignItems: "center" },
  // The negative margin carries the line across the list's gap.
  line: { flex: 1, width: 2, marginBottom: -SPACE.md },
  card: { gap: SPACE.xs, paddingVertical: SPACE.md },
});
