import { getVisitKey, isVisitOver, type Visit } from "@inchstones/core";
import { uniqBy } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { IconTile } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { Touchable } from "../../components/Touchable";
import { useIsStackedLayout } from "../../components/useIsStackedLayout";
import { formatDayAndTime, formatTime } from "../../format/dates";
import { t } from "../../i18n";
import { SIZES, SPACE, usePalette } from "../../theme";
import { getDraftLabel } from "../sync/draftLabels";
import { useVisitActions, type VisitActions } from "./useVisitActions";
import { useVisitDrafts, type VisitDrafts } from "./useVisitDrafts";
import { groupVisits, type VisitGroup } from "./visitGroups";
import { VisitSheet } from "./VisitSheet";
import { describeSetting, VISIT_STYLES } from "./visitText";

const DOT_SIZE = 28;

interface TimelineOptions {
  /** For visits of several days. */
  showsDay?: boolean;
  /** For a timeline under its therapist's name. */
  hidesTherapist?: boolean;
}

interface TimelineEntryProps extends TimelineOptions {
  group: VisitGroup;
  actions: VisitActions;
  drafts: VisitDrafts;
  isNext: boolean;
  isLast: boolean;
  onOpen(visit: Visit): void;
}

function StartButton({ group, actions, drafts, isNext }: TimelineEntryProps): ReactNode {
  const [firstVisit, ...otherVisits] = uniqBy(group.filter(actions.canStart), ({ childId }) => childId);
  if (!firstVisit) return null;
  const visits: VisitGroup = [firstVisit, ...otherVisits];
  const startKey = visits.some(drafts.hasBegun) ? "common.continue" : "schedule.actions.start";
  const label = t(isVisitOver(firstVisit, actions.now) ? "schedule.actions.writeUp" : startKey);
  return (
    <ActionButton
      label={label}
      accessibilityLabel={t("common.labeledValue", {
        label,
        value: visits.map(actions.getChildName).join(", "),
      })}
      variant={isNext ? "solid" : "tinted"}
      onPress={() => void drafts.startVisits(visits)}
    />
  );
}

function VisitRow({
  visit,
  actions,
  drafts,
  hidesTherapist,
  onOpen,
}: TimelineEntryProps & { visit: Visit }): ReactNode {
  const state = actions.getState(visit);
  const names = { child: actions.getChildName(visit), therapist: visit.therapistName };
  const isUnfinished = actions.canStart(visit) && drafts.hasBegun(visit);
  return (
    <Touchable onPress={() => onOpen(visit)} style={styles.visit}>
      <AppText variant="label">
        {hidesTherapist || actions.isOwn(visit) ? names.child : t("schedule.childWithTherapist", names)}
      </AppText>
      <AppText variant="small" tone="neutral">
        {describeSetting(visit)}
      </AppText>
      {(isUnfinished || state !== "planned") && (
        <AppText variant="smallLabel" tone={isUnfinished ? "warning" : VISIT_STYLES[state].tone}>
          {isUnfinished ? getDraftLabel({ kind: "session" }) : t(`schedule.status.${state}`)}
        </AppText>
      )}
    </Touchable>
  );
}

function TimelineEntry(props: TimelineEntryProps): ReactNode {
  const { group, actions, isNext, isLast, showsDay } = props;
  const palette = usePalette();
  const Body = useIsStackedLayout() ? Column : Row;
  const leadVisit =
    group.find(({ status }) => status === "planned") ?? group.find(({ sessionId }) => sessionId) ?? group[0];
  const { icon, tone } = VISIT_STYLES[actions.getState(leadVisit)];
  const time = (showsDay ? formatDayAndTime : formatTime)(leadVisit.startsAt, leadVisit.timeZone);
  const captions = [time, group.length > 1 && t("schedule.together"), isNext && t("schedule.upNext")];

  return (
    <Row gap="md" style={styles.entry}>
      <View style={styles.rail}>
        <IconTile name={icon} tone={tone} size={DOT_SIZE} />
        {!isLast && <View style={[styles.line, { backgroundColor: palette.hairline }]} />}
      </View>
      <Body fill gap="sm" style={!isLast && styles.spacedBody}>
        <Column gap="none" style={styles.text}>
          <AppText variant="smallLabel" tone={isNext ? "accent" : "neutral"} style={styles.time}>
            {captions.filter(Boolean).join(" · ")}
          </AppText>
          {group.map((visit) => (
            <VisitRow key={getVisitKey(visit)} {...props} visit={visit} />
          ))}
        </Column>
        <StartButton {...props} />
      </Body>
    </Row>
  );
}

/** Visits on a rail, in order. Each opens a sheet of what can be done with it. */
export function VisitTimeline({ visits, ...options }: TimelineOptions & { visits: Visit[] }): ReactNode {
  const actions = useVisitActions();
  const drafts = useVisitDrafts(visits);
  const [openKey, setOpenKey] = useState<string>();
  const openVisit = visits.find((visit) => getVisitKey(visit) === openKey);
  const groups = groupVisits(visits);
  const nextGroup = groups.find((group) =>
    group.some((visit) => actions.canStart(visit) && !isVisitOver(visit, actions.now)),
  );

  return (
    <Panel style={styles.panel}>
      {groups.map((group, index) => (
        <TimelineEntry
          key={getVisitKey(group[0])}
          group={group}
          actions={actions}
          drafts={drafts}
          isNext={group === nextGroup}
          isLast={index === groups.length - 1}
          {...options}
          onOpen={(visit) => setOpenKey(getVisitKey(visit))}
        />
      ))}
      {openVisit && (
        <VisitSheet
          visit={openVisit}
          actions={actions}
          drafts={drafts}
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingHorizontal: SPACE.md, paddingVertical: SPACE.md },
  entry: { alignItems: "stretch" },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, marginVertical: SPACE.xs },
  spacedBody: { paddingBottom: SPACE.md },
  text: { flexGrow: 1, flexShrink: 1 },
  time: { paddingTop: SPACE.xs },
  visit: { minHeight: SIZES.minTarget, justifyContent: "center", paddingVertical: 2 },
});
