import type { ReactNode } from "react";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { t } from "../../i18n";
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
    <Section title={t("circle.leaving.title")} description={t("circle.leaving.description")}>
      <RowGroup>
        {members.map((member) => (
          <InactiveMemberRow
            key={member.userId}
            name={member.displayName}
            button={{
              label: t("common.remove"),
              accessibilityLabel: t("circle.leaving.removeLabel", { name: member.displayName }),
              tone: "danger",
            }}
            confirmation={{
              title: t("circle.member.removeTitle", { name: member.displayName }),
              message: t("circle.leaving.removeMessage"),
              confirmLabel: t("common.remove"),
              isDestructive: true,
            }}
            onConfirmed={() => onRemove(member)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
