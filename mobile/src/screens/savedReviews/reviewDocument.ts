import {
  describeAreaScope,
  getLastCoveredDate,
  listTranslations,
  localizeCareArea,
  MEASURES,
  type CareArea,
  type Goal,
  type ReviewComment,
  type ReviewCommentKind,
  type SavedReview,
  type Signature,
} from "@inchstones/core";
import { buildPackGoals } from "../../features/pack/packGoals";
import { buildNoteSections, type PackSection, type ReviewPack } from "../../features/pack/reviewPack";
import type { Paragraph } from "../../features/progress/ParagraphList";
import { buildReadingGuide } from "../../features/progress/readingGuide";
import { formatDate } from "../../format/dates";
import { formatGoalValue, formatNumber } from "../../format/numbers";
import { getLanguage, t } from "../../i18n";
import { buildSummarySections } from "./summarySections";
import { listReviewTags } from "./verdictTags";

export function formatSignature({ authorName, profession }: Signature): string {
  return [authorName, profession].filter(Boolean).join(", ");
}

/** The server names a purged author in the app's language, which may not be the document's. */
function translateFormerMembers(review: SavedReview): SavedReview {
  const formerNames = listTranslations("labels.formerMember");
  const translateName = <Item extends { authorName: string }>(item: Item): Item =>
    formerNames.includes(item.authorName) ? { ...item, authorName: t("labels.formerMember") } : item;
  return {
    ...review,
    issuerName: review.issuerName && translateName({ authorName: review.issuerName }).authorName,
    team: review.team.map(translateName),
    comments: review.comments.map(translateName),
    sessionTime: review.sessionTime.map(translateName),
    wins: review.wins.map(translateName),
    changes: review.changes.map(translateName),
    goals: review.goals.map(({ goal, progress }) => ({
      goal,
      progress: { ...progress, authorAverages: progress.authorAverages.map(translateName) },
    })),
  };
}

function buildCommentParagraph(comment: ReviewComment): Paragraph {
  return {
    heading: comment.kind === "family" ? comment.authorName : formatSignature(comment),
    text: comment.body,
  };
}

/** Gives no section if nobody has written a comment of `kind`. */
function buildCommentSections(
  { comments }: SavedReview,
  kind: Exclude<ReviewCommentKind, "goal">,
): PackSection[] {
  const paragraphs = comments.filter((comment) => comment.kind === kind).map(buildCommentParagraph);
  return paragraphs.length > 0 ? [{ title: t(`reviews.comments.kind.${kind}`), paragraphs }] : [];
}

function describeStepsAndLevels(goal: Goal): string[] {
  const { min } = MEASURES[goal.measureType];
  const lists = {
    steps: goal.steps.map((step, index) => `${formatNumber(index + 1)}. ${step}`),
    levels: goal.ratingLabels.flatMap((label, index) =>
      label ? `${label} (${formatGoalValue(goal, min + index)})` : [],
    ),
  };
  return (["steps", "levels"] as const)
    .filter((name) => lists[name].length > 0)
    .map((name) =>
      t("common.labeledValue", { label: t(`reviews.document.${name}`), value: lists[name].join(" · ") }),
    );
}

function listFacts({ child, issuedAt, issuerName }: SavedReview, timeZone: string): string[] {
  const status = issuedAt
    ? t("reviews.document.issued", { date: formatDate(issuedAt, timeZone), name: issuerName ?? "" })
    : t("reviews.document.draft");
  return child.dob ? [t("reviews.document.born", { date: formatDate(child.dob) }), status] : [status];
}

function listWarnings(review: SavedReview, timeZone: string): string[] {
  const { to, unreadable, isFlagged, isPartial } = review;
  const lastDate = getLastCoveredDate(review, timeZone);
  return [
    ...(lastDate < to ? [t("reviews.document.issuedEarly", { date: formatDate(lastDate) })] : []),
    ...(unreadable ? [t("reviews.document.unreadable")] : []),
    ...(isFlagged ? [t("reviews.document.flagged")] : []),
    ...(isPartial ? [t("reviews.document.partial")] : []),
  ];
}

/** The view model behind a saved review's preview, print and text. */
export function buildReviewDocument(
  source: SavedReview,
  careAreas: CareArea[],
  timeZone: string,
): ReviewPack {
  const review = translateFormerMembers(source);
  const { from, to, comments } = review;
  const areas = careAreas.map((area) => localizeCareArea(area, getLanguage()));
  const goals = buildPackGoals({ goals: review.goals, period: { from, to } }, areas, timeZone).map(
    (goal) => ({
      ...goal,
      tags: listReviewTags(goal.chart, review.flaggedGoalIds.includes(goal.id)),
      wording: [...goal.wording, ...describeStepsAndLevels(goal.chart.goal)],
      comments: comments.filter(({ goalId }) => goalId === goal.id).map(buildCommentParagraph),
    }),
  );

  return {
    documentName: t("reviews.screen.title"),
    title: t("reviews.document.title", { name: review.child.firstName }),
    subtitle: t("review.pack.subtitle", {
      from: formatDate(from),
      to: formatDate(to),
      areas: describeAreaScope(review.areaKeys, areas, t),
    }),
    facts: listFacts(review, timeZone),
    warnings: listWarnings(review, timeZone),
    summarySections: buildSummarySections(review, goals),
    openingSections: [
      ...buildCommentSections(review, "family"),
      ...buildNoteSections(t("review.pack.wins"), review.wins, timeZone),
    ],
    goals,
    closingSections: [
      ...buildCommentSections(review, "barriers"),
      ...buildCommentSections(review, "recommendations"),
      ...buildNoteSections(t("review.pack.changes"), review.changes, timeZone),
      { title: t("progress.guide.title"), paragraphs: buildReadingGuide() },
    ],
  };
}
