import { emailField, newCircleInviteSchema, type Invite } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { z } from "zod";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { useCreateInvite } from "../../features/members/useCreateInvite";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useRefresh } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { AccessFields, accessFormSchema } from "./AccessFields";
import { EndDateField, useEndDateSchema } from "./EndDateField";
import { IssuedInvitePage } from "./IssuedInvitePage";

const roleField = newCircleInviteSchema.shape.role;

function InviteForm({ onIssued }: { onIssued(invite: Invite): void }): ReactNode {
  const { id: childId } = useCurrentChild();
  const createInvite = useCreateInvite(childId);
  const grantSchema = accessFormSchema.extend({ role: roleField, endsOn: useEndDateSchema() });
  const inviteFormSchema = z.discriminatedUnion("method", [
    grantSchema.extend({ method: z.literal("email"), email: emailField }),
    grantSchema.extend({ method: z.literal("qr") }),
  ]);
  const { form, submission } = useSchemaForm(
    inviteFormSchema,
    { method: "email", email: "", role: undefined, access: "contributor", areaScope: [], endsOn: null },
    async ({ method, ...fields }) => onIssued(await createInvite({ email: null, ...fields, childId })),
  );
  const isEmailInvite = useWatch({ control: form.control, name: "method" }) === "email";
  const hasRole = useWatch({ control: form.control, name: "role" }) !== undefined;
  useDiscardGuard(form.formState.isDirty);

  return (
    <Page
      title={t("circle.invite.title")}
      subtitle={t("circle.invite.subtitle")}
      footer={
        <SubmitButton
          label={isEmailInvite ? t("circle.invite.send") : t("circle.invite.showQr")}
          submission={submission}
        />
      }
    >
      <FormChips
        control={form.control}
        name="method"
        label={t("circle.invite.method")}
        hint={isEmailInvite ? undefined : t("circle.invite.qrHint")}
        options={[
          { value: "email", label: t("circle.invite.byEmail"), icon: "mail-outline" },
          { value: "qr", label: t("circle.invite.byQr"), icon: "qr-code-outline" },
        ]}
      />
      {isEmailInvite && (
        <FormInput
          control={form.control}
          name="email"
          label={t("circle.invite.email")}
          {...EMAIL_INPUT}
          autoComplete="off"
        />
      )}
      <FormChips
        control={form.control}
        name="role"
        label={t("circle.invite.role")}
        options={roleField.options.map((value) => ({ value, label: t(`labels.role.${value}`) }))}
      />
      <FormProvider {...form}>
        <AccessFields />
        {hasRole && <EndDateField />}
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
