import type { ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { RowGroup } from "../../components/Panel";
import { Section } from "../../components/Section";
import { describeAccess } from "../../features/members/accessText";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild, usePermission } from "../../hooks/useChildren";
import { useAppNavigation } from "../../navigation/routes";

export function RecordSection(): ReactNode {
  const navigation = useAppNavigation();
  const child = useCurrentChild();
  const params = { childId: child.id };
  const isOwner = usePermission("manageCircle");
  const areas = useCareAreas();

  return (
    <Section title="The record">
      <RowGroup>
        {!isOwner && (
          <ItemRow
            icon="key-outline"
            title="Your access"
            subtitle={describeAccess(child.membership.access, child.membership.areaScope, areas)}
            onPress={() => navigation.navigate("Circle", params)}
          />
        )}
        {isOwner && (
          <ItemRow
            icon="create-outline"
            title="Edit details"
            onPress={() => navigation.navigate("EditChild", params)}
          />
        )}
        <ItemRow
          icon="download-outline"
          title="Export"
          onPress={() => navigation.navigate("Export", params)}
        />
        {isOwner && (
          <ItemRow
            icon="eye-outline"
            title="Access history"
            onPress={() => navigation.navigate("AccessHistory", params)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
