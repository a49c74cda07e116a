import { ACCESS_LABELS, ROLE_LABELS, type Member } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { SubmitButton } from "../../components/form/SubmitButton";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { StatusTag } from "../../components/StatusTag";
import { describeAccess } from "../../features/members/accessText";
import { forceLeftToRight } from "../../format/names";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useMemberUpdate } from "../../hooks/useMembers";
import { useAppNavigation } from "../../navigation/routes";
import { SPACE } from "../../theme";

function GrantGoalsButton({ member }: { member: Member }): ReactNode {
  const updateMember = useMemberUpdate(member);
  const submission = useAsyncAction(() =>
    updateMember(member, { access: "full", areaScope: member.areaScope }),
  );
  const label =
    member.areaScope.length > 0 ? "Let them manage goals in their areas" : "Let them manage goals";
  return (
    <View style={styles.action}>
      <SubmitButton
        label={label}
        accessibilityLabel={`${member.displayName}: ${label}`}
        icon="flag-outline"
        variant="tinted"
        submission={submission}
      />
    </View>
  );
}

export function MemberRow({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const areas = useCareAreas();
  const isSelf = useCurrentChild().membership.id === member.id;
  const isEditable = usePermission("manageCircle") && !isSelf;
  const isOwner = member.role === "owner";

  function openMember(): void {
    navigation.navigate("Member", { childId: member.childId, membershipId: member.id });
  }

  return (
    <>
      <ItemRow
        leading={<InitialsAvatar name={member.displayName} id={member.userId} />}
        title={isSelf ? forceLeftToRight(`${member.displayName} (you)`) : member.displayName}
        onPress={isEditable ? openMember : undefined}
      >
        <Row wrap gap="xs" style={styles.tags}>
          <StatusTag label={ROLE_LABELS[member.role]} tone="accent" />
          {!isOwner && <StatusTag label={ACCESS_LABELS[member.access]} />}
          {member.orgs.map((org) => (
            <StatusTag key={org.id} label={`Through ${org.name}`} tone="teal" icon="business-outline" />
          ))}
        </Row>
        <AppText variant="small" tone="neutral">
          {isOwner
            ? "Decides who is in the circle. Sees everything."
            : describeAccess(member.access, member.areaScope, areas)}
        </AppText>
      </ItemRow>
      {isEditable && member.role === "therapist" && member.access === "contributor" && (
        <GrantGoalsButton member={member} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { marginVertical: 2 },
  action: { paddingBottom: SPACE.md },
});
