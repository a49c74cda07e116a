import type { aboutMeEndpoints } from "@inchstones/core";
import { updateAboutMe } from "../services/children/aboutMeService";
import type { Controller } from "./types";

export const aboutMeController: Controller<typeof aboutMeEndpoints> = {
  updateAboutMe: async (context, { caller, params, body }) => ({
    aboutMe: await updateAboutMe(context, caller, params.id, body),
  }),
};
