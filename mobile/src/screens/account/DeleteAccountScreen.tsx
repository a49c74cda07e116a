import {
  accountDeletionSchema,
  DELETION_CONFIRMATION,
  PURGE_DELAY_DAYS,
  type AccountDeletionPreview,
} from "@inchstones/core";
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
import { PostsChoice } from "./PostsChoice";

const postsChoiceSchema = accountDeletionSchema.refine(({ keepPosts }) => keepPosts !== undefined, {
  path: ["keepPosts"],
  error: "Choose what happens to your posts.",
});

function Consequences(): ReactNode {
  const unsentCount = useUnsentCount();
  return (
    <RowGroup>
      <ItemRow
        icon="log-out-outline"
        tone="neutral"
        title="Straight away"
        subtitle="You are signed out everywhere and lose access to every circle and organisation. Your invites end, and the circles you own are hidden from everyone. We tell their members, and the owners of your other circles."
      />
      {unsentCount > 0 && (
        <ItemRow
          icon="cloud-offline-outline"
          tone="danger"
          title={`${formatCount(unsentCount, "unsent item")} will be lost`}
          subtitle="Everything of yours on this phone is erased."
        />
      )}
      <ItemRow
        icon="time-outline"
        tone="neutral"
        title={`After ${PURGE_DELAY_DAYS} days`}
        subtitle="Your account and the records you own are erased for good. Until then, you can cancel by signing in with an email link. That brings your access back, unless someone has removed you."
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

function DeletionForm({ preview }: { preview: AccountDeletionPreview }): ReactNode {
  const { children, orgs, postCount } = preview;
  const { client, wipeAccount } = useAccount();
  const { form, submission } = useSchemaForm(
    postCount > 0 ? postsChoiceSchema : accountDeletionSchema,
    { keepPosts: undefined, confirmation: "" },
    async (body) => {
      await client.callEndpoint("deleteAccount", { body });
      await wipeAccount();
    },
  );

  return (
    <>
      {children.length + orgs.length + postCount > 0 && (
        <Section title="Before you go">
          {children.map((child) => (
            <OwnedChildCard key={child.id} child={child} />
          ))}
          {orgs.map((org) => (
            <SoleAdminOrgCard key={org.id} org={org} />
          ))}
          {postCount > 0 && <PostsChoice control={form.control} preview={preview} />}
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
  );
}

export function DeleteAccountScreen(): ReactNode {
  const previewQuery = useEndpointQuery(null, "previewAccountDeletion", {});
  return (
    <Page title="Delete account">
      <Consequences />
      <QueryContent query={previewQuery}>{(preview) => <DeletionForm preview={preview} />}</QueryContent>
    </Page>
  );
}
