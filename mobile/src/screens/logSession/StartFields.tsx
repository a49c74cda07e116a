import { calculateLockTime, isSessionLocked } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "../../components/Chips";
import { DateTimeField } from "../../components/form/DateTimeField";
import { Field, FieldMessage } from "../../components/form/Field";
import { Column, Row } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import type { UpdateDraft } from "../../features/sessionDraft/draftSchema";
import {
  differsFromDeviceZone,
  getWallClock,
  listStartOccurrences,
  setStart,
  setStartDate,
  setStartTime,
} from "../../features/sessionDraft/startTime";
import { formatTime } from "../../format/dates";
import { useCurrentChild } from "../../hooks/useChildren";
import { useServerClock } from "../../hooks/useServerClock";

interface StartFieldsProps {
  startedAt: string;
  error: string | undefined;
  updateDraft: UpdateDraft;
}

export function StartFields({ startedAt, error, updateDraft }: StartFieldsProps): ReactNode {
  const { firstName, timeZone } = useCurrentChild();
  const getServerTime = useServerClock();
  const now = getServerTime();
  const wallClock = getWallClock(startedAt, timeZone);
  const occurrences = listStartOccurrences(startedAt, timeZone);
  const locksOnSave = isSessionLocked({ lockedAt: calculateLockTime(new Date(startedAt), now) }, now);
  const zoneHint = differsFromDeviceZone(startedAt, timeZone)
    ? `In ${firstName}'s time zone, ${timeZone.replaceAll("_", " ")}. That is ${formatTime(startedAt)} where you are.`
    : undefined;

  return (
    <Column gap="sm">
      <Row wrap>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            label="Date"
            value={wallClock.date}
            onChange={(date) => updateDraft((draft) => setStartDate(draft, timeZone, date))}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            label="Start time"
            value={wallClock.time}
            onChange={(time) => updateDraft((draft) => setStartTime(draft, timeZone, time))}
          />
        </View>
      </Row>
      <FieldMessage hint={zoneHint} error={error} />
      {occurrences.length > 1 && (
        <Field label="The clocks went back, so this time happened twice">
          <ChipGroup
            label="Which time"
            options={occurrences.map((value, index) => ({
              value,
              label: index === 0 ? "Before the change" : "After the change",
            }))}
            value={startedAt}
            onChange={(instant) => updateDraft((draft) => setStart(draft, instant))}
          />
        </Field>
      )}
      {locksOnSave && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          message="This was more than 7 days ago, so the session will lock as soon as it's saved. Check it first: you won't be able to edit or delete it."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 3 }, time: { flexGrow: 2 } });
