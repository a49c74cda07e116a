import { getZonedDate, matchesSearch, shiftDate } from "@inchstones/core";
import { groupBy } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { ListPage } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { StatusMessage } from "../../components/StatusMessage";
import { useDevice } from "../../device/DeviceContext";
import { CalendarButton } from "../../features/schedule/CalendarButton";
import { PeriodStepper } from "../../features/schedule/PeriodStepper";
import { formatLongDay } from "../../features/schedule/visitText";
import { VisitTimeline } from "../../features/schedule/VisitTimeline";
import { useRefresh } from "../../hooks/useEndpoint";
import { useCurrentOrg } from "../../hooks/useOrgs";
import { useVisits } from "../../hooks/useSchedule";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import type { OrgScreenProps } from "../../navigation/orgRoutes";
import { NameSearch, NoMatchesMessage } from "./NameSearch";

/** One day of the organisation's visits, with a timeline for each therapist. */
export function OrgVisitsScreen({ navigation }: OrgScreenProps<"OrgVisits">): ReactNode {
  const { id: orgId, timeZone } = useCurrentOrg();
  const { weekStartDay } = useDevice();
  const getServerTime = useServerClock();
  const refreshData = useRefresh(null);
  const [date, setDate] = useState(() => getZonedDate(getServerTime(), timeZone));
  const [searchText, setSearchText] = useState("");
  const query = useVisits({ from: date, to: date }, { orgId });
  const visits = query.data ?? [];
  const matchingVisits = visits.filter((visit) =>
    matchesSearch(`${visit.childFirstName} ${visit.therapistName}`, searchText),
  );
  const therapistDays = Object.entries(
    groupBy(matchingVisits, (visit) => String(visit.therapistId ?? visit.formerTherapistKey)),
  )
    .map(([id, dayVisits]) => ({ id, name: dayVisits[0]!.therapistName, dayVisits }))
    .sort((a, b) => a.name.localeCompare(b.name));

  return (
    <ListPage
      title={t("schedule.visits")}
      onRefresh={refreshData}
      hasColumns
      items={therapistDays}
      virtualization={{ initialNumToRender: 3, maxToRenderPerBatch: 3 }}
      renderItem={({ name, dayVisits }) => (
        <Section title={name}>
          <VisitTimeline visits={dayVisits} hidesTherapist />
        </Section>
      )}
      addAction={{
        label: t("schedule.editor.addTitle"),
        onPress: () => navigation.navigate("ChooseLinkedChild", { next: "AppointmentEditor", date }),
      }}
      emptyContent={
        <QueryContent query={query}>
          {() =>
            visits.length > 0 ? (
              <NoMatchesMessage />
            ) : (
              <StatusMessage
                icon="calendar-outline"
                tone="neutral"
                title={t("org.visits.emptyTitle")}
                message={t("org.visits.emptyMessage")}
              />
            )
          }
        </QueryContent>
      }
    >
      <PeriodStepper
        unit="day"
        title={formatLongDay(date)}
        onStep={(offset) => setDate(shiftDate(date, offset))}
      >
        <CalendarButton date={date} filter={{ orgId }} weekStartDay={weekStartDay} onChange={setDate} />
      </PeriodStepper>
      <NameSearch itemCount={visits.length} value={searchText} onChange={setSearchText} />
    </ListPage>
  );
}
