import { newChildSchema, PURGE_DELAY_DAYS, type NewChild } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { FormTimeZone } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { ChildPhotoField } from "../../features/files/ChildPhoto";
import { formatDate } from "../../format/dates";
import { formatZoneName } from "../../format/timeZones";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { ChildFields } from "./ChildFields";

type ChildDetails = Omit<NewChild, "weekStartDay">;

export function EditChildScreen({ navigation }: ScreenProps<"EditChild">): ReactNode {
  const child = useCurrentChild();
  const { id, firstName, dob, notes, timeZone } = child;
  // Edits are compared with the child as the form first showed it, not with a later refetch.
  const [original] = useState({ firstName, dob, notes, timeZone });
  const saveChanges = useSaveChanges<ChildDetails>({
    firstName: { label: t("children.fields.firstName") },
    dob: { label: t("children.fields.dob"), formatValue: formatDate },
    notes: { label: t("children.fields.notes"), isMultiline: true },
    timeZone: { label: t("children.fields.timeZone"), formatValue: formatZoneName },
  });
  const updateChild = useEndpointMutation(id, "updateChild");
  const deleteChild = useEndpointMutation(null, "deleteChild");
  const { form, submission } = useSchemaForm(newChildSchema, original, saveChild);
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveChild(values: ChildDetails): Promise<void> {
    await saveChanges({
      original,
      values,
      sendChanges: (body) => updateChild.mutateAsync({ params: { id }, body }),
    });
    disableGuard();
    navigation.goBack();
  }

  const deletion = useConfirmedAction(
    {
      title: t("children.delete.title", { name: firstName }),
      message: t("children.delete.message", { count: PURGE_DELAY_DAYS }),
      confirmLabel: t("children.delete.confirm"),
      isDestructive: true,
    },
    async () => {
      await deleteChild.mutateAsync({ params: { id } });
      disableGuard();
      navigation.popToTop();
    },
  );

  return (
    <Page
      title={t("home.more.editDetails")}
      footer={<SubmitButton label={t("common.saveChanges")} submission={submission} />}
    >
      <ChildFields control={form.control} />
      <FormTimeZone
        control={form.control}
        name="timeZone"
        label={t("children.fields.timeZone")}
        hint={t("children.fields.timeZoneHint")}
      />
      <ChildPhotoField child={child} />
      <SubmitButton
        label={t("children.delete.action")}
        icon="trash-outline"
        variant="tinted"
        tone="danger"
        submission={deletion}
      />
    </Page>
  );
}
