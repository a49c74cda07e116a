import { profileSchema } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useAccount, useCredentials } from "../../auth/AccountProvider";
import { FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { getDisplayNameProps } from "../../features/auth/fieldProps";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";

export function EditProfileScreen({ navigation }: ScreenProps<"Profile">): ReactNode {
  const { updateUser } = useAccount();
  const { displayName, profession = "" } = useCredentials().user;
  const [original] = useState({ displayName, profession });
  const saveChanges = useSaveChanges<typeof original>({
    displayName: { label: t("auth.fields.name") },
    profession: { label: t("account.profession.label") },
  });
  const updateAccount = useEndpointMutation(null, "updateAccount");
  const { form, submission } = useSchemaForm(profileSchema, original, saveProfile);
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  async function saveProfile(values: typeof original): Promise<void> {
    const { user } = await saveChanges({
      original,
      values,
      sendChanges: (body) => updateAccount.mutateAsync({ body }),
    });
    await updateUser(user);
    disableGuard();
    navigation.goBack();
  }

  return (
    <Page title={t("account.editProfile")}>
      <FormInput control={form.control} name="displayName" {...getDisplayNameProps()} />
      <FormInput
        control={form.control}
        name="profession"
        label={t("account.profession.label")}
        hint={t("account.profession.hint")}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("common.saveChanges")} submission={submission} />
    </Page>
  );
}
