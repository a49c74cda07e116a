import { FORMER_MEMBER_NAME, type AccountDeletionInput, type AccountDeletionPreview } from "@inchstones/core";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { AppText } from "../../components/AppText";
import { Field } from "../../components/form/Field";
import { OptionRow } from "../../components/form/OptionRow";
import { Column } from "../../components/Layout";
import { Panel } from "../../components/Panel";
import { formatCount } from "../../format/numbers";

const LABEL = "Your posts";

const OPTIONS = [
  { keepPosts: true, label: "Leave my posts", hint: `They stay on the board, by “${FORMER_MEMBER_NAME}”.` },
  {
    keepPosts: false,
    label: "Erase my posts",
    hint: "They go with your account, pinned ones too. Other people's replies stay.",
  },
];

interface PostsChoiceProps {
  control: Control<AccountDeletionInput, unknown, AccountDeletionInput>;
  preview: Pick<AccountDeletionPreview, "postCount" | "pinnedPostCount">;
}

export function PostsChoice({
  control,
  preview: { postCount, pinnedPostCount },
}: PostsChoiceProps): ReactNode {
  const { field, fieldState } = useController({ control, name: "keepPosts" });
  const pinnedText = pinnedPostCount > 0 ? ` (${pinnedPostCount} pinned)` : "";

  return (
    <Panel>
      <Field label={LABEL} error={fieldState.error?.message}>
        <AppText tone="neutral">
          You have {formatCount(postCount, "post")}
          {pinnedText} in circles that carry on without you.
        </AppText>
        <Column gap="none" role="radiogroup" aria-label={LABEL}>
          {OPTIONS.map(({ keepPosts, label, hint }) => (
            <OptionRow
              key={label}
              role="radio"
              label={label}
              hint={hint}
              isChecked={field.value === keepPosts}
              onPress={() => field.onChange(keepPosts)}
            />
          ))}
        </Column>
      </Field>
    </Panel>
  );
}
