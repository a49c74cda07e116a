import type { Member } from "@inchstones/core";
import type { ReactNode } from "react";
import { InitialsAvatar } from "../../components/InitialsAvatar";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { formatDate } from "../../format/dates";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

export function EndedMembersSection({ members }: { members: Member[] }): ReactNode {
  const navigation = useAppNavigation();
  if (members.length === 0) return null;
  return (
    <Section title={t("security.endDate.endedTitle")} description={t("security.endDate.endedMessage")}>
      <RowGroup>
        {members.map(({ id, childId, displayName, endsOn }) => (
          <ItemRow
            key={id}
            leading={<InitialsAvatar name={displayName} id={null} />}
            title={displayName}
            subtitle={t("security.endDate.lastDay", { date: formatDate(endsOn!) })}
            onPress={() => navigation.navigate("Member", { childId, membershipId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
