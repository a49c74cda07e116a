import { MEASURES, type Goal, type SuccessRule } from "@inchstones/core";
import { t } from "../i18n";

type RuleMeasure = Pick<Goal, "measureType" | "countBasis">;

/** A rule for a count per day counts days. */
export function getRuleUnit({ countBasis }: Pick<Goal, "countBasis">): "days" | "sessions" {
  return countBasis === "day" ? "days" : "sessions";
}

/** "At target for 3 sessions running, with at least 10 tries each time, in at least 2 places." */
export function describeSuccessRule(measure: RuleMeasure, rule: SuccessRule): string {
  const { sessions: count, outOf = count, minTrials = 1, people = 1, places = 1 } = rule;
  const unit = getRuleUnit(measure);
  const trialKind = MEASURES[measure.measureType].takesSteps ? "minSteps" : "minTrials";
  let text = t(`goals.rule.${unit}.${outOf > count ? "outOf" : "running"}`, { count, outOf });
  if (minTrials > 1) text = t(`goals.rule.${trialKind}`, { rule: text, count: minTrials });
  if (people > 1) text = t("goals.rule.people", { rule: text, count: people });
  if (places > 1) text = t("goals.rule.places", { rule: text, count: places });
  return t("goals.rule.sentence", { rule: text });
}

/** What counts as correct and what counts as success, as sentences. Empty for a goal without such terms. */
export function describeGoalTerms(goal: Goal): string[] {
  return [
    ...(goal.allowedHelp ? [t("goals.help.summary", { help: goal.allowedHelp })] : []),
    ...(goal.successRule ? [describeSuccessRule(goal, goal.successRule)] : []),
  ];
}
