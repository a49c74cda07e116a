import { INVITE_LIFETIME_DAYS, newOrgInviteSchema, type NewOrgInvite } from "@inchstones/core";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useCreateInvite } from "../../features/members/useCreateInvite";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";

export function RosterInviteScreen({ navigation }: OrgScreenProps<"RosterInvite">): ReactNode {
  const { id: orgId } = useCurrentOrg();
  const createInvite = useCreateInvite(null);
  const { form, submission } = useSchemaForm(
    newOrgInviteSchema,
    { orgId, email: "", role: "therapist" },
    sendInvite,
  );
  const role = useWatch({ control: form.control, name: "role" });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function sendInvite(values: NewOrgInvite): Promise<void> {
    await createInvite(values);
    disableGuard();
    navigation.goBack();
  }

  return (
    <Page
      title={t("org.roster.inviteTitle")}
      subtitle={t("org.roster.inviteSubtitle", { days: INVITE_LIFETIME_DAYS })}
      footer={<SubmitButton label={t("circle.invite.send")} submission={submission} />}
    >
      <FormInput
        control={form.control}
        name="email"
        label={t("circle.invite.email")}
        {...EMAIL_INPUT}
        autoComplete="off"
      />
      <FormChips
        control={form.control}
        name="role"
        label={t("org.fields.role")}
        options={[
          { value: "therapist", label: t("labels.role.therapist") },
          { value: "admin", label: t("labels.role.admin") },
        ]}
        hint={t(`org.roleDescription.${role}`)}
      />
    </Page>
  );
}
