import { getMonthInZone } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { ItemRow } from "../../components/ItemRow";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusTag } from "../../components/StatusTag";
import { MetricTile, TileRow } from "../../components/Tiles";
import { describeTotal, formatMonth } from "../../features/members/orgText";
import { formatNumber } from "../../format/numbers";
import { useRefresh } from "../../hooks/useEndpoint";
import { useCaseload, useCurrentOrg, useDeliveries } from "../../hooks/useOrgs";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { OrgSwitcher } from "./OrgSwitcher";
import { RosterHoldSection } from "./RosterHoldSection";

export function OrgHomeScreen({ navigation }: OrgScreenProps<"OrgHome">): ReactNode {
  const org = useCurrentOrg();
  const refreshData = useRefresh(null);
  const caseload = useCaseload(org.id);
  const month = getMonthInZone(new Date(), org.timeZone);
  const totals = useDeliveries(org.id, { month }).data?.pages[0]?.totals;
  const unassignedCount =
    caseload.data?.children.filter((child) => child.therapistIds.length === 0).length ?? 0;

  return (
    <Page title={org.name} titleAction={<OrgSwitcher />} onRefresh={refreshData}>
      <RosterHoldSection />
      <QueryContent query={caseload}>
        {({ members, children }) => (
          <TileRow>
            <MetricTile
              value={formatNumber(members.length)}
              caption="On the roster"
              onPress={() => navigation.navigate("Roster")}
            />
            <MetricTile
              value={formatNumber(children.length)}
              caption={children.length === 1 ? "Linked child" : "Linked children"}
              onPress={() => navigation.navigate("Assignments")}
            />
            <MetricTile
              value={totals ? formatNumber(totals.minutes / 60) : "–"}
              caption="Hours this month"
              onPress={() => navigation.navigate("Deliveries")}
            />
          </TileRow>
        )}
      </QueryContent>
      {caseload.data?.children.length === 0 && (
        <Notice
          tone="accent"
          icon="link-outline"
          title="Start with your link code"
          message="A family enters it on their child's Circle screen. Then you can assign a therapist to that child."
        >
          <ActionButton label="Show link code" onPress={() => navigation.navigate("LinkCode")} />
        </Notice>
      )}
      <Section title="Team">
        <RowGroup>
          <ItemRow
            icon="git-network-outline"
            tone="teal"
            title="Assignments"
            subtitle="Who works with each child"
            onPress={() => navigation.navigate("Assignments")}
          >
            {unassignedCount > 0 && (
              <StatusTag tone="warning" label={`${formatNumber(unassignedCount)} without a therapist`} />
            )}
          </ItemRow>
          <ItemRow
            icon="people-outline"
            tone="pink"
            title="Roster"
            subtitle="Therapists, admins and invites"
            onPress={() => navigation.navigate("Roster")}
          />
        </RowGroup>
      </Section>
      <Section title={formatMonth(month)}>
        <RowGroup>
          <ItemRow
            icon="calendar-outline"
            tone="blue"
            title="Delivered sessions"
            subtitle={totals?.sessions ? describeTotal(totals) : "Monthly totals and CSV export"}
            onPress={() => navigation.navigate("Deliveries")}
          />
        </RowGroup>
      </Section>
      <Section title="Organisation">
        <RowGroup>
          <ItemRow
            icon="qr-code-outline"
            title="Link code"
            subtitle="For families to link their child"
            onPress={() => navigation.navigate("LinkCode")}
          />
          <ItemRow
            icon="settings-outline"
            tone="neutral"
            title="Settings"
            subtitle="Name and time zone"
            onPress={() => navigation.navigate("OrgSettings")}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}
