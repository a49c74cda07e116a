import { resolveSessionCredit } from "@inchstones/core";
import type { ReactNode } from "react";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { buildCreditRequest, listOrgChoices, type StoredSession } from "../../features/sessionDraft/credit";
import type { SessionDraft, UpdateDraft } from "../../features/sessionDraft/draftSchema";
import { getOrgName } from "../../features/sessions/sessionLabels";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";

interface OrgFieldProps extends Pick<SessionDraft, "startedAt" | "orgId" | "isOrgChosen"> {
  storedSession: StoredSession | undefined;
  error: string | undefined;
  updateDraft: UpdateDraft;
}

/** Names the organisation that is credited. Renders nothing for an author who has none to choose. */
export function OrgField({ storedSession, error, updateDraft, ...fields }: OrgFieldProps): ReactNode {
  const child = useCurrentChild();
  const orgIds = listOrgChoices(child, fields.startedAt, storedSession?.orgId);
  const credit = resolveSessionCredit(child, buildCreditRequest(fields, child), storedSession);
  const creditedOrgId = "orgId" in credit ? credit.orgId : undefined;
  if (orgIds.length === 0 && creditedOrgId === null) return null;

  return (
    <Field label={t("sessions.fields.org")} hint={t("logSession.setting.orgHint")} error={error}>
      <ChipGroup
        label={t("sessions.fields.org")}
        options={[...orgIds, null].map((value) => ({ value, label: getOrgName(child, value) }))}
        value={creditedOrgId}
        onChange={(orgId) => updateDraft((draft) => ({ ...draft, orgId, isOrgChosen: true }))}
      />
    </Field>
  );
}
