import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../AppText";
import { useErrorAnchor } from "../FormScrollView";
import { Column } from "../Layout";
import { useAnnouncement } from "../useAnnouncement";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Shows and announces `error`, or shows `hint` while there is none. */
export function FieldMessage({ hint, error }: Omit<FieldProps, "label">): ReactNode {
  useAnnouncement(error);
  const errorAnchor = useErrorAnchor(Boolean(error));
  if (!error && !hint) return null;
  return (
    <View ref={errorAnchor}>
      <AppText variant={error ? "smallLabel" : "small"} tone={error ? "danger" : "neutral"}>
        {error || hint}
      </AppText>
    </View>
  );
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column ref={useErrorAnchor(Boolean(error))} gap="xs">
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}
