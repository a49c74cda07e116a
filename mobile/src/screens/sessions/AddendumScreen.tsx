import { newAddendumSchema, type Goal, type NewAddendum, type Session } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { hasErrorCode } from "../../api/requestError";
import { useConfirm } from "../../components/ConfirmProvider";
import { FieldMessage } from "../../components/form/Field";
import { FormCheckbox, FormInput } from "../../components/form/FormFields";
import { OptionRow } from "../../components/form/OptionRow";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { QueryStatus } from "../../components/QueryContent";
import { Section } from "../../components/Section";
import { useDevice } from "../../device/DeviceContext";
import { formatDate } from "../../format/dates";
import { formatGoalValue } from "../../format/numbers";
import { useCurrentChild } from "../../hooks/useChildren";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useGoals } from "../../hooks/useGoals";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { useSession } from "../../hooks/useSessions";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";

const TITLE = "Add a note";

function AddendumForm({ session, goals }: { session: Session; goals: Goal[] }): ReactNode {
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentChild();
  const { generateUuid } = useDevice().crypto;
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const createAddendum = useEndpointMutation(session.childId, "createAddendum");
  // The id is kept across attempts, so a retry after a lost reply adds nothing twice.
  const [id, setId] = useState(generateUuid);
  const { form, submission } = useSchemaForm(
    newAddendumSchema,
    { body: "", voidEntryIds: [], voidSession: false },
    saveAddendum,
  );
  const { control } = form;
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const isVoidingSession = useWatch({ control, name: "voidSession" });
  const { field: entryIdsField, fieldState: entryIdsState } = useController({
    control,
    name: "voidEntryIds",
  });
  const checkedIds = entryIdsField.value ?? [];

  function toggleEntry(entryId: string): void {
    const otherIds = checkedIds.filter((checkedId) => checkedId !== entryId);
    entryIdsField.onChange(checkedIds.includes(entryId) ? otherIds : [...otherIds, entryId]);
  }

  async function saveAddendum(values: NewAddendum): Promise<void> {
    const voidEntryIds = values.voidSession ? [] : values.voidEntryIds;
    if (values.voidSession || voidEntryIds.length > 0) {
      const isConfirmed = await requestConfirmation({
        title: "Mark as entered in error?",
        message:
          "What you ticked will be struck through and left out of charts and totals. This can't be undone.",
        confirmLabel: "Mark and save",
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    try {
      await createAddendum.mutateAsync({ params: { id: session.id }, body: { ...values, id, voidEntryIds } });
    } catch (error) {
      if (hasErrorCode(error, "conflict")) setId(generateUuid());
      throw error;
    }
    disableGuard();
    navigation.goBack();
  }

  return (
    <Page
      title={TITLE}
      subtitle={`To the session of ${formatDate(session.startedAt, timeZone)}`}
      footer={<SubmitButton label="Save note" submission={submission} />}
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="You'll need a connection to save this note."
        />
      )}
      <FormInput
        control={control}
        name="body"
        label="Note"
        hint="It's added under the original with your name and today's date, and can't be changed afterwards."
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
              hint="For a duplicate or the wrong child. Only its author will still see its text."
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
