import { accountDeletionSchema, DELETION_CONFIRMATION, PURGE_DELAY_DAYS } from "@inchstones/core";
import type { ReactNode } from "react";
import { useAccount } from "../../auth/AccountProvider";
import { FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { ItemRow } from "../../components/ItemRow";
import { Page } from "../../components/Page";
import { RowGroup } from "../../components/Panel";
import { QueryContent } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { formatCount } from "../../format/numbers";
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useUnsentCount } from "../../hooks/useSessionQueue";
import { OwnedChildCard, SoleAdminOrgCard } from "./HandoverCards";

function Consequences(): ReactNode {
  const unsentCount = useUnsentCount();
  return (
    <RowGroup>
      <ItemRow
        icon="log-out-outline"
        tone="neutral"
        title="Straight away"
        subtitle="You are signed out everywhere and leave every circle and organisation. Your invites end, and children you own are hidden from everyone."
      />
      {unsentCount > 0 && (
        <ItemRow
          icon="cloud-offline-outline"
          tone="danger"
          title={`${formatCount(unsentCount, "unsent session")} will be lost`}
          subtitle="Everything of yours on this phone is erased."
        />
      )}
      <ItemRow
        icon="time-outline"
        tone="neutral"
        title={`After ${PURGE_DELAY_DAYS} days`}
        subtitle="Your account, your posts and the children you own are erased for good. Until then, you can cancel by signing in with an email link."
      />
      <ItemRow
        icon="document-text-outline"
        tone="neutral"
        title="What stays"
        subtitle="Sessions you wrote for other families stay with them, by “Former member”. An organisation keeps the therapist, date, length and place of sessions it delivered."
      />
    </RowGroup>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { client, wipeAccount } = useAccount();
  const preview = useEndpointQuery(null, "previewAccountDeletion", {});
  const { form, submission } = useSchemaForm(accountDeletionSchema, { confirmation: "" }, async (body) => {
    await client.callEndpoint("deleteAccount", { body });
    await wipeAccount();
  });

  return (
    <Page title="Delete account">
      <Consequences />
      <QueryContent query={preview}>
        {({ children, orgs }) => (
          <>
            {children.length + orgs.length > 0 && (
              <Section title="Before you go">
                {children.map((child) => (
                  <OwnedChildCard key={child.id} child={child} />
                ))}
                {orgs.map((org) => (
                  <SoleAdminOrgCard key={org.id} org={org} />
                ))}
              </Section>
            )}
            <FormInput
              control={form.control}
              name="confirmation"
              label={`Type ${DELETION_CONFIRMATION} to go ahead`}
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <SubmitButton label="Delete my account" tone="danger" submission={submission} />
          </>
        )}
      </QueryContent>
    </Page>
  );
}
