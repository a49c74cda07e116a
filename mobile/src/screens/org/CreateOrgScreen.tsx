import { newOrgSchema, type NewOrg } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { QueryStatus } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { useDevice } from "../../device/DeviceContext";
import { ConfirmEmailSheet, isEmailUnconfirmedError } from "../../features/auth/ConfirmEmailSheet";
import { getDeviceTimeZone } from "../../format/dates";
import { useCreateRecord } from "../../hooks/useCreateRecord";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useOrgs } from "../../hooks/useOrgs";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { OrgFields } from "./OrgFields";

export function CreateOrgScreen({ navigation }: ScreenProps<"CreateOrg">): ReactNode {
  const { generateUuid } = useDevice().crypto;
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [id] = useState(generateUuid);
  const createOrg = useEndpointMutation(null, "createOrg");
  const updateOrg = useEndpointMutation(null, "updateOrg");
  const createRecord = useCreateRecord();
  const [isConfirmingEmail, setIsConfirmingEmail] = useState(false);
  const { form, submission } = useSchemaForm(
    newOrgSchema,
    { name: "", timeZone: getDeviceTimeZone() },
    saveOrg,
  );
  const orgsQuery = useOrgs();
  const createdOrg = createOrg.data?.org;
  useDiscardGuard(form.formState.isDirty && !createdOrg);

  async function saveOrg(values: NewOrg): Promise<void> {
    try {
      await createRecord({
        values,
        sendCreation: async () => (await createOrg.mutateAsync({ body: { ...values, id } })).org,
        sendChanges: (body) => updateOrg.mutateAsync({ params: { id }, body }),
      });
    } catch (error) {
      if (!isEmailUnconfirmedError(error)) throw error;
      setIsConfirmingEmail(true);
    }
  }

  function openOrg(orgId: string): void {
    navigation.goBack();
    navigation.navigate("OrgTab", { orgId });
  }

  if (createdOrg) {
    // The Organisation tab shows only what this list holds.
    const isListed = orgsQuery.data?.orgs.some((org) => org.id === createdOrg.id);
    return (
      <Page>
        <StatusMessage
          icon="business-outline"
          tone="success"
          title={t("org.create.readyTitle", { org: createdOrg.name })}
          message={t("org.create.readyMessage")}
        >
          {isListed && <ActionButton label={t("org.create.open")} onPress={() => openOrg(createdOrg.id)} />}
        </StatusMessage>
        {!isListed && <QueryStatus query={orgsQuery} />}
      </Page>
    );
  }

  return (
    <Page
      title={t("org.create.title")}
      subtitle={t("org.create.subtitle")}
      footer={<SubmitButton label={t("org.create.submit")} submission={submission} />}
    >
      <OrgFields control={form.control} />
      {isConfirmingEmail && (
        <ConfirmEmailSheet onConfirmed={submission.submit} onClose={() => setIsConfirmingEmail(false)} />
      )}
    </Page>
  );
}
