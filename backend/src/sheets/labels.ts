import { foldSearchText, LIMITS, parseUnit, type SheetAnswers, type SheetEntry } from "@inchstones/core";
import { foldCellText } from "./cellText";
import type { Cell } from "./grid";

/** What English and Spanish headers say about their column. The first match counts. */
const LABEL_PATTERNS = {
  otherDate:
    /\b(birth|birthday|dob|nacimiento)\b|^(target|due|mastery|mastered|review|end) date$|^date (mastered|introduced|entered)$/,
  date: /^(\w+ )?(dates?|fechas?|datum)( \w+){0,3}$/,
  session: /^(session|sesion|day|dia|week|semana|visit|visita|probe|observation|occasion|sessionnum(ber)?)$/,
  childId: /^(case|caso|participante?|(child|student|client|patient|subject) id)$/,
  child:
    /^(child|student|client|learner|kid|who|patient|pupil|subject|(first |full )?name|nin[oa]( a)?|alumn[oa]|nombre|estudiante|paciente)$/,
  goal: /^(iep |target )?(goal|objective|target|skill|behaviou?r|program(me|a)?|objetivo|meta|habilidad|conducta)s?( title| description)?$/,
  area: /^((care|goal) )?(area|domain|dominio)$/,
  value:
    /^(value|score|result|data|outcome|count|rating|accuracy|percent(age)?( correct)?|valor|resultado|puntaje|puntuacion|porcentaje)$/,
  correct: /\b(correct|successes|aciertos|correct[oa]s)( trials| responses)?$/,
  total: /(^|\b)(total|attempts|opportunities|out|intentos|oportunidades)$|^(total )?(trials|tries)$/,
  unit: /^(units?|unidad(es)?)$/,
  observedMinutes: /^(observed minutes|minutos observados)$/,
  voided: /^(entered in error|registrado por error)$/,
  timeOfDay: /^((start|end) )?(time|hora)( in| out| inicio| fin)?$|^(start|end)$/,
  detail:
    /^(session )?(notes?|comments?)$|^(remarks|therapist|staff|teacher|initials|observer|scorer|logged by|location|setting|place|phase|condition|weekday|day week|timestamp|notas?|comentarios?|observaciones|terapeuta|lugar|fase)$/,
};
export type LabelRole = keyof typeof LABEL_PATTERNS;

const LABEL_ROLES = Object.keys(LABEL_PATTERNS) as LabelRole[];
const FILLER_WORDS = new Set([
  "of",
  "the",
  "s",
  "name",
  "number",
  "no",
  "num",
  "de",
  "del",
  "la",
  "nombre",
  "numero",
]);

export function findLabelRole(cell: Cell): LabelRole | undefined {
  if (cell === "#") return "session";
  const words =
    foldCellText(String(cell))
      ?.replace(/\(.*\)/, "")
      .replace("%", " percent ")
      .match(/[a-z\d]+/g) ?? [];
  const label = (words.length > 1 ? words.filter((word) => !FILLER_WORDS.has(word)) : words).join(" ");
  return LABEL_ROLES.find(
    (role) => LABEL_PATTERNS[role].test(label) || LABEL_PATTERNS[role].test(words.join(" ")),
  );
}

/** The unit of "Sitting (min)", "Minutes seated" or "% correct", but not of "Hits per hour" or "Sits for 5 minutes". */
export function findHeaderUnit(header: string): SheetEntry["unit"] {
  const text = foldSearchText(header).replace(
    /(\d[ -]?|\/ ?|'|\b(per|an?|each|every|one|por|cada|al) )([a-z]+|%)/g,
    " ",
  );
  const words = text.match(/[a-z]+|%/g) ?? [];
  return words
    .filter((word) => word.length > 1 || text.includes(`(${word})`) || word === "%")
    .filter((word) => !/^(second|segundo)$/.test(word))
    .map(parseUnit)
    .find(Boolean);
}

/** The 10 of "Asks (out of 10)" or "Asks /10", but not of "Asks in 8 out of 10". */
export function findHeaderTotal(header: string): number | undefined {
  const total = /(?<!\d.*)(?:\bout of|\bsobre|\(de|\/) ?(\d{1,3})(?: trials| tries| intentos)?\)? ?$/i.exec(
    header.slice(-LIMITS.goalTitleMax),
  )?.[1];
  return total ? Number(total) : undefined;
}

/** What the number before the colon counts, if the header says so, as in "Sitting (mm:ss)". */
export function findHeaderClock(header: string): SheetAnswers["clock"] {
  if (/\bh+:m+\b/i.test(header)) return "hours";
  return /\b(m+|min):(s+|se[cg])\b/i.test(header) ? "minutes" : undefined;
}
