import { newChildSchema, PURGE_DELAY_DAYS, type NewChild } from "@inchstones/core";
import type { ReactNode } from "react";
import { FormTimeZone } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { ChildPhotoField } from "../../features/files/ChildPhoto";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { DraftNotice } from "../../features/sync/DraftNotice";
import { formatDate } from "../../format/dates";
import { formatZoneName } from "../../format/timeZones";
import { useCurrentChild } from "../../hooks/useChildren";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { ChildFields } from "./ChildFields";

type ChildDetails = Omit<NewChild, "weekStartDay">;

function EditChildForm(): ReactNode {
  const navigation = useAppNavigation();
  const child = useCurrentChild();
  const { id, firstName, dob, notes, timeZone } = child;
  const saveChanges = useSaveChanges<ChildDetails>({
    firstName: { label: t("children.fields.firstName") },
    dob: { label: t("children.fields.dob"), formatValue: formatDate },
    notes: { label: t("children.fields.notes"), isMultiline: true },
    timeZone: { label: t("children.fields.timeZone"), formatValue: formatZoneName },
  });
  const updateChild = useEndpointMutation(id, "updateChild");
  const deleteChild = useEndpointMutation(null, "deleteChild");
  const { form, submission, original, draft } = useDraftedForm({
    kind: "childEdit",
    childId: id,
    schema: newChildSchema,
    saved: { firstName, dob, notes, timeZone },
    buildValues: (fields) => fields,
    textFields: ["firstName", "notes"],
    onSubmit: saveChild,
  });

  async function saveChild(values: ChildDetails): Promise<void> {
    await saveChanges({
      original,
      values,
      sendChanges: (body) => updateChild.mutateAsync({ params: { id }, body }),
    });
    await draft.closeDraft();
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
      await draft.closeDraft();
      navigation.popToTop();
    },
  );

  return (
    <Page
      title={t("home.more.editDetails")}
      footer={<SubmitButton label={t("common.saveChanges")} submission={submission} />}
    >
      <DraftNotice draft={draft} />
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

export function EditChildScreen(): ReactNode {
  return (
    <DraftFormBoundary>
      <EditChildForm />
    </DraftFormBoundary>
  );
}
