import { newChildSchema, type Child, type NewChild } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useConfirm, type ConfirmOptions } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { ConfirmEmailSheet, isEmailUnconfirmedError } from "../../features/auth/ConfirmEmailSheet";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { DraftNotice } from "../../features/sync/DraftNotice";
import { findPossibleDuplicate } from "../../format/childNames";
import { formatDate, getDeviceTimeZone } from "../../format/dates";
import { useChildren } from "../../hooks/useChildren";
import { useCreateRecord } from "../../hooks/useCreateRecord";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { ChildFields } from "./ChildFields";

function buildDuplicateConfirmation({ firstName, dob, membership, ownerName }: Child): ConfirmOptions {
  const holder = membership.role === "owner" ? "own" : "shared";
  const params = { name: firstName, ownerName };
  return {
    title: t("children.duplicate.title", params),
    message: dob
      ? t(`children.duplicate.${holder}WithBirthDate`, { ...params, date: formatDate(dob) })
      : t(`children.duplicate.${holder}`, params),
    confirmLabel: t("children.duplicate.confirm"),
  };
}

function AddChildForm(): ReactNode {
  const navigation = useAppNavigation();
  const { weekStartDay } = useDevice();
  const createChild = useEndpointMutation(null, "createChild");
  const updateChild = useEndpointMutation(null, "updateChild");
  const createRecord = useCreateRecord();
  const children = useChildren().data?.children ?? [];
  const requestConfirmation = useConfirm();
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const {
    form,
    submission,
    draft,
    newRecordId: childId,
  } = useDraftedForm({
    kind: "newChild",
    childId: "new",
    schema: newChildSchema,
    saved: undefined,
    buildValues: () => ({ firstName: "", dob: null, notes: "", timeZone: getDeviceTimeZone() }),
    textFields: ["firstName", "notes"],
    onSubmit: saveChild,
  });

  async function saveChild(values: NewChild): Promise<void> {
    const otherChildren = children.filter(({ id }) => id !== childId);
    const duplicate = findPossibleDuplicate(otherChildren, values);
    if (duplicate && !(await requestConfirmation(buildDuplicateConfirmation(duplicate)))) return;
    try {
      const creation = { body: { ...values, weekStartDay, id: childId } };
      const child = await createRecord({
        values,
        sendCreation: async () => (await createChild.mutateAsync(creation)).child,
        sendChanges: (body) => updateChild.mutateAsync({ params: { id: childId }, body }),
      });
      await draft.closeDraft();
      navigation.replace("ChildHome", { childId: child.id });
    } catch (error) {
      if (!isEmailUnconfirmedError(error)) throw error;
      setIsConfirmingEmail(true);
    }
  }

  return (
    <Page
      title={t("children.add.title")}
      subtitle={t("children.add.subtitle")}
      footer={<SubmitButton label={t("children.add.save")} submission={submission} />}
    >
      <DraftNotice draft={draft} savedRecords={children} />
      <ChildFields control={form.control} />
      {isConfirmingEmail && (
        <ConfirmEmailSheet onConfirmed={submission.submit} onClose={() => setIsConfirmingEmail(false)} />
      )}
    </Page>
  );
}

export function AddChildScreen(): ReactNode {
  return (
    <DraftFormBoundary>
      <AddChildForm />
    </DraftFormBoundary>
  );
}
