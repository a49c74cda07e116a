import { type LinkedChild, type OrgMember } from "@inchstones/core";
import type { ReactNode } from "react";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { Row } from "../../components/Layout";
import { StatusTag } from "../../components/StatusTag";
import { describeAssignedChildren } from "../../features/members/orgText";
import { t } from "../../i18n";

interface RosterRowProps {
  member: OrgMember;
  linkedChildren: LinkedChild[];
  onPress(): void;
}

export function RosterRow({ member, linkedChildren, onPress }: RosterRowProps): ReactNode {
  return (
    <ItemRow
      leading={<InitialsAvatar name={member.displayName} id={member.userId} />}
      title={member.displayName}
      subtitle={member.email}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        {member.role === "admin" && <StatusTag tone="violet" label={t("labels.role.admin")} />}
        <StatusTag label={describeAssignedChildren(linkedChildren, member.userId)} />
        {member.lacksSecondFactor && <StatusTag tone="warning" label={t("security.org.missing")} />}
      </Row>
    </ItemRow>
  );
}
