import type { scheduleEndpoints } from "@inchstones/core";
import * as appointmentService from "../services/schedule/appointmentService";
import { getSchedule, getTimetable } from "../services/schedule/scheduleService";
import { shareTimetable } from "../services/schedule/timetableShareService";
import { updateVisit } from "../services/schedule/visitUpdateService";
import type { Controller } from "./types";

export const scheduleController: Controller<typeof scheduleEndpoints> = {
  getSchedule: (context, { caller, query }) => getSchedule(context, caller, query),

  getTimetable: (context, { caller }) => getTimetable(context, caller),

  listAppointments: (context, { caller, params }) =>
    appointmentService.listAppointments(context, caller, params.id),

  createAppointment: async (context, { caller, params, body }) => ({
    appointment: await appointmentService.createAppointment(context, caller, params.id, body),
  }),

  updateAppointment: async (context, { caller, params, body }) => ({
    appointment: await appointmentService.updateAppointment(context, caller, params.id, body),
  }),

  deleteAppointment: (context, { caller, params }) =>
    appointmentService.deleteAppointment(context, caller, params.id),

  updateVisit: async (context, { caller, params, body }) => ({
    visit: await updateVisit(context, caller, params, body),
  }),

  shareTimetable: (context, { caller, params: { id, membershipId }, body }) =>
    shareTimetable(context, caller, { childId: id, membershipId }, body.seesAllVisits),
};
