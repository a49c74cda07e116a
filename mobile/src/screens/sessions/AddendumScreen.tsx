import type { Goal, Session } from "@inchstones/core";
import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { FieldMessage } from "../../components/form/Field";
import { FormCheckbox, FormInput } from "../../components/form/FormFields";
import { OptionRow } from "../../components/form/OptionRow";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Page } from "../../components/Page";
import { Panel } from "../../components/Panel";
import { Section } from "../../components/Section";
import { SessionStatus } from "../../features/sessions/SessionStatus";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { formatDate } from "../../format/dates";
import { formatEntryValue } from "../../format/numbers";
import { hasKnownMeasure, useAllGoals } from "../../hooks/useAllGoals";
import { useCurrentChild } from "../../hooks/useChildren";
import { useSession } from "../../hooks/useSessions";
import { t } from "../../i18n";
import type { ScreenProps } from "../../navigation/routes";
import { useAddendumForm } from "./useAddendumForm";

function AddendumForm({ session, goals }: { session: Session; goals: Goal[] }): ReactNode {
  const { timeZone, membership } = useCurrentChild();
  const { form, submission } = useAddendumForm(session);
  const { control } = form;
  const isVoidingSession = useWatch({ control, name: "voidSession" });
  const { field: entryIdsField, fieldState: entryIdsState } = useController({
    control,
    name: "voidEntryIds",
  });
  const isAuthor = session.authorId === membership.userId;
  const checkedIds = entryIdsField.value ?? [];

  return (
    <Page
      title={t("sessions.addendum.title")}
      subtitle={t("sessions.addendum.subtitle", { date: formatDate(session.startedAt, timeZone) })}
      footer={<SubmitButton label={t("sessions.addendum.save")} submission={submission} />}
    >
      <FormInput
        control={control}
        name="body"
        label={t("sessions.fields.note")}
        hint={t("sessions.addendum.hint")}
        multiline
      />
      {!session.voided && (
        <Section title={t("sessions.addendum.voidTitle")} description={t("sessions.addendum.voidHint")}>
          <Panel>
            {session.entries.map((entry) => {
              const goal = goals.find((candidate) => candidate.id === entry.goalId);
              if (!goal || entry.voided) return null;
              return (
                <OptionRow
                  key={entry.id}
                  role="checkbox"
                  label={goal.title}
                  hint={hasKnownMeasure(goal) ? formatEntryValue(goal, entry.value) : t("common.updateApp")}
                  isChecked={isVoidingSession || checkedIds.includes(entry.id)}
                  disabled={isVoidingSession}
                  onPress={() => entryIdsField.onChange(xor(checkedIds, [entry.id]))}
                />
              );
            })}
            <FieldMessage error={entryIdsState.error?.message} />
            <FormCheckbox
              control={control}
              name="voidSession"
              label={t("sessions.addendum.whole")}
              hint={t(
                isAuthor ? "sessions.addendum.wholeHintForAuthor" : "sessions.addendum.wholeHintForOwner",
              )}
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
  const goalsQuery = useAllGoals(childId);

  if (sessionQuery.data && goalsQuery.data)
    return (
      <DraftFormBoundary>
        <AddendumForm session={sessionQuery.data} goals={goalsQuery.data.goals} />
      </DraftFormBoundary>
    );
  return (
    <Page title={t("sessions.addendum.title")}>
      <SessionStatus query={sessionQuery.data ? goalsQuery : sessionQuery} />
    </Page>
  );
}
