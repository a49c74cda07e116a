import { isAveragedOverWeeks, MEASURES, type Goal, type GoalTrend, type SuccessRule } from "@inchstones/core";
import { t } from "../i18n";

type RuleMeasure = Pick<Goal, "measureType" | "countBasis">;

/** What a success rule counts, for each basis. */
export const RULE_UNITS = {
  session: "sessions",
  hour: "sessions",
  total: "sessions",
  day: "days",
  week: "wholeWeeks",
  month: "wholeMonths",
} as const;

function describeRequiredResults({ countBasis }: RuleMeasure, rule: SuccessRule): string {
  const { sessions: count, outOf = count, people = 1, places = 1, days = 1, weeks = 1 } = rule;
  if (isAveragedOverWeeks(rule)) return t("goals.rule.averageOfWeeks", { count: weeks });
  if (rule.isAverage && count > 1) return t(`goals.rule.${RULE_UNITS[countBasis]}.average`, { count });
  if (rule.withinDays && !rule.outOf) return t("goals.rule.times", { count });
  if (outOf === 1 && Math.max(people, places, days, weeks) > 1) return t("goals.rule.everyTime");
  return t(`goals.rule.${RULE_UNITS[countBasis]}.${outOf > count ? "outOf" : "running"}`, { count, outOf });
}

/** "At target for 3 sessions running, with at least 10 tries each time, in 2 places." `goals` name a paired goal. */
export function describeSuccessRule(measure: RuleMeasure, rule: SuccessRule, goals: Goal[] = []): string {
  const { withinDays, minTrials = 1, people = 1, places = 1, days = 1, weeks = 1 } = rule;
  const { isShare, takesSteps } = MEASURES[measure.measureType];
  const trialKind = takesSteps ? "minSteps" : "minTrials";
  let text = describeRequiredResults(measure, rule);
  if (withinDays) text = t("goals.rule.withinDays", { rule: text, count: withinDays });
  if (days > 1) text = t("goals.rule.differentDays", { rule: text, count: days });
  if (weeks > 1 && !isAveragedOverWeeks(rule)) text = t("goals.rule.weeks", { rule: text, count: weeks });
  if (minTrials > 1 && isShare) {
    text = t(`goals.rule.${trialKind}`, { rule: text, count: minTrials });
    if (rule.poolsTrials) text = t("goals.rule.poolsTrials", { rule: text });
  }
  if (people > 1) text = t("goals.rule.people", { rule: text, count: people });
  if (places > 1) text = t("goals.rule.places", { rule: text, count: places });
  if (rule.pairedGoalId) {
    const title = goals.find(({ id }) => id === rule.pairedGoalId)?.title ?? "";
    text = t(`goals.rule.paired.${title ? "named" : "unnamed"}`, { rule: text, title });
  }
  return t("goals.rule.sentence", { rule: text });
}

/** What counts as correct and what counts as success, as sentences. Empty for a goal without such terms. */
export function describeGoalTerms(goal: Goal): string[] {
  return [
    ...(goal.countsDistinct ? [t("goals.distinct.summary")] : []),
    ...(goal.episodeSummary === "longest" || goal.episodeSummary === "average"
      ? [t(`goals.episodes.${goal.episodeSummary}.summary`)]
      : []),
    ...(goal.allowedHelp ? [t("goals.help.summary", { help: goal.allowedHelp })] : []),
    ...(goal.successRule ? [describeSuccessRule(goal, goal.successRule)] : []),
  ];
}

/** "2 of 3 so far", or that the rule is met. Null without a rule. */
export function describeSuccess(
  { successRule }: Goal,
  { success, unmetRuleTerm }: Pick<GoalTrend, "success" | "unmetRuleTerm">,
): string | null {
  if (!successRule || !success) return null;
  if (success.met) return t("goals.success.met");
  const counts = { current: success.sessionsAtTarget, total: successRule.sessions };
  if (unmetRuleTerm) return t(`goals.success.needs.${unmetRuleTerm}`, counts);
  return t(counts.current < counts.total ? "goals.success.soFar" : "goals.success.restToGo", counts);
}
