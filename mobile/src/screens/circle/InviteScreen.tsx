import { emailField, newCircleInviteSchema, type Invite } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { z } from "zod";
import { ActionButton } from "../../components/ActionButton";
import { FormChips, FormInput } from "../../components/form/FormFields";
import { EMAIL_INPUT } from "../../components/form/LabeledInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Column } from "../../components/Layout";
import { Notice } from "../../components/Notice";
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
      <Column gap="none">
        {isEmailInvite ? (
          <FormInput
            control={form.control}
            name="email"
            label={t("circle.invite.email")}
            {...EMAIL_INPUT}
            autoComplete="off"
          />
        ) : (
          <Notice icon="qr-code-outline" message={t("circle.invite.qrHint")} />
        )}
        <ActionButton
          label={isEmailInvite ? t("circle.invite.byQr") : t("circle.invite.byEmail")}
          icon={isEmailInvite ? "qr-code-outline" : "mail-outline"}
          variant="inline"
          onPress={() => form.setValue("method", isEmailInvite ? "qr" : "email")}
        />
      </Column>
      <FormChips
        control={form.control}
        name="role"
        label={t("circle.invite.role")}
        options={roleField.options.map((value) => ({ value, label: t(`labels.role.${value}`) }))}
      />
      <FormProvider {...form}>
        <AccessFields />
        <EndDateField />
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
