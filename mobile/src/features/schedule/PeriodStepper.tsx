import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/IconButton";
import { Panel } from "../../components/Panel";
import { t } from "../../i18n";
import { SPACE } from "../../theme";

interface PeriodStepperProps {
  unit: "day" | "week" | "month";
  title: string;
  onStep(offset: -1 | 1): void;
  /** One more control, at the end. */
  children?: ReactNode;
}

export function PeriodStepper({ unit, title, onStep, children }: PeriodStepperProps): ReactNode {
  return (
    <Panel style={styles.stepper}>
      <IconButton label={t(`schedule.previous.${unit}`)} icon="chevron-back" onPress={() => onStep(-1)} />
      <AppText variant="label" aria-live="polite" style={styles.title}>
        {title}
      </AppText>
      <IconButton label={t(`schedule.next.${unit}`)} icon="chevron-forward" onPress={() => onStep(1)} />
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: 0, padding: SPACE.xs },
  title: { flex: 1, textAlign: "center" },
});
