import { describeAreaScope, type Access, type AccessEvent, type CareArea } from "@inchstones/core";
import { formatDate } from "../../format/dates";
import { t } from "../../i18n";

export function describeAccess(access: Access, areaScope: string[], areas: CareArea[]): string {
  const areasText = t("circle.access.sees", { areas: describeAreaScope(areaScope, areas, t) });
  return [t(`circle.access.description.${access}`), areasText].join(" ");
}

export function describeEndDate(endsOn: string | null): string {
  return endsOn ? t("security.endDate.until", { date: formatDate(endsOn) }) : t("security.endDate.none");
}

/** A sentence about `event`, addressed to the user with `readerId`. */
export function describeAccessEvent(event: AccessEvent, readerId: string): string {
  const perspective = event.actorId === readerId ? "own" : "other";
  const { role, endsOn } = event.details;
  const names = {
    actor: event.displayName,
    subject: event.subjectName ?? t("circle.history.formerMember"),
    org: event.orgName ?? t("circle.history.unknownOrg"),
  };
  if (event.type === "member-removed" && endsOn)
    return t("security.endDate.event", { ...names, date: formatDate(endsOn) });
  if (event.type === "member-joined" && role && role !== "owner")
    return t(`circle.events.${perspective}.joinedAs.${role}`, names);
  return t(`circle.events.${perspective}.${event.type}`, names);
}

/** The access that `event` resulted in, if it granted or changed any. */
export function describeAccessEventDetails({ details }: AccessEvent, areas: CareArea[]): string | undefined {
  if (!details.areaScope) return undefined;
  if (!details.access)
    return t("circle.access.shared", { areas: describeAreaScope(details.areaScope, areas, t) });
  const accessText = describeAccess(details.access, details.areaScope, areas);
  return details.endsOn === undefined
    ? accessText
    : [describeEndDate(details.endsOn), accessText].join(" · ");
}
