import { getZonedDate, type Allowance, type AllowanceFields } from "@inchstones/core";
import { isEqual } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { FormDate, FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { MissingItemPage } from "../../features/members/MissingItemPage";
import { formatDate } from "../../format/dates";
import { formatMinutes } from "../../format/numbers";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges, type FieldDescriptions } from "../../hooks/useSaveChanges";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { useAppNavigation, type ChildrenRoutes } from "../../navigation/routes";
import { allowanceFormSchema, buildStoredValues, extractAllowanceFields } from "./allowanceForm";
import { DeleteButton } from "./DeleteButton";
import { PayeeField } from "./PayeeField";
import {
  useAllowances,
  useProviders,
  useScheduleSubject,
  type Provider,
  type ScheduleSubject,
} from "./useScheduleSubject";

function describeFields(providers: Provider[]): FieldDescriptions<AllowanceFields> {
  const getTherapistName = (id: string): string =>
    providers.find(({ userId }) => userId === id)?.displayName ?? t("labels.formerMember");
  const getOrgName = (orgId: string): string =>
    providers.flatMap(({ orgs }) => orgs).find(({ id }) => id === orgId)?.name ?? t("org.home.organisation");
  return {
    name: { label: t("allowances.fields.name") },
    from: { label: t("schedule.fields.firstDay"), formatValue: formatDate },
    to: { label: t("schedule.fields.lastDay"), formatValue: formatDate },
    minutes: { label: t("allowances.fields.hours"), formatValue: formatMinutes },
    therapistIds: {
      label: t("allowances.fields.paysFor"),
      formatValue: (ids) => ids.map(getTherapistName).join(", "),
    },
    orgId: { label: t("allowances.fields.paysFor"), formatValue: getOrgName },
  };
}

interface AllowanceFormProps {
  subject: ScheduleSubject;
  providers: Provider[];
  allowance: Allowance | undefined;
}

function AllowanceForm({ subject, providers, allowance }: AllowanceFormProps): ReactNode {
  const { childId, cacheScope, child, org } = subject;
  const isOrgOwned = org !== null;
  const navigation = useAppNavigation();
  const [newId] = useState(useDevice().crypto.generateUuid);
  // Edits are compared with the allowance as the form first showed it, not with a later refetch.
  const [original] = useState(allowance);
  const today = getZonedDate(useServerClock()(), (child ?? org)!.timeZone);
  const createAllowance = useEndpointMutation(cacheScope, "createAllowance");
  const updateAllowance = useEndpointMutation(cacheScope, "updateAllowance");
  const deleteAllowance = useEndpointMutation(cacheScope, "deleteAllowance");
  const saveChanges = useSaveChanges(describeFields(providers));
  const defaultValues = original
    ? buildStoredValues(original)
    : { name: "", from: today, to: "", minutes: "", therapistIds: [], orgId: org?.id ?? null };
  const { form, submission } = useSchemaForm(allowanceFormSchema, defaultValues, saveAllowance);
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const { control } = form;

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  async function saveAllowance(values: AllowanceFields): Promise<void> {
    const body = { ...values, id: newId, isOrgOwned };
    // After a lost reply, the server returns the first attempt, and any correction since then follows as an edit.
    const stored =
      original ?? (await createAllowance.mutateAsync({ params: { id: childId }, body })).allowance;
    if (!isEqual(extractAllowanceFields(stored), values)) {
      await saveChanges({
        original: extractAllowanceFields(stored),
        values,
        sendChanges: (changes) => updateAllowance.mutateAsync({ params: { id: stored.id }, body: changes }),
      });
    }
    closeScreen();
  }

  return (
    <Page
      title={t(original ? "allowances.editor.editTitle" : "allowances.editor.addTitle")}
      subtitle={t(isOrgOwned ? "allowances.editor.orgAudience" : "allowances.editor.familyAudience")}
      footer={
        <SubmitButton
          label={t(original ? "common.saveChanges" : "allowances.editor.save")}
          submission={submission}
        />
      }
    >
      <FormInput
        control={control}
        name="name"
        label={t("allowances.fields.name")}
        hint={t("allowances.fields.nameHint")}
      />
      <FormInput
        control={control}
        name="minutes"
        label={t("allowances.fields.hours")}
        hint={t("allowances.fields.hoursHint")}
        inputMode="decimal"
      />
      <FormDate isRequired control={control} name="from" label={t("schedule.fields.firstDay")} />
      <FormDate isRequired control={control} name="to" label={t("schedule.fields.lastDay")} />
      <PayeeField control={control} providers={providers} isOrgOwned={isOrgOwned} />
      {original && (
        <DeleteButton
          group="allowances"
          onDelete={() => deleteAllowance.mutateAsync({ params: { id: original.id } }).then(closeScreen)}
        />
      )}
    </Page>
  );
}

export function AllowanceEditorScreen({
  route,
}: {
  route: { params: ChildrenRoutes["AllowanceEditor"] };
}): ReactNode {
  const { childId, allowanceId } = route.params;
  const subject = useScheduleSubject(childId);
  const list = useAllowances(subject);
  const providers = useProviders(subject);
  const allowance = list.data?.allowances.find(({ id }) => id === allowanceId);
  if (!list.data || !providers.data || (allowanceId && !allowance))
    return (
      <MissingItemPage
        icon="hourglass-outline"
        query={list.data ? providers : list}
        title={t("allowances.editor.missing")}
      />
    );
  return <AllowanceForm subject={subject} providers={providers.data} allowance={allowance} />;
}
