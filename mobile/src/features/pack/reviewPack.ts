import {
  getEndOfDate,
  getStartOfDate,
  type CareArea,
  type Child,
  type Note,
  type Review,
} from "@inchstones/core";
import type { Table } from "../../components/charts/table";
import { formatDate } from "../../format/dates";
import { t } from "../../i18n";
import { buildPackGoals, type PackGoal } from "./packGoals";
import { buildAreaTable } from "../progress/areaTable";
import type { Paragraph } from "../progress/ParagraphList";
import { buildReadingGuide } from "../progress/readingGuide";
import { buildAuthorTimeTable, buildLocationTimeTable } from "./timeTables";

export interface PackSection {
  title: string;
  description?: string;
  tables?: Table[];
  paragraphs?: Paragraph[];
}

/** A progress summary or a review: the one view model behind its screen, printed pages and shared text. */
export interface ReviewPack {
  /** Names the print job, so it does not name the child. */
  documentName: string;
  title: string;
  subtitle: string;
  /** Shown under the subtitle. */
  facts?: string[];
  warnings?: string[];
  /** Printed on a page of their own. */
  summarySections?: PackSection[];
  openingSections: PackSection[];
  goals: PackGoal[];
  closingSections: PackSection[];
}

interface ReviewPackSource {
  review: Review;
  child: Pick<Child, "firstName" | "timeZone">;
  areas: CareArea[];
  /** Names the areas that the pack covers. */
  areasLabel: string;
}

function buildListSection(title: string, paragraphs: Paragraph[], emptyText: string): PackSection {
  return { title, paragraphs: paragraphs.length > 0 ? paragraphs : [{ text: emptyText }] };
}

function buildAchievedSection({ goals, period }: Review, timeZone: string): PackSection {
  const periodStart = getStartOfDate(period.from, timeZone);
  const periodEnd = getEndOfDate(period.to, timeZone);
  const paragraphs = goals.flatMap(({ goal: { title, achievedAt } }) =>
    achievedAt && new Date(achievedAt) >= periodStart && new Date(achievedAt) < periodEnd
      ? { heading: title, text: t("review.achieved.date", { date: formatDate(achievedAt, timeZone) }) }
      : [],
  );
  return buildListSection(t("review.achieved.title"), paragraphs, t("review.achieved.empty"));
}

function buildTimeSection({ sessionTime }: Review): PackSection {
  const title = t("review.time.title");
  if (sessionTime.length === 0) return { title, paragraphs: [{ text: t("review.time.empty") }] };
  return {
    title,
    description: t("review.time.description"),
    tables: [buildAuthorTimeTable(sessionTime), buildLocationTimeTable(sessionTime)],
  };
}

function buildNextStepsSection(review: Review, timeZone: string): PackSection {
  const paragraphs = review.nextSteps.map(({ authorName, startedAt, nextSteps }) => ({
    heading: `${authorName}, ${formatDate(startedAt, timeZone)}`,
    text: nextSteps,
  }));
  return buildListSection(t("review.nextSteps.title"), paragraphs, t("review.nextSteps.empty"));
}

/** Gives no section if there are no `notes`. */
export function buildNoteSections(title: string, notes: Note[], timeZone: string): PackSection[] {
  const paragraphs = notes.map(({ authorName, occurredAt, body }) => ({
    heading: `${authorName}, ${formatDate(occurredAt, timeZone)}`,
    text: body,
  }));
  return paragraphs.length > 0 ? [{ title, paragraphs }] : [];
}

export function buildReviewPack({ review, child, areas, areasLabel }: ReviewPackSource): ReviewPack {
  const results = review.goals.map(({ progress }) => progress);
  const areaTable = buildAreaTable(results, areas);
  return {
    documentName: t("review.title"),
    title: t("review.pack.title", { name: child.firstName }),
    subtitle: t("review.pack.subtitle", {
      from: formatDate(review.period.from),
      to: formatDate(review.period.to),
      areas: areasLabel,
    }),
    openingSections: [
      areaTable.rows.length > 0
        ? { title: t("progress.areas.title"), description: t("progress.areas.note"), tables: [areaTable] }
        : { title: t("progress.areas.title"), paragraphs: [{ text: t("review.pack.noGoals") }] },
      buildAchievedSection(review, child.timeZone),
    ],
    goals: buildPackGoals(review, areas, child.timeZone),
    closingSections: [
      ...buildNoteSections(t("review.pack.wins"), review.wins, child.timeZone),
      ...buildNoteSections(t("review.pack.changes"), review.changes, child.timeZone),
      buildTimeSection(review),
      buildNextStepsSection(review, child.timeZone),
      { title: t("progress.guide.title"), paragraphs: buildReadingGuide() },
    ],
  };
}
