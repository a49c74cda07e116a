import { convertToAreaChoice, isSameAreaScope, ROLE_LABELS, type Member } from "@inchstones/core";
import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { ActionButton } from "../../components/ActionButton";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { usePermission } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useMembers } from "../../hooks/useMembers";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { AccessFields, accessFormSchema } from "./AccessFields";
import { MemberActions } from "./MemberActions";

function MemberForm({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const updateMember = useEndpointMutation(member.childId, "updateMember");
  const { form, submission } = useSchemaForm(
    accessFormSchema,
    { access: member.access, areaScope: convertToAreaChoice(member.areaScope) },
    saveChanges,
  );
  const disableGuard = useDiscardGuard(form.formState.isDirty);

  function closeScreen(): void {
    disableGuard();
    navigation.popTo("Circle", { childId: member.childId });
  }

  async function saveChanges({ access, areaScope }: Pick<Member, "access" | "areaScope">): Promise<void> {
    // The server records each field that it receives as the owner's own choice, so unchanged fields are omitted.
    const body = {
      access: access === member.access ? undefined : access,
      areaScope: isSameAreaScope(areaScope, member.areaScope) ? undefined : areaScope,
    };
    await updateMember.mutateAsync({ params: { id: member.childId, membershipId: member.id }, body });
    closeScreen();
  }

  return (
    <Page
      title={member.displayName}
      subtitle={ROLE_LABELS[member.role]}
      footer={<SubmitButton label="Save changes" submission={submission} />}
    >
      {member.source === "org" && (
        <Notice
          tone="teal"
          icon="business-outline"
          message={`Assigned by ${member.orgs.map((org) => org.name).join(" and ")}. Their access ends when the assignment does.`}
        />
      )}
      <FormProvider {...form}>
        <AccessFields />
      </FormProvider>
      <MemberActions member={member} onDone={closeScreen} />
    </Page>
  );
}

export function MemberScreen({ navigation, route }: ScreenProps<"Member">): ReactNode {
  const isOwner = usePermission("manageCircle");
  const query = useMembers(route.params.childId);
  const member = query.data?.members.find(({ id }) => id === route.params.membershipId);
  // The key resets the form if a refetch replaces cached values, so that saving cannot restore outdated access.
  if (isOwner && member)
    return <MemberForm key={[member.access, ...member.areaScope].join()} member={member} />;

  return (
    <Page>
      <QueryContent query={query}>
        {() => (
          <StatusMessage
            icon="people-outline"
            tone="neutral"
            title={isOwner ? "No longer in the circle" : "The circle has a new owner"}
            message={
              isOwner
                ? "This person has left or was removed."
                : "Only the owner can change a member's access."
            }
          >
            <ActionButton label="Back to Circle" onPress={navigation.goBack} />
          </StatusMessage>
        )}
      </QueryContent>
    </Page>
  );
}
