import type { ReactNode } from "react";
import { StyleSheet, Switch } from "react-native";
import { SPACE, usePalette, type IconName, type ToneName } from "../theme";
import { ItemRow } from "./ItemRow";
import { Column } from "./Layout";
import { Panel } from "./Panel";

export interface SwitchCardProps {
  title: string;
  description: string;
  icon: IconName;
  tone: ToneName;
  isOn: boolean;
  onToggle(isOn: boolean): void;
  /** Shown under the switch. */
  children?: ReactNode;
}

export function SwitchCard({
  title,
  description,
  icon,
  tone,
  isOn,
  onToggle,
  children,
}: SwitchCardProps): ReactNode {
  const palette = usePalette();
  return (
    <Panel>
      <Column role="group" aria-label={title}>
        <Column style={styles.switchRow}>
          <ItemRow
            title={title}
            subtitle={description}
            icon={icon}
            tone={tone}
            trailing={
              <Switch
                aria-label={title}
                value={isOn}
                onValueChange={onToggle}
                hitSlop={SPACE.md}
                trackColor={{ false: palette.controlBorder, true: palette.tones.accent.solid }}
                ios_backgroundColor={palette.controlBorder}
                thumbColor={palette.isDark ? palette.text : palette.card}
              />
            }
          />
        </Column>
        {children}
      </Column>
    </Panel>
  );
}

// Cancels ItemRow's own padding, since the panel has some.
const styles = StyleSheet.create({ switchRow: { marginVertical: -SPACE.md } });
