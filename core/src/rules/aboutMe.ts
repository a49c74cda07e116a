import type { AboutMeFields } from "../validators/aboutMe";

export const EMPTY_ABOUT_ME: AboutMeFields = {
  allergies: "",
  seizures: "",
  runningOff: "",
  otherSafety: "",
  communication: "",
  upsets: "",
  calms: "",
  loves: "",
  contacts: [],
};
