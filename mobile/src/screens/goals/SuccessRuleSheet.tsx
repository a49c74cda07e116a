import {
  isAveragedOverWeeks,
  listUnsupportedRuleTerms,
  MEASURES,
  SUCCESS_RULE_LIMITS,
  type Goal,
  type SuccessRule,
} from "@inchstones/core";
import { pick, range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { OptionRow } from "../../components/form/OptionRow";
import { IconButton } from "../../components/IconButton";
import { Column, Row } from "../../components/Layout";
import { ModalSheet } from "../../components/ModalSheet";
import { Notice } from "../../components/Notice";
import { useAnnouncement } from "../../components/useAnnouncement";
import { describeSuccessRule, RULE_UNITS } from "../../format/goalTerms";
import { formatNumber } from "../../format/numbers";
import { t } from "../../i18n";
import { PairedGoalField } from "./PairedGoalField";

const TRIAL_COUNTS = [1, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50, SUCCESS_RULE_LIMITS.minTrials];
const DAY_LIMITS = [1, 7, 14, 21, 30, 60, SUCCESS_RULE_LIMITS.withinDays];

type RuleTerm = keyof typeof SUCCESS_RULE_LIMITS;
type RuleTerms = Record<RuleTerm, number> & { isAverage: boolean; poolsTrials: boolean };

interface StepperProps {
  label: string;
  value: number;
  /** Ascending. */
  options: number[];
  /** Shown for the first option. */
  lowestText?: string;
  onChange(value: number): void;
}

function Stepper({ label, value, options, lowestText, onChange }: StepperProps): ReactNode {
  const lower = options.findLast((option) => option < value);
  const higher = options.find((option) => option > value);
  return (
    <Row gap="none">
      <AppText style={styles.label}>{label}</AppText>
      <IconButton
        label={t("goals.rule.fewer", { label })}
        icon="remove-circle-outline"
        disabled={!lower}
        onPress={() => onChange(lower!)}
      />
      <AppText variant="label" tone={!lower && lowestText ? "neutral" : undefined} style={styles.value}>
        {(!lower && lowestText) || formatNumber(value)}
      </AppText>
      <IconButton
        label={t("goals.rule.more", { label })}
        icon="add-circle-outline"
        disabled={!higher}
        onPress={() => onChange(higher!)}
      />
    </Row>
  );
}

/** Leaves out each term that asks for nothing. */
function buildRule({
  sessions,
  outOf,
  minTrials,
  people,
  places,
  days,
  weeks,
  withinDays,
  isAverage,
  poolsTrials,
}: RuleTerms): SuccessRule {
  const averagesWeeks = isAveragedOverWeeks({ sessions, isAverage, weeks });
  return {
    sessions,
    ...(isAverage && (sessions > 1 || averagesWeeks) && { isAverage }),
    ...(!isAverage && outOf > sessions && { outOf }),
    ...(minTrials > 1 && { minTrials }),
    ...(minTrials > 1 && poolsTrials && { poolsTrials }),
    ...(people > 1 && { people }),
    ...(places > 1 && { places }),
    ...(days > 1 && { days }),
    ...(weeks > 1 && { weeks }),
    ...(withinDays > 1 && !averagesWeeks && { withinDays }),
  };
}

interface SuccessRuleSheetProps {
  measure: Pick<Goal, "measureType" | "countBasis">;
  stepCount: number;
  rule: SuccessRule;
  pairableGoals: Goal[];
  onChange(rule: SuccessRule): void;
  onClose(): void;
}

export function SuccessRuleSheet({
  measure,
  stepCount,
  rule,
  pairableGoals,
  onChange,
  onClose,
}: SuccessRuleSheetProps): ReactNode {
  const {
    sessions,
    outOf = 1,
    minTrials = 1,
    people = 1,
    places = 1,
    days = 1,
    weeks = 1,
    withinDays = 1,
    isAverage = false,
    poolsTrials = false,
  } = rule;
  const terms = {
    sessions,
    outOf,
    minTrials,
    people,
    places,
    days,
    weeks,
    withinDays,
    isAverage,
    poolsTrials,
  };
  const { isShare, takesSteps } = MEASURES[measure.measureType];
  const unit = RULE_UNITS[measure.countBasis];
  const unsupportedTerms = listUnsupportedRuleTerms(measure);
  const sentence = describeSuccessRule(measure, rule, pairableGoals);
  useAnnouncement(sentence);

  function changeTerms(changes: Partial<RuleTerms>): void {
    onChange({ ...buildRule({ ...terms, ...changes }), ...pick(rule, ["pairedGoalId"]) });
  }

  function bindTerm(name: RuleTerm, min = 1): Omit<StepperProps, "label"> {
    return {
      value: Math.max(min, terms[name]),
      options: range(min, SUCCESS_RULE_LIMITS[name] + 1),
      lowestText: name === "sessions" ? undefined : "–",
      onChange: (value) => changeTerms({ [name]: value }),
    };
  }

  const averageOption = (
    <OptionRow
      role="checkbox"
      label={t("goals.rule.labels.isAverage")}
      isChecked={isAverage}
      onPress={() => changeTerms({ isAverage: !isAverage })}
    />
  );

  return (
    <ModalSheet title={t("goals.rule.title")} onClose={onClose}>
      <Notice tone="accent" icon="flag-outline" message={sentence} />
      <Column gap="none">
        <Stepper {...bindTerm("sessions")} label={t(`goals.rule.${unit}.label`)} />
        {sessions > 1 && averageOption}
        {!isAverage && <Stepper {...bindTerm("outOf", sessions)} label={t("goals.rule.labels.outOf")} />}
        {isShare && (
          <Stepper
            {...bindTerm("minTrials")}
            options={takesSteps ? range(1, stepCount + 1) : TRIAL_COUNTS}
            label={t(takesSteps ? "goals.rule.labels.minSteps" : "goals.rule.labels.minTrials")}
          />
        )}
        {isShare && minTrials > 1 && (
          <OptionRow
            role="checkbox"
            label={t("goals.rule.labels.poolsTrials")}
            isChecked={poolsTrials}
            onPress={() => changeTerms({ poolsTrials: !poolsTrials })}
          />
        )}
        <Stepper {...bindTerm("people")} label={t("goals.rule.labels.people")} />
        <Stepper {...bindTerm("places")} label={t("goals.rule.labels.places")} />
        {!unsupportedTerms.includes("days") && (
          <Stepper {...bindTerm("days")} label={t("goals.rule.labels.days")} />
        )}
        {!unsupportedTerms.includes("weeks") && (
          <Stepper {...bindTerm("weeks")} label={t("goals.rule.labels.weeks")} />
        )}
        {sessions === 1 && weeks > 1 && averageOption}
        {!unsupportedTerms.includes("withinDays") && !isAveragedOverWeeks(rule) && (
          <Stepper
            {...bindTerm("withinDays")}
            options={DAY_LIMITS}
            label={t("goals.rule.labels.withinDays")}
          />
        )}
        <PairedGoalField rule={rule} goals={pairableGoals} onChange={onChange} />
      </Column>
      <ActionButton label={t("goals.rule.done")} onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { minWidth: 32, textAlign: "center" } });
