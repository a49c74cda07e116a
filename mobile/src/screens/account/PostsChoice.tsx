import { type AccountDeletionInput, type AccountDeletionPreview } from "@inchstones/core";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { AppText } from "../../components/AppText";
import { Field } from "../../components/form/Field";
import { OptionRow } from "../../components/form/OptionRow";
import { Column } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { t } from "../../i18n";

const OPTIONS = [
  { keepPosts: true, labelKey: "account.posts.keep", hintKey: "account.posts.keepHint" },
  { keepPosts: false, labelKey: "account.posts.erase", hintKey: "account.posts.eraseHint" },
] as const;

interface PostsChoiceProps {
  control: Control<AccountDeletionInput, unknown, AccountDeletionInput>;
  preview: Pick<AccountDeletionPreview, "postCount" | "pinnedPostCount">;
}

export function PostsChoice({
  control,
  preview: { postCount, pinnedPostCount },
}: PostsChoiceProps): ReactNode {
  const { field, fieldState } = useController({ control, name: "keepPosts" });
  const summaryKey = pinnedPostCount > 0 ? "account.posts.pinnedSummary" : "account.posts.summary";

  return (
    <Panel>
      <Field label={t("account.posts.title")} error={fieldState.error?.message}>
        <AppText tone="neutral">{t(summaryKey, { count: postCount, pinnedCount: pinnedPostCount })}</AppText>
        <Column gap="none" role="radiogroup" aria-label={t("account.posts.title")}>
          {OPTIONS.map(({ keepPosts, labelKey, hintKey }) => (
            <OptionRow
              key={labelKey}
              role="radio"
              label={t(labelKey)}
              hint={t(hintKey)}
              isChecked={field.value === keepPosts}
              onPress={() => field.onChange(keepPosts)}
            />
          ))}
        </Column>
      </Field>
    </Panel>
  );
}
