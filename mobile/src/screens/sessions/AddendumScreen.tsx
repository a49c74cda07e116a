import type { Goal, Session } from "@inchstones/core";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { FieldMessage } from "../../components/form/Field";
import { FormCheckbox, FormInput } from "../../components/form/FormFields";
import { OptionRow } from "../../components/form/OptionRow";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { formatDate } from "../../format/dates";
import { formatGoalValue } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useGoals } from "../../hooks/useGoals";
import { useSession } from "../../hooks/useSessions";
import type { ScreenProps } from "../../navigation/routes";
import { useAddendumForm } from "./useAddendumForm";

const TITLE = "Add a note";

function AddendumForm({ session, goals }: { session: Session; goals: Goal[] }): ReactNode {
  const { timeZone, membership } = useCurrentChild();
  const { form, submission } = useAddendumForm(session);
  const { control } = form;
  const isVoidingSession = useWatch({ control, name: "voidSession" });
  const { field: entryIdsField, fieldState: entryIdsState } = useController({
    control,
    name: "voidEntryIds",
  });
  const readerText =
    session.authorId === membership.userId ? "Only you" : "Nobody in the circle, not even you,";
  const checkedIds = entryIdsField.value ?? [];

  function toggleEntry(entryId: string): void {
    const otherIds = checkedIds.filter((checkedId) => checkedId !== entryId);
    entryIdsField.onChange(checkedIds.includes(entryId) ? otherIds : [...otherIds, entryId]);
  }

  return (
    <Page
      title={TITLE}
      subtitle={`To the session of ${formatDate(session.startedAt, timeZone)}`}
      footer={<SubmitButton label="Save note" submission={submission} />}
    >
      <FormInput
        control={control}
        name="body"
        label="Note"
        hint="It's added under the original with your name and the date it is sent, and can't be changed afterwards."
        multiline
      />
      {!session.voided && (
        <Section
          title="Was anything entered in error?"
          description="Optional. What you tick stays in the record, struck through, and leaves the charts."
        >
          <Panel>
            {session.entries.map((entry) => {
              const goal = goals.find((candidate) => candidate.id === entry.goalId);
              if (!goal || entry.voided) return null;
              return (
                <OptionRow
                  key={entry.id}
                  role="checkbox"
                  label={goal.title}
                  hint={formatGoalValue(goal, entry.value)}
                  isChecked={isVoidingSession || checkedIds.includes(entry.id)}
                  disabled={isVoidingSession}
                  onPress={() => toggleEntry(entry.id)}
                />
              );
            })}
            <FieldMessage error={entryIdsState.error?.message} />
            <FormCheckbox
              control={control}
              name="voidSession"
              label="The whole session"
              hint={`For a duplicate or the wrong child. ${readerText} will be able to read its text.`}
            />
          </Panel>
        </Section>
      )}
    </Page>
  );
}

export function AddendumScreen({ route }: ScreenProps<"Addendum">): ReactNode {
  const { childId, sessionId } = route.params;
  const sessionQuery = useSession(childId, sessionId);
  const goalsQuery = useGoals(childId);

  if (sessionQuery.data && goalsQuery.data)
    return <AddendumForm session={sessionQuery.data} goals={goalsQuery.data.goals} />;
  return (
    <Page title={TITLE}>
      <QueryStatus query={sessionQuery.data ? goalsQuery : sessionQuery} />
    </Page>
  );
}
