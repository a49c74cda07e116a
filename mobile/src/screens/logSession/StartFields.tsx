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
  willLockOnSave,
} from "../../features/sessionDraft/startTime";
import { formatTime } from "../../format/dates";
import { formatZoneName } from "../../format/timeZones";
import { useCurrentChild } from "../../hooks/useChildren";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";

interface StartFieldsProps {
  startedAt: string;
  error: string | undefined;
  updateDraft: UpdateDraft;
}

export function StartFields({ startedAt, error, updateDraft }: StartFieldsProps): ReactNode {
  const { firstName, timeZone } = useCurrentChild();
  const getServerTime = useServerClock();
  const wallClock = getWallClock(startedAt, timeZone);
  const occurrences = listStartOccurrences(startedAt, timeZone);
  const locksOnSave = willLockOnSave(startedAt, getServerTime());
  const zoneHint = differsFromDeviceZone(startedAt, timeZone)
    ? t("logSession.start.zoneHint", {
        name: firstName,
        zone: formatZoneName(timeZone),
        time: formatTime(startedAt),
      })
    : undefined;

  return (
    <Column gap="sm">
      <Row wrap>
        <View style={styles.date}>
          <DateTimeField
            mode="date"
            label={t("logSession.start.date")}
            value={wallClock.date}
            onChange={(date) => updateDraft((draft) => setStartDate(draft, timeZone, date))}
          />
        </View>
        <View style={styles.time}>
          <DateTimeField
            mode="time"
            label={t("logSession.start.time")}
            value={wallClock.time}
            onChange={(time) => updateDraft((draft) => setStartTime(draft, timeZone, time))}
          />
        </View>
      </Row>
      <FieldMessage hint={zoneHint} error={error} />
      {occurrences.length > 1 && (
        <Field label={t("logSession.start.repeatedTime")}>
          <ChipGroup
            label={t("logSession.start.whichTime")}
            options={occurrences.map((value, index) => ({
              value,
              label: index === 0 ? t("logSession.start.beforeChange") : t("logSession.start.afterChange"),
            }))}
            value={startedAt}
            onChange={(instant) => updateDraft((draft) => setStart(draft, instant))}
          />
        </Field>
      )}
      {locksOnSave && (
        <Notice tone="warning" icon="lock-closed-outline" message={t("logSession.start.locksOnSave")} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ date: { flexGrow: 3 }, time: { flexGrow: 2 } });
