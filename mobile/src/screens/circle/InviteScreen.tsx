import { emailField, newCircleInviteSchema, ROLE_LABELS, type Invite } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { z } from "zod";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useDevice } from "../../device/DeviceContext";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation, useRefresh } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import type { ScreenProps } from "../../navigation/routes";
import { AccessFields, accessFormSchema } from "./AccessFields";
import { IssuedInvitePage } from "./IssuedInvitePage";

const roleField = newCircleInviteSchema.shape.role;

const inviteFormSchema = z.discriminatedUnion("method", [
  accessFormSchema.extend({ method: z.literal("email"), role: roleField, email: emailField }),
  accessFormSchema.extend({ method: z.literal("qr"), role: roleField }),
]);

const METHOD_OPTIONS = [
  { value: "email", label: "By email", icon: "mail-outline" },
  { value: "qr", label: "By QR code", icon: "qr-code-outline" },
] as const;

const ROLE_OPTIONS = roleField.options.map((value) => ({ value, label: ROLE_LABELS[value] }));

function InviteForm({ onIssued }: { onIssued(invite: Invite): void }): ReactNode {
  const { id: childId } = useCurrentChild();
  const [id] = useState(useDevice().crypto.generateUuid);
  const createInvite = useEndpointMutation(childId, "createInvite");
  const { form, submission } = useSchemaForm(
    inviteFormSchema,
    { method: "email", email: "", role: undefined, access: "contributor", areaScope: [] },
    async ({ method, ...fields }) => {
      const { invite } = await createInvite.mutateAsync({ body: { ...fields, id, childId } });
      onIssued(invite);
    },
  );
  const isEmailInvite = useWatch({ control: form.control, name: "method" }) === "email";
  useDiscardGuard(form.formState.isDirty);

  return (
    <Page
      title="Invite someone"
      subtitle="You can change or end their access at any time."
      footer={<SubmitButton label={isEmailInvite ? "Send invite" : "Show QR code"} submission={submission} />}
    >
      <FormChips
        control={form.control}
        name="method"
        label="How to invite them"
        hint={isEmailInvite ? undefined : "For someone who is with you now."}
        options={METHOD_OPTIONS}
      />
      {isEmailInvite && (
        <FormInput
          control={form.control}
          name="email"
          label="Their email"
          {...EMAIL_INPUT}
          autoComplete="off"
        />
      )}
      <FormChips control={form.control} name="role" label="Their role" options={ROLE_OPTIONS} />
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
    </Page>
  );
}

export function InviteScreen({ navigation, route }: ScreenProps<"Invite">): ReactNode {
  const refreshData = useRefresh(route.params.childId);
  const [invite, setInvite] = useState<Invite>();

  function returnToCircle(): void {
    // A QR invite is usually accepted while its code is still on screen.
    void refreshData();
    navigation.goBack();
  }

  return invite ? (
    <IssuedInvitePage invite={invite} onDone={returnToCircle} />
  ) : (
    <InviteForm onIssued={setInvite} />
  );
}
