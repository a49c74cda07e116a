import type { ReactNode } from "react";
import type { TextStyle } from "react-native";
import { StatusTag } from "../../components/StatusTag";

export const VOIDED_TEXT_STYLE: TextStyle = { textDecorationLine: "line-through" };

export function VoidedTag(): ReactNode {
  return <StatusTag label="Entered in error" tone="warning" icon="ban-outline" />;
}
