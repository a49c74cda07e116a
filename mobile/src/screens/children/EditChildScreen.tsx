import { newChildSchema, PURGE_DELAY_DAYS, type NewChild } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { Page } from "../../components/Page";
import { formatDate } from "../../format/dates";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges, type FieldDescriptions } from "../../hooks/useSaveChanges";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { ScreenProps } from "../../navigation/routes";
import { ChildFields } from "./ChildFields";

type ChildDetails = Omit<NewChild, "weekStartDay">;

const CHILD_FIELD_DESCRIPTIONS: FieldDescriptions<ChildDetails> = {
  firstName: { label: "First name" },
  dob: { label: "Date of birth", formatValue: formatDate },
  notes: { label: "Notes", isMultiline: true },
  timeZone: { label: "Time zone" },
};

export function EditChildScreen({ navigation }: ScreenProps<"EditChild">): ReactNode {
  const { id, firstName, dob, notes, timeZone } = useCurrentChild();
  // Edits are compared with the child as the form first showed it, not with a later refetch.
  const [original] = useState({ firstName, dob, notes, timeZone });
  const saveChanges = useSaveChanges(CHILD_FIELD_DESCRIPTIONS);
  const requestConfirmation = useConfirm();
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

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${firstName}'s record?`,
      message: `Every goal, session and post disappears at once for the whole circle, who are told by email. You can restore the record from Children for ${PURGE_DELAY_DAYS} days, and then it is erased for good. To keep a copy, export the record first.`,
      confirmLabel: "Delete for everyone",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteChild.mutateAsync({ params: { id } });
    disableGuard();
    navigation.popToTop();
  });

  return (
    <Page title="Edit details" footer={<SubmitButton label="Save changes" submission={submission} />}>
      <ChildFields control={form.control} />
      <SubmitButton
        label="Delete this record"
        icon="trash-outline"
        variant="tinted"
        tone="danger"
        submission={deletion}
      />
    </Page>
  );
}
