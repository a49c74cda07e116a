import {
  canChangeGoalArea,
  GOAL_SCALE_FIELDS,
  isAreaInScope,
  type Goal,
  type NewGoal,
} from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useConfirm } from "../../components/ConfirmProvider";
import { FormChips, FormDate, FormInput } from "../../components/form/FormFields";
import { SubmitButton } from "../../components/form/SubmitButton";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { FoldedFields } from "../../features/goals/FoldedFields";
import {
  buildDefaultValues,
  buildNextStageValues,
  goalFormSchema,
  isDirectionAmbiguous,
  listSaveConfirmations,
} from "../../features/goals/goalForm";
import { LevelFields } from "../../features/goals/LevelFields";
import { MeasureFields } from "../../features/goals/MeasureFields";
import { UnavailableGoalPage } from "../../features/goals/UnavailableGoalPage";
import { useSaveGoal } from "../../features/goals/useSaveGoal";
import { DraftFormBoundary } from "../../features/sync/DraftFormBoundary";
import { DraftNotice } from "../../features/sync/DraftNotice";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { useCreateRecord } from "../../hooks/useCreateRecord";
import { useDraftedForm } from "../../hooks/useDraftedForm";
import { useEndpointMutation } from "../../hooks/useEndpoint";
import { useAddToGoalList, useGoals } from "../../hooks/useGoals";
import { useServerClock } from "../../hooks/useServerClock";
import { t } from "../../i18n";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { getAreaStyle } from "../../theme";
import { ExamplePicker } from "./ExamplePicker";
import { GoalCopyPicker } from "./GoalCopyPicker";
import { SuccessRuleField } from "./SuccessRuleField";
import { useNextStageConfirmation } from "./useNextStageConfirmation";

function getAreaHint(goal: Goal | undefined, clinicalTerm: string | undefined): string {
  if (goal?.hasEntries) return t("goals.editor.fixedAreaHint");
  if (goal?.hasOthersRecords) return t("goals.errors.moveOwnerOnly");
  return clinicalTerm
    ? t("goals.editor.clinicalTermHint", { term: clinicalTerm })
    : t("goals.editor.areaHint");
}

interface GoalEditorProps {
  goal?: Goal;
  previousGoal?: Goal;
  goals: Goal[];
}

