import type { ReactNode } from "react";
import { Section } from "../../components/Section";
import { useCurrentChild } from "../../hooks/useChildren";
import { usePracticeCalendar, usePractices } from "../../hooks/usePractices";
import { t } from "../../i18n";
import { PracticeCard } from "./PracticeCard";

/** The current child's running practices. Renders nothing if there are none. */
export function WeekPractices(): ReactNode {
  const child = useCurrentChild();
  const calendar = usePracticeCalendar(child);
  const practices = usePractices(child.id).filter(({ endedAt }) => !endedAt);
  if (practices.length === 0) return null;
  return (
    <Section title={t("practices.weekTitle")}>
      {practices.map((practice) => (
        <PracticeCard key={practice.id} child={child} practice={practice} calendar={calendar} />
      ))}
    </Section>
  );
}
