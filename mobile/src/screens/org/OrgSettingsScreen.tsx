import { newOrgSchema, type NewOrg } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useConfirm } from "../../components/ConfirmProvider";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { formatZoneName } from "../../format/timeZones";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { OrgFields } from "./OrgFields";

export function OrgSettingsScreen({ navigation }: OrgScreenProps<"OrgSettings">): ReactNode {
  const { id, name, timeZone } = useCurrentOrg();
  const requestConfirmation = useConfirm();
  const updateOrg = useEndpointMutation(null, "updateOrg");
  const closeOrg = useEndpointMutation(null, "closeOrg");
  const saveChanges = useSaveChanges<NewOrg>({
    name: { label: "Organisation name" },
    timeZone: { label: "Time zone", formatValue: formatZoneName },
  });
  const [original] = useState({ name, timeZone });
  const { form, submission } = useSchemaForm(newOrgSchema, original, saveOrg);
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveOrg(values: NewOrg): Promise<void> {
    await saveChanges({
      original,
      values,
      sendChanges: (body) => updateOrg.mutateAsync({ params: { id }, body }),
    });
    disableGuard();
    navigation.goBack();
  }

  const closure = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Close ${name}?`,
      message:
        "Every link and assignment ends at once, and no one can open its delivered sessions again, so export the months you need first. Families keep their own records. This can't be undone.",
      confirmLabel: "Close for everyone",
      isDestructive: true,
    });
    if (isConfirmed) await closeOrg.mutateAsync({ params: { id } });
  });

  return (
    <Page title="Settings" footer={<SubmitButton label="Save changes" submission={submission} />}>
      <OrgFields control={form.control} />
      <SubmitButton
        label="Close this organisation"
        icon="trash-outline"
        variant="tinted"
        tone="danger"
        submission={closure}
      />
    </Page>
  );
}
