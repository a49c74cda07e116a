import { type Org } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { FieldMessage } from "../../components/form/Field";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { useLeaveOrg } from "../../features/members/useLeaveOrg";
import { useOrgs } from "../../hooks/useOrgs";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";

function OrgRow({ org }: { org: Org }): ReactNode {
  const departure = useLeaveOrg(org);
  return (
    <ItemRow
      title={org.name}
      subtitle={t(`labels.role.${org.role}`)}
      trailing={
        <ActionButton
          label={t("account.orgs.leave")}
          accessibilityLabel={t("account.orgs.leaveNamed", { org: org.name })}
          variant="tinted"
          tone="neutral"
          isBusy={departure.isSubmitting}
          onPress={departure.submit}
        />
      }
    >
      <FieldMessage error={departure.errorMessage} />
    </ItemRow>
  );
}

export function AccountOrgsSection(): ReactNode {
  const navigation = useAppNavigation();
  const query = useOrgs();

  return (
    <Section title={t("account.orgs.title")}>
      {query.isError && !query.data && <QueryStatus query={query} />}
      <RowGroup>
        {query.data?.orgs.map((org) => (
          <OrgRow key={org.id} org={org} />
        ))}
        <ItemRow
          icon="business-outline"
          tone="teal"
          title={t("account.orgs.create")}
          subtitle={t("account.orgs.createHint")}
          onPress={() => navigation.navigate("CreateOrg")}
        />
      </RowGroup>
    </Section>
  );
}
