import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName, ToneName } from "../theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  tone?: ToneName;
  disabled?: boolean;
}

export function IconButton({ label, icon, onPress, tone = "accent", disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
