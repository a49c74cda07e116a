import { canManagePractices, type Goal } from "@inchstones/core";
import { partition } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { Section } from "../../components/Section";
import { useCurrentChild } from "../../hooks/useChildren";
import { usePracticeCalendar, usePractices } from "../../hooks/usePractices";
import { t } from "../../i18n";
import { useAppNavigation } from "../../navigation/routes";
import { PracticeCard } from "./PracticeCard";

/** A goal's home programme. Without one, it is at most a quiet button. */
export function GoalPractices({ goal }: { goal: Pick<Goal, "id" | "status"> }): ReactNode {
  const navigation = useAppNavigation();
  const child = useCurrentChild();
  const calendar = usePracticeCalendar(child);
  const [showsEnded, setShowsEnded] = useState(false);
  const practices = usePractices(child.id).filter(({ goalId }) => goalId === goal.id);
  const [running, ended] = partition(practices, ({ endedAt }) => !endedAt);

  const addButton = canManagePractices(child.membership) && goal.status !== "archived" && (
    <ActionButton
      label={t("practices.add")}
      icon="home-outline"
      variant="plain"
      onPress={() => navigation.navigate("PracticeEditor", { childId: child.id, goalId: goal.id })}
    />
  );
  if (practices.length === 0) return addButton;

  return (
    <Section title={t("practices.goalTitle")}>
      {(showsEnded ? [...running, ...ended] : running).map((practice) => (
        <PracticeCard key={practice.id} child={child} practice={practice} calendar={calendar} />
      ))}
      {!showsEnded && ended.length > 0 && (
        <ActionButton label={t("practices.showEnded")} variant="plain" onPress={() => setShowsEnded(true)} />
      )}
      {addButton}
    </Section>
  );
}
