import type { ReactNode } from "react";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { InactiveMemberRow } from "./InactiveMemberRow";

interface LeavingMembersSectionProps<Member> {
  members: Member[];
  onRemove(member: Member): Promise<unknown>;
}

/** The members of a circle or roster whose account deletion can still be cancelled. */
export function LeavingMembersSection<Member extends { userId: string; displayName: string }>({
  members,
  onRemove,
}: LeavingMembersSectionProps<Member>): ReactNode {
  if (members.length === 0) return null;
  return (
    <Section
      title="Leaving"
      description="They are deleting their account and have no access. If they change their mind they come back, unless you remove them."
    >
      <RowGroup>
        {members.map((member) => (
          <InactiveMemberRow
            key={member.userId}
            name={member.displayName}
            button={{ label: "Remove", accessibilityLabel: `Remove ${member.displayName}`, tone: "danger" }}
            confirmation={{
              title: `Remove ${member.displayName}?`,
              message: "They won't come back, even if they keep their account.",
              confirmLabel: "Remove",
              isDestructive: true,
            }}
            onConfirmed={() => onRemove(member)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
