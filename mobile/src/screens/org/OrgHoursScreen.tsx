import { ALLOWANCE_WARNING_DAYS, getZonedDate, matchesSearch } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { ChipGroup } from "../../components/Chips";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { StatusMessage } from "../../components/StatusMessage";
import { AllowanceCard } from "../../features/schedule/AllowanceCard";
import { describeFamily } from "../../format/childNames";
import { useEndpointQuery, useRefresh } from "../../hooks/useEndpoint";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { NameSearch, NoMatchesMessage } from "./NameSearch";

export function OrgHoursScreen({ navigation }: OrgScreenProps<"OrgHours">): ReactNode {
  const { id, timeZone } = useCurrentOrg();
  const today = getZonedDate(useServerClock()(), timeZone);
  const refreshData = useRefresh(null);
  const [isUrgentOnly, setIsUrgentOnly] = useState(false);
  const [searchText, setSearchText] = useState("");
  const query = useEndpointQuery(null, "listCaseloadAllowances", { params: { id } });
  const allowances = query.data?.allowances ?? [];
  const urgentAllowances = allowances.filter(({ runsOutSoon, endsSoon }) => runsOutSoon || endsSoon);

  return (
    <ListPage
      title={t("allowances.title")}
      onRefresh={refreshData}
      hasColumns
      items={(isUrgentOnly ? urgentAllowances : allowances).filter(({ childFirstName, ownerName, name }) =>
        matchesSearch(`${childFirstName} ${ownerName} ${name}`, searchText),
      )}
      renderItem={(allowance) => (
        <AllowanceCard
          allowance={allowance}
          title={allowance.childFirstName}
          subtitle={`${allowance.name} · ${describeFamily(allowance.ownerName)}`}
          today={today}
          onPress={() =>
            navigation.navigate("AllowanceEditor", { childId: allowance.childId, allowanceId: allowance.id })
          }
        />
      )}
      addAction={{
        label: t("allowances.editor.addTitle"),
        onPress: () => navigation.navigate("ChooseLinkedChild", { next: "AllowanceEditor" }),
      }}
      emptyContent={
        <QueryContent query={query}>
          {() =>
            allowances.length > 0 ? (
              <NoMatchesMessage />
            ) : (
              <StatusMessage
                icon="hourglass-outline"
                tone="neutral"
                title={t("allowances.emptyTitle")}
                message={t("allowances.emptyMessage")}
              />
            )
          }
        </QueryContent>
      }
    >
      {allowances.length > 0 && (
        <ChipGroup<boolean>
          label={t("org.views.label")}
          options={[
            { value: false, label: t("org.hours.all", { total: allowances.length }) },
            {
              value: true,
              label: t("org.hours.urgent", { total: urgentAllowances.length, days: ALLOWANCE_WARNING_DAYS }),
            },
          ]}
          value={isUrgentOnly}
          onChange={setIsUrgentOnly}
        />
      )}
      <NameSearch itemCount={allowances.length} value={searchText} onChange={setSearchText} />
    </ListPage>
  );
}
