import { type Member } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { StatusTag } from "../../components/StatusTag";
import { describeAccess } from "../../features/members/accessText";
import { EndDateTag } from "../../features/members/EndDateTag";
import { forceLeftToRight } from "../../format/names";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useMemberUpdate } from "../../hooks/useMembers";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { SPACE } from "../../theme";

function GrantGoalsButton({ member }: { member: Member }): ReactNode {
  const updateMember = useMemberUpdate(member);
  const submission = useAsyncAction(() =>
    updateMember(member, { access: "full", areaScope: member.areaScope }),
  );
  const label =
    member.areaScope.length > 0 ? t("circle.member.grantAreaGoals") : t("circle.member.grantGoals");
  return (
    <SubmitButton
      label={label}
      accessibilityLabel={t("common.labeledValue", { label: member.displayName, value: label })}
      icon="flag-outline"
      variant="inline"
      style={styles.grantButton}
      submission={submission}
    />
  );
}

export function MemberRow({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const areas = useCareAreas();
  const isSelf = useCurrentChild().membership.id === member.id;
  const isEditable = usePermission("manageCircle") && !isSelf;
  const isOwner = member.role === "owner";
  // A therapist's profession already gives their role.
  const roleLabel = member.role === "therapist" && member.profession ? null : t(`labels.role.${member.role}`);

  function openMember(): void {
    navigation.navigate("Member", { childId: member.childId, membershipId: member.id });
  }

  return (
    <>
      <ItemRow
        leading={<InitialsAvatar name={member.displayName} id={member.userId} />}
        title={
          isSelf
            ? forceLeftToRight(t("circle.member.self", { name: member.displayName }))
            : member.displayName
        }
        subtitle={[roleLabel, member.profession].filter(Boolean).join(" · ")}
        onPress={isEditable ? openMember : undefined}
      >
        {member.orgs.length > 0 && (
          <Row wrap gap="xs" style={styles.tags}>
            {member.orgs.map((org) => (
              <StatusTag
                key={org.id}
                label={t("circle.member.throughOrg", { org: org.name })}
                tone="teal"
                icon="business-outline"
              />
            ))}
          </Row>
        )}
        <AppText variant="small" tone="neutral">
          {isOwner ? t("circle.member.ownerAccess") : describeAccess(member.access, member.areaScope, areas)}
        </AppText>
        <EndDateTag endsOn={member.endsOn} />
      </ItemRow>
      {isEditable && member.role === "therapist" && member.access === "contributor" && (
        <GrantGoalsButton member={member} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { marginVertical: 2 },
  grantButton: { paddingHorizontal: SPACE.lg },
});
