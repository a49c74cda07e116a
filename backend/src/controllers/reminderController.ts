import type { reminderEndpoints } from "@inchstones/core";
import * as reminderService from "../services/activity/reminderService";
import type { Controller } from "./types";

export const reminderController: Controller<typeof reminderEndpoints> = {
  listReminders: async (context, { caller }) => ({
    reminders: await reminderService.listReminders(context, caller),
  }),

  saveReminders: async (context, { caller, body }) => ({
    reminders: await reminderService.saveReminders(context, caller, body.reminders),
  }),

  registerDevice: (context, { caller, body }) => reminderService.registerDevice(context, caller, body),
};
