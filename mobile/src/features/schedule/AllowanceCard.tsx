import type { Allowance } from "@inchstones/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/charts/ProgressBar";
import { Column, Row } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { formatDate } from "../../format/dates";
import { formatMinutes } from "../../format/numbers";
import { t } from "../../i18n";
import type { ToneName } from "../../theme";
import { formatDateSpan } from "./visitText";

function describeOutlook(
  { to, leftMinutes, runsOutOn, unusedMinutes }: Allowance,
  today: string,
): { text: string; tone: ToneName } {
  if (runsOutOn) {
    const key = leftMinutes > 0 ? "runsOut" : "ranOut";
    return {
      text: t(`allowances.outlook.${key}`, { date: formatDate(runsOutOn) }),
      tone: to < today ? "neutral" : "warning",
    };
  }
  const key = to < today ? "lapsed" : "lapses";
  return {
    text: t(`allowances.outlook.${key}`, { date: formatDate(to), time: formatMinutes(unusedMinutes) }),
    tone: "neutral",
  };
}

interface AllowanceCardProps {
  allowance: Allowance;
  title: string;
  subtitle: string;
  today: string;
  onPress?(): void;
  children?: ReactNode;
}

export function AllowanceCard({
  allowance,
  title,
  subtitle,
  today,
  onPress,
  children,
}: AllowanceCardProps): ReactNode {
  const { minutes, usedMinutes, plannedMinutes, missedMinutes, leftMinutes } = allowance;
  const outlook = describeOutlook(allowance, today);
  const amounts = [
    ["used", usedMinutes],
    ["planned", plannedMinutes],
    ["missed", missedMinutes],
    [leftMinutes < 0 ? "over" : "left", Math.abs(leftMinutes)],
  ] as const;

  return (
    <Panel onPress={onPress}>
      <Column gap="none">
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="small" tone="neutral">
          {subtitle}
        </AppText>
        <AppText variant="small" tone="neutral">
          {`${formatMinutes(minutes)} · ${formatDateSpan(allowance)}`}
        </AppText>
      </Column>
      <ProgressBar
        percent={Math.min(100, (100 * usedMinutes) / minutes)}
        tone={leftMinutes > 0 ? "blue" : "warning"}
      />
      <Row wrap>
        {amounts.map(([name, amount]) => (
          <Column key={name} accessible gap="none" style={styles.amount}>
            <AppText variant="small" tone="neutral">
              {t(`allowances.amounts.${name}`)}
            </AppText>
            <AppText variant="label">{formatMinutes(amount)}</AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="smallLabel" tone={outlook.tone}>
        {outlook.text}
      </AppText>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ amount: { flexBasis: "40%", flexGrow: 1 } });
