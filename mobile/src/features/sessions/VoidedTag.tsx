import type { ReactNode } from "react";
import type { TextStyle } from "react-native";
import { StatusTag } from "../../components/StatusTag";
import { t } from "../../i18n";

export const VOIDED_TEXT_STYLE: TextStyle = { textDecorationLine: "line-through" };

export function VoidedTag(): ReactNode {
  return <StatusTag label={t("sessions.voided.tag")} tone="warning" icon="ban-outline" />;
}
