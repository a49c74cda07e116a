import type { Appointment } from "@inchstones/core";
import { useState } from "react";
import { useDevice } from "../../device/DeviceContext";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { hasProvider, PRIVATE_CREDIT, type AppointmentFormOutput } from "./appointmentForm";
import type { ScheduleSubject } from "./useScheduleSubject";

/** Returns a function that creates the form's appointment. However often it is retried, one appointment remains. */
export function useCreateAppointment({
  childId,
  cacheScope,
}: ScheduleSubject): (values: AppointmentFormOutput) => Promise<Appointment> {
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

  return async (values) => {
    const stored = await sendCreation(newId, values);
    if (hasProvider(stored, values)) return stored;
    // `stored` is an earlier attempt whose reply was lost, and no edit can change its therapist or organisation.
    await deletion.mutateAsync({ params: { id: stored.id } });
    const replacementId = generateUuid();
    setNewId(replacementId);
    return sendCreation(replacementId, values);
  };
}
