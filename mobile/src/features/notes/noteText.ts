import {
  describeAreaScope,
  type AudienceChoice,
  type CareArea,
  type Incident,
  type NoteFields,
} from "@inchstones/core";
import { formatMinutes } from "../../format/numbers";
import { t } from "../../i18n";

export interface IncidentDetail {
  label: string;
  value: string;
}

/** Leaves out what was not chosen. */
export function listIncidentDetails(incident: Incident | null): IncidentDetail[] {
  if (!incident) return [];
  const { antecedents, behaviours, consequences, durationMin, place } = incident;
  const values: Record<keyof Incident, string> = {
    antecedents: antecedents.map((key) => t(`notes.antecedent.${key}`)).join(", "),
    behaviours: behaviours.map((key) => t(`notes.behaviour.${key}`)).join(", "),
    consequences: consequences.map((key) => t(`notes.consequence.${key}`)).join(", "),
    durationMin: durationMin ? formatMinutes(durationMin) : "",
    place: place ? t(`notes.place.${place}`) : "",
  };
  return (Object.keys(values) as (keyof Incident)[])
    .filter((field) => values[field])
    .map((field) => ({ label: t(`notes.incident.${field}`), value: values[field] }));
}

export function formatIncident(incident: Incident | null): string {
  return listIncidentDetails(incident)
    .map((detail) => t("common.labeledValue", { ...detail }))
    .join("\n");
}

export function formatNoteText({ kind, body, incident }: NoteFields): string {
  return [body.trim(), kind === "incident" && formatIncident(incident)].filter(Boolean).join("\n");
}

export function formatAudience({ audience, areaKey }: AudienceChoice, areas: CareArea[]): string {
  if (audience !== "area" || !areaKey) return t(`notes.audience.${audience}`);
  return t("notes.audience.namedArea", { area: describeAreaScope([areaKey], areas, t) });
}
