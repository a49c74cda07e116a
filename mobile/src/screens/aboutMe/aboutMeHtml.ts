import type { AboutMeFields, Child } from "@inchstones/core";
import { sumBy } from "es-toolkit";
import { joinLines, listAlerts, listTopics } from "../../features/aboutMe/aboutMeText";
import { formatAge, formatDate } from "../../format/dates";
import { markup, renderDocument, type Markup } from "../../format/markup";
import { t } from "../../i18n";

/** The largest type at which text of a given width, from `estimateWidth`, fits one sheet of A4 or Letter. */
const TYPE_SIZES = [
  { maxWidth: 900, points: 12 },
  { maxWidth: 1700, points: 11 },
  { maxWidth: 2100, points: 10 },
  { maxWidth: 2600, points: 9 },
];
const SMALLEST_TYPE_POINTS = 8;

// Sizes are in em, so that the whole page follows the body's type size.
const STYLESHEET = markup`
  @page { margin: 16mm; }
  body { margin: 0; color: #2a2324; background: #fff; overflow-wrap: anywhere; line-height: 1.3;
    font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 2.2em; line-height: 1.15; color: #7a3e48; }
  h2 { font-size: 1.15em; margin-bottom: 0.15em; color: #7a3e48; break-after: avoid; }
  section { margin-top: 0.8em; padding-top: 0.6em; border-top: 0.75pt solid #cfc3be; }
  .safety { padding: 0.7em 1em; border: 2pt solid #b42318; border-radius: 10pt; }
  .safety h2 { color: #b42318; }
  .safety p + p { margin-top: 0.3em; }
  .safety + section { border-top: none; padding-top: 0.2em; }
  .contacts { display: grid; grid-template-columns: 1fr 1fr; gap: 0.3em 1em; }
  .detail { color: #64585a; }
`;

export interface PrintedPage {
  child: Pick<Child, "firstName" | "dob" | "timeZone">;
  page: AboutMeFields & { updatedAt?: string };
  /** The child's notes, or the empty string to leave them out. */
  notes: string;
}

/** In average lower-case letters. Capitals and other scripts count double, which is the most that they take. */
function estimateWidth({ child, page, notes }: PrintedPage): number {
  const texts = [
    ...[...listAlerts(page), ...listTopics(page)].map(({ value }) => joinLines(value)),
    ...page.contacts.map(({ name, phone }) => name + phone),
    joinLines(notes),
    // The heading's type has about five times the area.
    child.firstName.repeat(5),
  ];
  return sumBy(Array.from(texts.join("")), (character) =>
    /[\p{Lu}\u0250-\u{10ffff}]/u.test(character) ? 2 : 1,
  );
}

function findTypeSize(printedPage: PrintedPage): number | undefined {
  const width = estimateWidth(printedPage);
  return TYPE_SIZES.find(({ maxWidth }) => width <= maxWidth)?.points;
}

/** The page's own fields always fit, in the smallest type if need be. The child's notes can be far longer. */
export function hasRoomForNotes(printedPage: PrintedPage): boolean {
  return findTypeSize(printedPage) !== undefined;
}

function renderSection(title: string, text: string): Markup {
  return markup`<section><h2>${title}</h2><p dir="auto">${joinLines(text)}</p></section>`;
}

function renderAlerts(page: AboutMeFields): Markup | false {
  const alerts = listAlerts(page).map(
    ({ label, value }) => markup`<p><strong>${label}:</strong> <bdi>${joinLines(value)}</bdi></p>`,
  );
  return (
    alerts.length > 0 &&
    markup`<section class="safety"><h2>${t("aboutMe.safety.heading")}</h2>${alerts}</section>`
  );
}

function renderContacts({ contacts }: AboutMeFields): Markup | false {
  const rows = contacts.map(
    ({ name, phone }) => markup`<p><bdi>${name}</bdi><br><strong dir="ltr">${phone}</strong></p>`,
  );
  return (
    rows.length > 0 &&
    markup`<section><h2>${t("aboutMe.fields.contacts")}</h2><div class="contacts">${rows}</div></section>`
  );
}

export function renderAboutMeHtml(printedPage: PrintedPage): string {
  const { child, page, notes } = printedPage;
  // Notes that run on to further pages do not shrink the first.
  const points =
    findTypeSize(printedPage) ?? findTypeSize({ ...printedPage, notes: "" }) ?? SMALLEST_TYPE_POINTS;
  const details = [
    child.dob && formatAge(child.dob, child.timeZone),
    page.updatedAt && t("aboutMe.updated", { date: formatDate(page.updatedAt, child.timeZone) }),
  ];
  return renderDocument({
    title: t("aboutMe.title"),
    stylesheet: markup`${STYLESHEET} body { font-size: ${points}pt; }`,
    body: markup`
      <h1>${t("aboutMe.greeting", { name: child.firstName })}</h1>
      <p class="detail">${details.filter(Boolean).join(" · ")}</p>
      ${renderAlerts(page)}
      ${listTopics(page).map(({ label, value }) => renderSection(label, value))}
      ${renderContacts(page)}
      ${notes && renderSection(t("aboutMe.notes.title"), notes)}`,
  });
}
