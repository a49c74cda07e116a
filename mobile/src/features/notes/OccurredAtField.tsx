import { DateTime } from "luxon";
import { useState, type ReactNode } from "react";
import { ChoiceChip } from "../../components/Chips";
import { DateTimeField } from "../../components/form/DateTimeField";
import { FieldMessage } from "../../components/form/Field";
import { Column, Row } from "../../components/Layout";
import { formatDayAndTime } from "../../format/dates";
import { t } from "../../i18n";
import { differsFromDeviceZone, getWallClock } from "../sessionDraft/startTime";

interface OccurredAtFieldProps {
  value: string;
  timeZone: string;
  startsOpen?: boolean;
  error: string | undefined;
  onChange(value: string): void;
}

/** Most notes are about now, so the pickers stay folded into a chip. */
export function OccurredAtField({
  value,
  timeZone,
  startsOpen = false,
  error,
  onChange,
}: OccurredAtFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(startsOpen);
  const { date, time } = getWallClock(value, timeZone);
  const text = formatDayAndTime(value, timeZone);

  function changeWallClock(newDate: string, newTime: string): void {
    onChange(DateTime.fromISO(`${newDate}T${newTime}`, { zone: timeZone }).toJSDate().toISOString());
  }

  if (!isOpen && !error) {
    return (
      <Row>
        <ChoiceChip
          role="button"
          icon="time-outline"
          label={text}
          groupLabel={t("notes.fields.occurredAt")}
          isSelected={false}
          onPress={() => setIsOpen(true)}
        />
      </Row>
    );
  }
  return (
    <Column gap="sm">
      <DateTimeField
        mode="date"
        label={t("notes.fields.date")}
        value={date}
        onChange={(newDate) => changeWallClock(newDate, time)}
      />
      <DateTimeField
        mode="time"
        label={t("notes.fields.time")}
        value={time}
        onChange={(newTime) => changeWallClock(date, newTime)}
      />
      <FieldMessage hint={differsFromDeviceZone(value, timeZone) ? text : undefined} error={error} />
    </Column>
  );
}
