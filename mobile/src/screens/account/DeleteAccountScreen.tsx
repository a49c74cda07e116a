import {
  accountDeletionSchema,
  encodeMessage,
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
import { useEndpointQuery } from "../../hooks/useEndpoint";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useUnsentCount } from "../../hooks/useSessionQueue";
import { t } from "../../i18n";
import { OwnedChildCard, SoleAdminOrgCard } from "./HandoverCards";
import { PostsChoice } from "./PostsChoice";

const postsChoiceSchema = accountDeletionSchema.refine(({ keepPosts }) => keepPosts !== undefined, {
  path: ["keepPosts"],
  error: encodeMessage("account.posts.required"),
});

function Consequences(): ReactNode {
  const unsentCount = useUnsentCount();
  return (
    <RowGroup>
      <ItemRow
        icon="log-out-outline"
        tone="neutral"
        title={t("account.deletion.nowTitle")}
        subtitle={t("account.deletion.nowMessage")}
      />
      {unsentCount > 0 && (
        <ItemRow
          icon="cloud-offline-outline"
          tone="danger"
          title={t("account.deletion.unsentTitle", { count: unsentCount })}
          subtitle={t("account.deletion.unsentMessage")}
        />
      )}
      <ItemRow
        icon="time-outline"
        tone="neutral"
        title={t("account.deletion.laterTitle", { days: PURGE_DELAY_DAYS })}
        subtitle={t("account.deletion.laterMessage")}
      />
      <ItemRow
        icon="document-text-outline"
        tone="neutral"
        title={t("account.deletion.keptTitle")}
        subtitle={t("account.deletion.keptMessage")}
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
        <Section title={t("account.deletion.choices")}>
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
        label={t("account.deletion.confirmation", { word: t("labels.deletionWord") })}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton label={t("account.deletion.submit")} tone="danger" submission={submission} />
    </>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const previewQuery = useEndpointQuery(null, "previewAccountDeletion", {});
  return (
    <Page title={t("account.deletion.title")}>
      <Consequences />
      <QueryContent query={previewQuery}>{(preview) => <DeletionForm preview={preview} />}</QueryContent>
    </Page>
  );
}
