import { findChosenStartError } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ModalSheet } from "../../components/ModalSheet";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useOutbox } from "../../hooks/useOutbox";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import type { CheckInChange } from "../../offline/outbox/kinds/checkIn";
import { OccurredAtField } from "../notes/OccurredAtField";

interface CheckInTimeSheetProps {
  change: CheckInChange;
  onClose(): void;
}

/** Corrects an unsent check-in that a wrong clock has dated. */
export function CheckInTimeSheet({
  change: { kind, revision, labels },
  onClose,
}: CheckInTimeSheetProps): ReactNode {
  const { timeZone, practiceTitle } = labels;
  const { enqueueRecord } = useOutbox();
  const getServerTime = useServerClock();
  const [occurredAt, setOccurredAt] = useState(() => getServerTime().toISOString());
  const errorKey = findChosenStartError(new Date(occurredAt), getServerTime(), { dob: null, timeZone });

  const submission = useAsyncAction(async () => {
    if (errorKey) return;
    const checkIn = { ...revision.checkIn, occurredAt };
    await enqueueRecord({ kind, revision: { ...revision, checkIn }, labels });
    onClose();
  });

  return (
    <ModalSheet title={practiceTitle} onClose={onClose}>
      <OccurredAtField
        startsOpen
        timeZone={timeZone}
        value={occurredAt}
        error={errorKey ? t("practices.errors.future") : undefined}
        onChange={setOccurredAt}
      />
      <SubmitButton label={t("common.saveChanges")} submission={submission} />
    </ModalSheet>
  );
}
