import type { Appointment, AppointmentList } from "@inchstones/core";
import { useState } from "react";
import { useConfirm } from "../../components/ConfirmProvider";
import { useDevice } from "../../device/DeviceContext";
import { describeAppointment } from "../../features/schedule/visitText";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { t } from "../../i18n";
import {
  findDuplicateAppointment,
  hasProvider,
  PRIVATE_CREDIT,
  type AppointmentFormOutput,
} from "./appointmentForm";
import type { ScheduleSubject } from "./useScheduleSubject";

/**
 * Returns a function that creates the form's appointment, or resolves to null if the user declines a duplicate.
 * However often it is retried, one appointment remains.
 */
export function useCreateAppointment(
  { childId, cacheScope }: ScheduleSubject,
  { appointments, timeZone }: AppointmentList,
): (values: AppointmentFormOutput) => Promise<Appointment | null> {
  const requestConfirmation = useConfirm();
  const { generateUuid } = useDevice().crypto;
  const [newId, setNewId] = useState(generateUuid);
  const creation = useEndpointMutation(cacheScope, "createAppointment");
  const deletion = useEndpointMutation(cacheScope, "deleteAppointment");

  async function sendCreation(
    id: string,
    { credit, ...values }: AppointmentFormOutput,
  ): Promise<Appointment> {
    const creditFields = credit === PRIVATE_CREDIT ? { isPrivate: true } : { orgId: credit };
    const body = { ...values, ...creditFields, id };
    return (await creation.mutateAsync({ params: { id: childId }, body })).appointment;
  }

  async function confirmUnlessUnique(values: AppointmentFormOutput): Promise<boolean> {
    const duplicate = findDuplicateAppointment(
      appointments.filter(({ id }) => id !== newId),
      values,
    );
    if (!duplicate) return true;
    return requestConfirmation({
      title: t("schedule.duplicate.title"),
      message: t("schedule.duplicate.message", {
        name: duplicate.therapistName,
        when: describeAppointment(duplicate, timeZone),
      }),
      confirmLabel: t("schedule.duplicate.confirm"),
    });
  }

  return async (values) => {
    if (!(await confirmUnlessUnique(values))) return null;
    const stored = await sendCreation(newId, values);
    if (hasProvider(stored, values)) return stored;
    // `stored` is an earlier attempt whose reply was lost, and no edit can change its therapist or organisation.
    await deletion.mutateAsync({ params: { id: stored.id } });
    const replacementId = generateUuid();
    setNewId(replacementId);
    return sendCreation(replacementId, values);
  };
}
