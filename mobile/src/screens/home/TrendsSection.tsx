import { groupByCareArea, type Goal, type HomeTrend } from "@inchstones/core";
import { partition } from "es-toolkit";
import type { ReactNode } from "react";
import { Column } from "../../components/Layout";
import { Section } from "../../components/Section";
import { useCareAreas } from "../../hooks/useCareAreas";
import { t } from "../../i18n";
import { ReadingCard } from "./ReadingCard";

/** The goals with a recent drop, then the others, each in care area order. */
export function TrendsSection({ trends, goals }: { trends: HomeTrend[]; goals: Goal[] }): ReactNode {
  const sortedGoals = groupByCareArea(goals, useCareAreas(), t).flatMap(({ items }) => items);
  const readings = sortedGoals.flatMap((goal) =>
    trends.filter(({ goalId }) => goalId === goal.id).map((trend) => ({ goal, trend })),
  );
  if (readings.length === 0) return null;

  const [drops, others] = partition(readings, ({ trend }) => trend.overall.recentDrop);
  return (
    <Section title={t("home.trendsTitle")}>
      <Column gap="sm">
        {[...drops, ...others].map((reading) => (
          <ReadingCard key={reading.goal.id} {...reading} />
        ))}
      </Column>
    </Section>
  );
}
