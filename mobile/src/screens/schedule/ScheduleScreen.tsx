import { getZonedDate } from "@inchstones/core";
import { partition } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { SegmentedPicker } from "../../components/SegmentedPicker";
import { StatusMessage } from "../../components/StatusMessage";
import { useDevice } from "../../device/DeviceContext";
import { AllowanceCard } from "../../features/schedule/AllowanceCard";
import { describeAppointment, describeSetting } from "../../features/schedule/visitText";
import { WeekAgenda } from "../../features/schedule/WeekAgenda";
import { useEndpointMutation, useRefresh } from "../../hooks/useEndpoint";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { DeleteButton } from "./DeleteButton";
import {
  useAllowances,
  useAppointments,
  useScheduleSubject,
  type ScheduleSubject,
} from "./useScheduleSubject";

function AppointmentsSection({ subject }: { subject: ScheduleSubject }): ReactNode {
  const navigation = useAppNavigation();
  const list = useAppointments(subject).data;
  const appointments = list?.appointments.filter(({ nextDate }) => nextDate) ?? [];
  if (!list || appointments.length === 0) return null;
  return (
    <Section title={t("schedule.appointments")}>
      <RowGroup>
        {appointments.map((appointment) => (
          <ItemRow
            key={appointment.id}
            icon={appointment.repeatWeeks ? "repeat" : "calendar-outline"}
            tone="blue"
            title={describeAppointment(appointment, list.timeZone)}
            subtitle={`${appointment.therapistName} · ${describeSetting(appointment)}`}
            onPress={
              subject.canSetAppointmentOf(appointment.therapistId)
                ? () =>
                    navigation.navigate("AppointmentEditor", {
                      childId: subject.childId,
                      appointmentId: appointment.id,
                    })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function AllowanceList({ subject, today }: { subject: ScheduleSubject; today: string }): ReactNode {
  const { childId, cacheScope, org, canEditAllowance } = subject;
  const navigation = useAppNavigation();
  const deleteAllowance = useEndpointMutation(cacheScope, "deleteAllowance");
  return (
    <QueryContent query={useAllowances(subject)}>
      {(data) => {
        const shownAllowances = org ? data.allowances.filter(canEditAllowance) : data.allowances;
        if (shownAllowances.length === 0)
          return (
            <StatusMessage
              icon="hourglass-outline"
              tone="neutral"
              title={t("allowances.emptyTitle")}
              message={t("allowances.emptyMessage")}
            />
          );
        const [running, ended] = partition(shownAllowances, ({ to }) => to >= today);
        return [...running, ...ended.reverse()].map((allowance) => {
          const names = allowance.providerNames.join(", ");
          const isEditable = canEditAllowance(allowance);
          return (
            <AllowanceCard
              key={allowance.id}
              allowance={allowance}
              title={allowance.name}
              subtitle={isEditable ? names : t("allowances.keptByOrg", { names })}
              today={today}
              onPress={
                isEditable
                  ? () => navigation.navigate("AllowanceEditor", { childId, allowanceId: allowance.id })
                  : undefined
              }
            >
              {!isEditable && allowance.isOrgUnlinked && (
                <DeleteButton
                  group="allowances"
                  onDelete={() => deleteAllowance.mutateAsync({ params: { id: allowance.id } })}
                />
              )}
            </AllowanceCard>
          );
        });
      }}
    </QueryContent>
  );
}

export function ScheduleScreen({ route }: { route: { params: { childId: string } } }): ReactNode {
  const { childId } = route.params;
  const navigation = useAppNavigation();
  const device = useDevice();
  const getServerTime = useServerClock();
  const subject = useScheduleSubject(childId);
  const { child, org } = subject;
  const { timeZone } = (child ?? org)!;
  const refreshData = useRefresh(subject.cacheScope);
  const [view, setView] = useState<"visits" | "hours">("visits");
  const showsHours = view === "hours" && subject.canSeeHours;
  const addAction = showsHours
    ? {
        label: t("allowances.editor.addTitle"),
        onPress: () => navigation.navigate("AllowanceEditor", { childId }),
      }
    : subject.canAddAppointment && {
        label: t("schedule.editor.addTitle"),
        onPress: () => navigation.navigate("AppointmentEditor", { childId }),
      };

  return (
    <Page title={t("schedule.title")} onRefresh={refreshData} addAction={addAction}>
      {subject.canSeeHours && (
        <SegmentedPicker<typeof view>
          label={t("schedule.title")}
          options={[
            { value: "visits", label: t("schedule.visits") },
            { value: "hours", label: t("allowances.title") },
          ]}
          value={view}
          onChange={setView}
        />
      )}
      {showsHours ? (
        <AllowanceList subject={subject} today={getZonedDate(getServerTime(), timeZone)} />
      ) : (
        <>
          <WeekAgenda
            filter={{ childId, orgId: org?.id }}
            timeZone={timeZone}
            weekStartDay={(child ?? device).weekStartDay}
          />
          <AppointmentsSection subject={subject} />
        </>
      )}
    </Page>
  );
}
