import { convertToAreaChoice, isSameAreaScope, type Member } from "@inchstones/core";
import { useEffect, type ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { SubmitButton } from "../../components/form/SubmitButton";
import { MissingRecord } from "../../components/MissingRecord";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { StatusMessage } from "../../components/StatusMessage";
import { TimetableShareRow } from "../../features/schedule/TimetableShareRow";
import { usePermission } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useMembers, useMemberUpdate, type MemberAccess } from "../../hooks/useMembers";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { AccessFields, accessFormSchema, type AccessFormValues } from "./AccessFields";
import { EndDateField, useEndDateSchema } from "./EndDateField";
import { MemberActions } from "./MemberActions";

function buildFormValues({
  access,
  areaScope,
  endsOn = null,
}: MemberAccess): AccessFormValues & { endsOn: string | null } {
  return { access, areaScope: convertToAreaChoice(areaScope), endsOn };
}

function MemberForm({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const updateMember = useMemberUpdate(member);
  const schema = accessFormSchema.extend({ endsOn: useEndDateSchema() });
  const { form, submission } = useSchemaForm(schema, buildFormValues(member), saveMember);
  const { isDirty, defaultValues } = form.formState;
  const hasEnded = member.status === "removed";
  const disableGuard = useDiscardGuard(isDirty);

  // The form may have opened from the cache, so it follows a refetch until it is edited.
  useEffect(() => {
    if (!isDirty) form.reset(buildFormValues(member));
  }, [form, isDirty, member]);

  function closeScreen(): void {
    disableGuard();
    navigation.popTo("Circle", { childId: member.childId });
  }

  async function saveMember({ access, areaScope, endsOn }: MemberAccess): Promise<void> {
    const original = { ...accessFormSchema.parse(defaultValues), endsOn: defaultValues?.endsOn };
    // The server records each field that it receives as the owner's own choice, so a mere reordering is not sent.
    const hasSameAreas = isSameAreaScope(areaScope, original.areaScope);
    await updateMember(original, {
      access,
      areaScope: hasSameAreas ? original.areaScope : areaScope,
      endsOn,
    });
    closeScreen();
  }

  return (
    <Page
      title={member.displayName}
      subtitle={t(`labels.role.${member.role}`)}
      footer={<SubmitButton label={t("common.saveChanges")} submission={submission} />}
    >
      {member.source === "org" && !hasEnded && (
        <Notice
          tone="teal"
          icon="business-outline"
          message={t("circle.member.assignedBy", { orgs: member.orgs.map((org) => org.name).join(", ") })}
        />
      )}
      <FormProvider {...form}>
        {hasEnded ? (
          <Notice tone="warning" icon="calendar-outline" message={t("security.endDate.extendMessage")} />
        ) : (
          <AccessFields />
        )}
        <EndDateField />
      </FormProvider>
      {!hasEnded && <TimetableShareRow member={member} />}
      <MemberActions member={member} onDone={closeScreen} />
    </Page>
  );
}

export function MemberScreen({ navigation, route }: ScreenProps<"Member">): ReactNode {
  const isOwner = usePermission("manageCircle");
  const query = useMembers(route.params.childId);
  const { members = [], endedMembers = [] } = query.data ?? {};
  const member = [...members, ...endedMembers].find(({ id }) => id === route.params.membershipId);
  if (isOwner && member) return <MemberForm member={member} />;

  return (
    <Page>
      <MissingRecord query={query}>
        <StatusMessage
          icon="people-outline"
          tone="neutral"
          title={isOwner ? t("circle.member.goneTitle") : t("circle.member.newOwnerTitle")}
          message={isOwner ? t("circle.member.goneMessage") : t("circle.member.newOwnerMessage")}
        >
          <ActionButton label={t("circle.member.back")} onPress={navigation.goBack} />
        </StatusMessage>
      </MissingRecord>
    </Page>
  );
}
