import { isMissedVisit, visitMarkSchema, type Visit, type VisitMark, type VisitSlot } from "@inchstones/core";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { getErrorMessage } from "../../api/requestError";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { DateTimeField } from "../../components/form/DateTimeField";
import { OptionRow } from "../../components/form/OptionRow";
import { Column } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { ErrorNotice } from "../../components/Notice";
import { formatDate, formatDayAndTime } from "../../format/dates";
import { useVisitUpdate } from "../../hooks/useSchedule";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { getWallClock } from "../sessionDraft/startTime";
import type { VisitActions } from "./useVisitActions";
import type { VisitDrafts } from "./useVisitDrafts";
import { describeSetting } from "./visitText";

function MoveFields({ visit, onMove }: { visit: Visit; onMove(slot: VisitSlot): void }): ReactNode {
  const [date, setDate] = useState(visit.localDate);
  const [time, setTime] = useState(() => getWallClock(visit.startsAt, visit.timeZone).time);
  return (
    <>
      <DateTimeField label={t("schedule.fields.date")} mode="date" value={date} onChange={setDate} />
      <DateTimeField label={t("schedule.fields.time")} mode="time" value={time} onChange={setTime} />
      <ActionButton label={t("schedule.actions.confirmMove")} onPress={() => onMove({ date, time })} />
    </>
  );
}

interface VisitSheetProps {
  visit: Visit;
  actions: VisitActions;
  drafts: VisitDrafts;
  onClose(): void;
}

export function VisitSheet({ visit, actions, drafts, onClose }: VisitSheetProps): ReactNode {
  const { childId, appointmentId, sessionId } = visit;
  const navigation = useAppNavigation();
  const updateVisit = useVisitUpdate();
  const [isMoving, setIsMoving] = useState(false);
  const update = useMutation({
    async mutationFn(changes: { status: VisitMark } | { moveTo: VisitSlot }) {
      await updateVisit(visit, changes);
      if (actions.isOwn(visit) && ("moveTo" in changes || isMissedVisit(changes)))
        await drafts.removeBlankDraft(visit);
    },
    onSuccess: onClose,
  });
  const names = { child: actions.getChildName(visit), therapist: visit.therapistName };
  const canChange = actions.canChange(visit) && !sessionId;

  function openSession(): void {
    onClose();
    navigation.navigate("SessionDetail", { childId, sessionId: sessionId! });
  }

  function openChild(): void {
    onClose();
    navigation.navigate("ChildHome", { childId });
  }

  function openEditor(params: { appointmentId: string } | { missedVisit: Visit }): void {
    onClose();
    navigation.navigate("AppointmentEditor", { childId, ...params });
  }

  return (
    <ModalSheet
      title={actions.isOwn(visit) ? names.child : t("schedule.childWithTherapist", names)}
      onClose={onClose}
    >
      <Column gap="none">
        <AppText>{`${formatDayAndTime(visit.startsAt, visit.timeZone)} · ${describeSetting(visit)}`}</AppText>
        {visit.localDate !== visit.date && (
          <AppText tone="neutral">{t("schedule.movedFrom", { date: formatDate(visit.date) })}</AppText>
        )}
        {!canChange && <AppText tone="neutral">{t(`schedule.status.${actions.getState(visit)}`)}</AppText>}
        {isMissedVisit(visit) && <AppText tone="neutral">{t("schedule.missedHint")}</AppText>}
        {visit.isLocked && <AppText tone="neutral">{t("schedule.errors.locked")}</AppText>}
      </Column>
      <ErrorNotice message={update.error ? getErrorMessage(update.error) : undefined} />
      {isMoving ? (
        <MoveFields visit={visit} onMove={(moveTo) => update.mutate({ moveTo })} />
      ) : (
        <>
          {canChange && (
            <Column role="radiogroup" aria-label={t("org.columns.attendance")} gap="none">
              {visitMarkSchema.options.map((status) => (
                <OptionRow
                  key={status}
                  role="radio"
                  label={t(`schedule.status.${status}`)}
                  isChecked={status === visit.status}
                  onPress={() => update.mutate({ status })}
                />
              ))}
            </Column>
          )}
          {/* Moving a missed visit would erase its mark from the attendance record. */}
          {canChange && !isMissedVisit(visit) && (
            <ActionButton
              label={t("schedule.actions.move")}
              icon="swap-horizontal"
              variant="tinted"
              onPress={() => setIsMoving(true)}
            />
          )}
          {isMissedVisit(visit) && actions.canEditAppointment(visit) && (
            <ActionButton
              label={t("schedule.actions.makeUp")}
              icon="add"
              variant="tinted"
              onPress={() => openEditor({ missedVisit: visit })}
            />
          )}
          {actions.canOpenSession(visit) && (
            <ActionButton label={t("schedule.actions.openSession")} variant="tinted" onPress={openSession} />
          )}
          {actions.canOpenChild(visit) && (
            <ActionButton
              label={t("schedule.actions.openChild", { name: visit.childFirstName })}
              variant="plain"
              onPress={openChild}
            />
          )}
          {actions.canEditAppointment(visit) && (
            <ActionButton
              label={t("schedule.editor.editTitle")}
              variant="plain"
              onPress={() => openEditor({ appointmentId })}
            />
          )}
        </>
      )}
    </ModalSheet>
  );
}