function GoalEditor({ goal, previousGoal, goals }: GoalEditorProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: childId, membership, timeZone } = useCurrentChild();
  const getServerTime = useServerClock();
  const addToGoalList = useAddToGoalList();
  const requestConfirmation = useConfirm();
  const confirmNextStage = useNextStageConfirmation();
  const createGoal = useEndpointMutation(childId, "createGoal");
  const createRecord = useCreateRecord();
  const patchGoal = useEndpointMutation(childId, "updateGoal");
  const updateGoal = useSaveGoal(childId);
  const [showsAllOptions, setShowsAllOptions] = useState(false);

  const areas = useCareAreas();
  const areaOptions = areas
    .filter(({ key, active }) => key === goal?.areaKey || (active && isAreaInScope(membership, key)))
    .map(({ key, plainName }) => ({ value: key, label: plainName, icon: getAreaStyle(key).icon }));
  const onlyAreaOption = areaOptions.length === 1 ? areaOptions[0] : undefined;
  const {
    form,
    submission,
    original,
    draft,
    newRecordId: newGoalId,
  } = useDraftedForm({
    kind: previousGoal ? "nextStage" : "goal",
    childId,
    recordId: (previousGoal ?? goal)?.id,
    schema: goalFormSchema,
    saved: goal,
    buildValues: (saved) =>
      previousGoal
        ? buildNextStageValues(previousGoal)
        : buildDefaultValues(saved, onlyAreaOption?.value ?? ""),
    textFields: ["title", "description", "ratingLabels", "steps"],
    linkedFields: GOAL_SCALE_FIELDS,
    onSubmit: saveGoal,
  });

  async function addGoal(values: NewGoal): Promise<Goal> {
    const creation = {
      params: { id: childId },
      body: { ...values, id: newGoalId, previousGoalId: previousGoal?.id },
    };
    const created = await createRecord({
      values,
      sendCreation: async () => (await createGoal.mutateAsync(creation)).goal,
      sendChanges: (body) => patchGoal.mutateAsync({ params: { id: newGoalId }, body }),
    });
    addToGoalList(created);
    return created;
  }

  async function saveGoal(values: NewGoal): Promise<void> {
    if (isDirectionAmbiguous(values) && form.getValues("staysAtOrBelow") === undefined) {
      form.setError("staysAtOrBelow", { message: t("goals.editor.directionRequired") });
      return;
    }
    for (const confirmation of listSaveConfirmations(values, original, { now: getServerTime(), timeZone })) {
      if (!(await requestConfirmation(confirmation))) return;
    }
    if (previousGoal && !(await confirmNextStage(previousGoal, newGoalId))) return;
    const saved = original ? (await updateGoal(original, values)).goal : await addGoal(values);
    await draft.closeDraft();
    navigation.popTo("Goals", { childId, status: saved.status });
  }

  const [areaKey, successRule, targetDate] = useWatch({
    control: form.control,
    name: ["areaKey", "successRule", "targetDate"],
  });
  const clinicalTerm = areas.find((area) => area.key === areaKey)?.clinicalTerm;
  const isAreaFixed = goal && (goal.hasOthersRecords || !canChangeGoalArea(membership, goal));

  return (
    <Page
      title={original ? t("goals.editor.editTitle") : t("goals.editor.newTitle")}
      footer={<SubmitButton label={t("goals.editor.save")} submission={submission} />}
    >
      <DraftNotice draft={draft} savedRecords={goals} />
      {previousGoal && (
        <Notice
          icon="trending-up"
          title={t("goals.stages.editorTitle")}
          message={t("goals.stages.editorMessage", { title: previousGoal.title })}
        />
      )}
      <FormChips
        control={form.control}
        name="areaKey"
        label={t("goals.fields.area")}
        options={areaOptions}
        disabled={isAreaFixed}
        hint={getAreaHint(goal, clinicalTerm)}
      />
      {!original && !previousGoal && <ExamplePicker form={form} />}
      {!original && !previousGoal && <GoalCopyPicker form={form} />}
      <FormInput
        control={form.control}
        name="title"
        label={t("goals.fields.title")}
        hint={t("goals.editor.titleHint")}
      />
      <FormInput
        control={form.control}
        name="description"
        label={t("goals.editor.description")}
        hint={t("goals.editor.descriptionHint")}
        multiline
      />

      <MeasureFields
        form={form}
        original={original}
        showsAllOptions={showsAllOptions}
        onShowAllOptions={() => setShowsAllOptions(true)}
      />
      <LevelFields form={form} />
      <FoldedFields isOpen={showsAllOptions || Boolean(successRule)}>
        <SuccessRuleField form={form} goalId={original?.id} />
      </FoldedFields>
      <FoldedFields isOpen={showsAllOptions || Boolean(targetDate)}>
        <FormDate control={form.control} name="targetDate" label={t("goals.editor.targetDate")} />
      </FoldedFields>
    </Page>
  );
}

export function GoalEditorScreen({ route }: ScreenProps<"GoalEditor">): ReactNode {
  const { childId, goalId, previousGoalId } = route.params;
  const query = useGoals(childId);
  const goals = query.data?.goals ?? [];
  const goal = goals.find(({ id }) => id === goalId);
  const previousGoal = goals.find(({ id }) => id === previousGoalId);
  if ((goalId && !goal) || (previousGoalId && !previousGoal))
    return <UnavailableGoalPage goalsQuery={query} />;
  return (
    <DraftFormBoundary>
      <GoalEditor goal={goal} previousGoal={previousGoal} goals={goals} />
    </DraftFormBoundary>
  );
}
