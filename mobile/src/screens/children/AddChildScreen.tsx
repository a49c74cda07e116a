import { newChildSchema, type Child, type NewChild } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useConfirm, type ConfirmOptions } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { ConfirmEmailSheet, isEmailUnconfirmedError } from "../../features/auth/ConfirmEmailSheet";
import { findPossibleDuplicate } from "../../format/childNames";
import { formatDate, getDeviceTimeZone } from "../../format/dates";
import { useChildren } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { ScreenProps } from "../../navigation/routes";
import { ChildFields } from "./ChildFields";

function buildDuplicateConfirmation({ firstName, dob, membership, ownerName }: Child): ConfirmOptions {
  const birth = dob ? `, born ${formatDate(dob)}` : "";
  const holder =
    membership.role === "owner"
      ? "You already have a record"
      : `${ownerName} already shares a record with you`;
  return {
    title: `Add another ${firstName}?`,
    message: `${holder} for ${firstName}${birth}. A second one would have its own goals, sessions and circle.`,
    confirmLabel: "Add a separate record",
  };
}

export function AddChildScreen({ navigation }: ScreenProps<"AddChild">): ReactNode {
  const { crypto, weekStartDay } = useDevice();
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [childId] = useState(() => crypto.generateUuid());
  const createChild = useEndpointMutation(null, "createChild");
  const otherChildren = useChildren().data?.children.filter(({ id }) => id !== childId) ?? [];
  const requestConfirmation = useConfirm();
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const { form, submission } = useSchemaForm(
    newChildSchema,
    { firstName: "", dob: null, notes: "", timeZone: getDeviceTimeZone() },
    saveChild,
  );
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveChild(values: NewChild): Promise<void> {
    const duplicate = findPossibleDuplicate(otherChildren, values);
    if (duplicate && !(await requestConfirmation(buildDuplicateConfirmation(duplicate)))) return;
    try {
      const { child } = await createChild.mutateAsync({ body: { ...values, weekStartDay, id: childId } });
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
