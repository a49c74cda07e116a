import { LIMITS } from "@inchstones/core";

export const ADULT_LABEL = "I am 18 or older";

export const DISPLAY_NAME_INPUT = {
  label: "Your name",
  hint: "This is how others in a circle see you.",
  autoComplete: "name",
  autoCapitalize: "words",
} as const;

export const NEW_PASSWORD_INPUT = {
  hint: `At least ${LIMITS.passwordMin} characters.`,
  autoComplete: "new-password",
} as const;
