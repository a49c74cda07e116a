import {
  extractPattern,
  getZonedDate,
  type Appointment,
  type AppointmentList,
  type AppointmentPattern,
  type Visit,
} from "@inchstones/core";
import { isEqual } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { MissingItemPage } from "../../features/members/MissingItemPage";
import { describeAppointment, describeRepeat } from "../../features/schedule/visitText";
import { formatDate, formatTime } from "../../format/dates";
import { formatMinutes } from "../../format/numbers";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useSaveChanges } from "../../hooks/useSaveChanges";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { useAppNavigation, type ChildrenRoutes } from "../../navigation/routes";
import { PatternFields, ProviderFields } from "./AppointmentFields";
import {
  appointmentFormSchema,
  buildMakeUpValues,
  buildNewValues,
  buildStoredValues,
  type AppointmentFormOutput,
} from "./appointmentForm";
import { AssignTherapistButton } from "./AssignTherapistButton";
import { DeleteButton } from "./DeleteButton";
import { useCreateAppointment } from "./useCreateAppointment";
import {
  useAppointments,
  useProviders,
  useScheduleSubject,
  type Provider,
  type ScheduleSubject,
} from "./useScheduleSubject";

interface AppointmentFormProps {
  subject: ScheduleSubject;
  providers: Provider[];
  list: AppointmentList;
  appointment: Appointment | undefined;
  /** The visit that a new appointment makes up for. */
  missedVisit: Visit | undefined;
  /** The first day of a new appointment, if not today. */
  date: string | undefined;
}

function AppointmentForm({
  subject,
  providers,
  list,
  appointment,
  missedVisit,
  date,
}: AppointmentFormProps): ReactNode {
  const { cacheScope } = subject;
  const { timeZone } = list;
  const navigation = useAppNavigation();
  // Edits are compared with the appointment as the form first showed it, not with a later refetch.
  const [original] = useState(appointment);
  const today = getZonedDate(useServerClock()(), timeZone);
  const createAppointment = useCreateAppointment(subject, list);
  const updateAppointment = useEndpointMutation(cacheScope, "updateAppointment");
  const deleteAppointment = useEndpointMutation(cacheScope, "deleteAppointment");
  const saveChanges = useSaveChanges<AppointmentPattern>({
    date: { label: t("schedule.fields.date"), formatValue: formatDate },
    time: { label: t("schedule.fields.time"), formatValue: formatTime },
    durationMin: { label: t("sessions.fields.duration"), formatValue: formatMinutes },
    locationType: {
      label: t("sessions.fields.place"),
      formatValue: (value) => t(`labels.location.${value}`),
    },
    repeatWeeks: { label: t("schedule.fields.repeat"), formatValue: describeRepeat },
    lastDate: { label: t("schedule.fields.lastDay"), formatValue: formatDate },
  });
  const newValues = missedVisit
    ? buildMakeUpValues(missedVisit, providers, today)
    : buildNewValues(providers, date ?? today);
  const defaultValues = original ? buildStoredValues(original) : newValues;
  const { form, submission } = useSchemaForm(appointmentFormSchema, defaultValues, saveAppointment);
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const isOver = original?.nextDate === null;

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  async function saveAppointment({ therapistId, credit, ...fields }: AppointmentFormOutput): Promise<void> {
    const values = { ...fields, lastDate: fields.repeatWeeks ? fields.lastDate : null };
    // After a lost reply, the server returns the first attempt, and any correction since then follows as an edit.
    const stored = original ?? (await createAppointment({ ...values, therapistId, credit }));
    if (!stored) return;
    if (!isEqual(extractPattern(stored), values)) {
      await saveChanges({
        original: extractPattern(stored),
        values,
        sendChanges: (changes) => updateAppointment.mutateAsync({ params: { id: stored.id }, body: changes }),
      });
    }
    closeScreen();
  }

  return (
    <Page
      title={t(original ? "schedule.editor.editTitle" : "schedule.editor.addTitle")}
      footer={
        !isOver && (
          <SubmitButton
            label={t(original ? "common.saveChanges" : "schedule.editor.save")}
            submission={submission}
          />
        )
      }
    >
      {original ? (
        <Notice
          icon="calendar-outline"
          title={`${original.therapistName} · ${describeAppointment(original, timeZone)}`}
          message={t(isOver ? "schedule.errors.ended" : "schedule.editor.futureOnly")}
        />
      ) : (
        <ProviderFields control={form.control} providers={providers} canChooseCredit={!subject.org} />
      )}
      {!original && providers.length === 0 && (
        <Notice tone="warning" message={t("schedule.editor.noTherapists")} />
      )}
      {!original && subject.org && <AssignTherapistButton childId={subject.childId} />}
      {!isOver && <PatternFields control={form.control} timeZone={timeZone} />}
      {original && (
        <DeleteButton
          group="schedule"
          onDelete={() => deleteAppointment.mutateAsync({ params: { id: original.id } }).then(closeScreen)}
        />
      )}
    </Page>
  );
}

export function AppointmentEditorScreen({
  route,
}: {
  route: { params: ChildrenRoutes["AppointmentEditor"] };
}): ReactNode {
  const { childId, appointmentId, missedVisit, date } = route.params;
  const subject = useScheduleSubject(childId);
  const list = useAppointments(subject);
  const providers = useProviders(subject);
  const appointment = list.data?.appointments.find(({ id }) => id === appointmentId);
  if (!list.data || !providers.data || (appointmentId && !appointment))
    return (
      <MissingItemPage
        icon="calendar-outline"
        query={list.data ? providers : list}
        title={t("schedule.editor.missing")}
      />
    );
  return (
    <AppointmentForm
      subject={subject}
      providers={providers.data}
      list={list.data}
      appointment={appointment}
      missedVisit={missedVisit}
      date={date}
    />
  );
}
