import { newChildSchema, PURGE_DELAY_DAYS, type NewChild } from "@inchstones/core";
import type { ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { useConfirm } from "../../components/ConfirmProvider";
import { Page } from "../../components/Page";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { ScreenProps } from "../../navigation/routes";
import { ChildFields } from "./ChildFields";

export function EditChildScreen({ navigation }: ScreenProps<"EditChild">): ReactNode {
  const { id, firstName, dob, notes, timeZone } = useCurrentChild();
  const requestConfirmation = useConfirm();
  const updateChild = useEndpointMutation(id, "updateChild");
  const deleteChild = useEndpointMutation(null, "deleteChild");
  const { form, submission } = useSchemaForm(newChildSchema, { firstName, dob, notes, timeZone }, saveChild);
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveChild(body: NewChild): Promise<void> {
    await updateChild.mutateAsync({ params: { id }, body });
    disableGuard();
    navigation.goBack();
  }

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${firstName}'s record?`,
      message: `Every goal, session and post disappears at once for the whole circle, and is erased after ${PURGE_DELAY_DAYS} days. This can't be undone. To keep a copy, export the record first.`,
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
