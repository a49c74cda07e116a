import type { AllowanceFields } from "@inchstones/core";
import { uniqBy, xor } from "es-toolkit";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { ChoiceChip } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { Row } from "../../components/Layout";
import { t } from "../../i18n";
import type { AllowanceFormInput } from "./allowanceForm";
import type { Provider } from "./useScheduleSubject";

interface PayeeFieldProps {
  control: Control<AllowanceFormInput, unknown, AllowanceFields>;
  providers: Provider[];
  /** An organisation's own hours always pay for that organisation, and may be narrowed to some of its therapists. */
  isOrgOwned: boolean;
}

/** Chooses one organisation, or any of the therapists. */
export function PayeeField({ control, providers, isOrgOwned }: PayeeFieldProps): ReactNode {
  const org = useController({ control, name: "orgId" });
  const therapists = useController({ control, name: "therapistIds" });
  const label = t(isOrgOwned ? "allowances.fields.onlyTherapists" : "allowances.fields.paysFor");
  const orgs = isOrgOwned
    ? []
    : uniqBy(
        providers.flatMap((provider) => provider.orgs),
        ({ id }) => id,
      );
  if (isOrgOwned && providers.length < 2 && therapists.field.value.length === 0) return null;

  function chooseOrg(orgId: string): void {
    org.field.onChange(orgId);
    therapists.field.onChange([]);
  }

  function toggleTherapist(userId: string): void {
    therapists.field.onChange(xor(therapists.field.value, [userId]));
    if (!isOrgOwned) org.field.onChange(null);
  }

  return (
    <Field label={label} error={(therapists.fieldState.error ?? org.fieldState.error)?.message}>
      <Row wrap role="group" aria-label={label}>
        {orgs.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            role="checkbox"
            icon="business-outline"
            groupLabel={label}
            label={name}
            isSelected={org.field.value === id}
            onPress={() => chooseOrg(id)}
          />
        ))}
        {providers.map(({ userId, displayName }) => (
          <ChoiceChip
            key={userId}
            role="checkbox"
            groupLabel={label}
            label={displayName}
            isSelected={therapists.field.value.includes(userId)}
            onPress={() => toggleTherapist(userId)}
          />
        ))}
      </Row>
    </Field>
  );
}
