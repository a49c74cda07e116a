import {
  INVITE_LIFETIME_DAYS,
  newOrgInviteSchema,
  ROSTER_ROLE_LABELS,
  type NewOrgInvite,
} from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { ROSTER_ROLE_DESCRIPTIONS } from "../../features/members/orgText";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { OrgScreenProps } from "../../navigation/orgRoutes";

const ROLE_OPTIONS = [
  { value: "therapist", label: ROSTER_ROLE_LABELS.therapist },
  { value: "admin", label: ROSTER_ROLE_LABELS.admin },
];

export function RosterInviteScreen({ navigation }: OrgScreenProps<"RosterInvite">): ReactNode {
  const { id: orgId } = useCurrentOrg();
  const [id] = useState(useDevice().crypto.generateUuid);
  const createInvite = useEndpointMutation(null, "createInvite");
  const { form, submission } = useSchemaForm(
    newOrgInviteSchema,
    { orgId, email: "", role: "therapist" },
    sendInvite,
  );
  const role = useWatch({ control: form.control, name: "role" });
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function sendInvite(values: NewOrgInvite): Promise<void> {
    await createInvite.mutateAsync({ body: { ...values, id } });
    disableGuard();
    navigation.goBack();
  }

  return (
    <Page
      title="Invite to the roster"
      subtitle={`We'll email them a code that works for ${INVITE_LIFETIME_DAYS} days, with that address only.`}
      footer={<SubmitButton label="Send invite" submission={submission} />}
    >
      <FormInput
        control={form.control}
        name="email"
        label="Their email"
        {...EMAIL_INPUT}
        autoComplete="off"
      />
      <FormChips
        control={form.control}
        name="role"
        label="Role"
        options={ROLE_OPTIONS}
        hint={ROSTER_ROLE_DESCRIPTIONS[role]}
      />
    </Page>
  );
}
