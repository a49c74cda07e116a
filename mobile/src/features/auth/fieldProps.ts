import { LIMITS } from "@inchstones/core";
import type { TextInputProps } from "react-native";
import { t } from "../../i18n";

type InputProps = Pick<TextInputProps, "autoComplete" | "autoCapitalize"> & { hint: string };

export function getDisplayNameProps(): InputProps & { label: string } {
  return {
    label: t("auth.fields.name"),
    hint: t("auth.fields.nameHint"),
    autoComplete: "name",
    autoCapitalize: "words",
  };
}

export function getNewPasswordProps(): InputProps {
  return { hint: t("auth.fields.passwordHint", { min: LIMITS.passwordMin }), autoComplete: "new-password" };
}
