import { newOrgSchema, type NewOrg } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { SecondFactorOption } from "../../features/security/SecondFactorRequirement";
import { formatZoneName } from "../../format/timeZones";
import { useConfirmedAction } from "../../hooks/useConfirmedAction";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { OrgFields } from "./OrgFields";

export function OrgSettingsScreen({ navigation }: OrgScreenProps<"OrgSettings">): ReactNode {
  const { id, name, timeZone } = useCurrentOrg();
  const updateOrg = useEndpointMutation(null, "updateOrg");
  const closeOrg = useEndpointMutation(null, "closeOrg");
  const saveChanges = useSaveChanges<NewOrg>({
    name: { label: t("org.fields.name") },
    timeZone: { label: t("org.fields.timeZone"), formatValue: formatZoneName },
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

  const closure = useConfirmedAction(
    {
      title: t("org.settings.closeTitle", { org: name }),
      message: t("org.settings.closeMessage"),
      confirmLabel: t("org.settings.closeConfirm"),
      isDestructive: true,
    },
    () => closeOrg.mutateAsync({ params: { id } }),
  );

  return (
    <Page
      title={t("org.settings.title")}
      footer={<SubmitButton label={t("common.saveChanges")} submission={submission} />}
    >
      <OrgFields control={form.control} />
      <SecondFactorOption />
      <SubmitButton
        label={t("org.settings.close")}
        icon="trash-outline"
        variant="tinted"
        tone="danger"
        submission={closure}
      />
    </Page>
  );
}
