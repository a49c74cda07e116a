import { newChildSchema, type NewChild } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { getDeviceTimeZone } from "../../format/dates";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { ScreenProps } from "../../navigation/routes";
import { ConfirmEmailSheet, isEmailUnconfirmedError } from "../auth/ConfirmEmailSheet";
import { ChildFields } from "./ChildFields";

export function AddChildScreen({ navigation }: ScreenProps<"AddChild">): ReactNode {
  const { crypto } = useDevice();
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [childId] = useState(() => crypto.generateUuid());
  const createChild = useEndpointMutation(null, "createChild");
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const { form, submission } = useSchemaForm(
    newChildSchema,
    { firstName: "", dob: null, notes: "", timeZone: getDeviceTimeZone() },
    saveChild,
  );
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveChild(values: NewChild): Promise<void> {
    try {
      const { child } = await createChild.mutateAsync({ body: { ...values, id: childId } });
      disableGuard();
      navigation.replace("ChildHome", { childId: child.id });
    } catch (error) {
      if (!isEmailUnconfirmedError(error)) throw error;
      setIsConfirmingEmail(true);
    }
  }

  return (
    <Page
      title="Add a child"
      subtitle="You'll own this circle and decide who sees what."
      footer={<SubmitButton label="Save child" submission={submission} />}
    >
      <ChildFields control={form.control} />
      {isConfirmingEmail && (
        <ConfirmEmailSheet onConfirmed={submission.submit} onClose={() => setIsConfirmingEmail(false)} />
      )}
    </Page>
  );
}
