import {
  ALERT_FIELDS,
  TOPIC_FIELDS,
  type AboutMeFields,
  type AlertField,
  type TopicField,
} from "@inchstones/core";
import { t } from "../../i18n";

export interface AboutMeItem<Field> {
  field: Field;
  label: string;
  value: string;
}

function listFilledItems<Field extends AlertField | TopicField>(
  page: AboutMeFields,
  fields: readonly Field[],
): AboutMeItem<Field>[] {
  return fields
    .filter((field) => page[field])
    .map((field) => ({
      field,
      label: t(`aboutMe.fields.${field as AlertField | TopicField}`),
      value: page[field],
    }));
}

export function listAlerts(page: AboutMeFields): AboutMeItem<AlertField>[] {
  return listFilledItems(page, ALERT_FIELDS);
}

export function listTopics(page: AboutMeFields): AboutMeItem<TopicField>[] {
  return listFilledItems(page, TOPIC_FIELDS);
}

/** Puts a list that was typed on several lines on one, so that its height depends only on its length. */
export function joinLines(text: string): string {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join(" · ");
}
