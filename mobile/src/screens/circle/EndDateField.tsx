import { encodeMessage, endDateField, hasAccessEnded } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { FormDate } from "../../components/form/FormFields";
import { useCurrentChild } from "../../hooks/useChildren";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";

/** The API also takes a date that has passed, which a form would only send by mistake. */
export function useEndDateSchema(): typeof endDateField {
  const { timeZone } = useCurrentChild();
  const getTime = useServerClock();
  return endDateField.refine(
    (endsOn) => !hasAccessEnded({ endsOn }, timeZone, getTime()),
    encodeMessage("security.errors.pastEndDate"),
  );
}

/** The form's `endsOn`, folded away until it is used. Needs a FormProvider. */
export function EndDateField(): ReactNode {
  const { control } = useFormContext<{ endsOn: string | null }>();
  const hasDate = useWatch({ control, name: "endsOn" }) !== null;
  const [isOpen, setIsOpen] = useState(hasDate);

  if (!isOpen && !hasDate)
    return (
      <ActionButton
        label={t("security.endDate.add")}
        icon="calendar-outline"
        variant="inline"
        onPress={() => setIsOpen(true)}
      />
    );
  return (
    <FormDate
      control={control}
      name="endsOn"
      label={t("security.endDate.label")}
      hint={t("security.endDate.hint")}
    />
  );
}
