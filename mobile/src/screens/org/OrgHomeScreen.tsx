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
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { OrgSwitcher } from "./OrgSwitcher";
import { RosterHoldSection } from "./RosterHoldSection";

export function OrgHomeScreen({ navigation }: OrgScreenProps<"OrgHome">): ReactNode {
  const org = useCurrentOrg();
  const refreshData = useRefresh(null);
  const caseload = useCaseload(org.id);
  const month = getMonthInZone(useServerClock()(), org.timeZone);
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
              caption={t("org.home.memberCaption")}
              onPress={() => navigation.navigate("Roster")}
            />
            <MetricTile
              value={formatNumber(children.length)}
              caption={t("org.home.childCaption", { count: children.length })}
              onPress={() => navigation.navigate("Assignments")}
            />
            <MetricTile
              value={totals ? formatNumber(totals.sessions) : "–"}
              caption={t("org.home.sessionCaption", { count: totals?.sessions ?? 0 })}
              onPress={() => navigation.navigate("Deliveries")}
            />
          </TileRow>
        )}
      </QueryContent>
      {caseload.data?.children.length === 0 && (
        <Notice
          tone="accent"
          icon="link-outline"
          title={t("org.home.startTitle")}
          message={t("org.home.startMessage")}
        >
          <ActionButton label={t("org.linkCode.show")} onPress={() => navigation.navigate("LinkCode")} />
        </Notice>
      )}
      <Section title={t("org.home.team")}>
        <RowGroup>
          <ItemRow
            icon="git-network-outline"
            tone="teal"
            title={t("org.assignments.title")}
            subtitle={t("org.home.assignmentsHint")}
            onPress={() => navigation.navigate("Assignments")}
          >
            {unassignedCount > 0 && (
              <StatusTag
                tone="warning"
                label={t("org.home.unassignedCount", { childCount: unassignedCount })}
              />
            )}
          </ItemRow>
          <ItemRow
            icon="people-outline"
            tone="pink"
            title={t("org.roster.title")}
            subtitle={t("org.home.rosterHint")}
            onPress={() => navigation.navigate("Roster")}
          />
        </RowGroup>
      </Section>
      <Section title={formatMonth(month)}>
        <RowGroup>
          <ItemRow
            icon="calendar-outline"
            tone="blue"
            title={t("org.deliveries.title")}
            subtitle={totals?.sessions ? describeTotal(totals) : t("org.home.deliveriesHint")}
            onPress={() => navigation.navigate("Deliveries")}
          />
          <ItemRow
            icon="time-outline"
            tone="orange"
            title={t("schedule.visits")}
            subtitle={t("org.home.visitsHint")}
            onPress={() => navigation.navigate("OrgVisits")}
          />
          <ItemRow
            icon="hourglass-outline"
            tone="olive"
            title={t("allowances.title")}
            subtitle={t("org.home.hoursHint")}
            onPress={() => navigation.navigate("OrgHours")}
          />
        </RowGroup>
      </Section>
      <Section title={t("org.home.organisation")}>
        <RowGroup>
          <ItemRow
            icon="qr-code-outline"
            tone="violet"
            title={t("circle.link.code")}
            subtitle={t("org.home.linkCodeHint")}
            onPress={() => navigation.navigate("LinkCode")}
          />
          <ItemRow
            icon="settings-outline"
            tone="neutral"
            title={t("org.settings.title")}
            subtitle={t("org.home.settingsHint")}
            onPress={() => navigation.navigate("OrgSettings")}
          />
        </RowGroup>
      </Section>
    </Page>
  );
}
