import {
  canManageGoalsInArea,
  foldSearchText,
  LIMITS,
  type Goal,
  type NewGoal,
  type SheetColumn,
  type SheetPreview,
} from "@inchstones/core";
import { uniq } from "es-toolkit";
import { useMemo, useState } from "react";
import type { ChipOption } from "../../components/Chips";
import { useDevice } from "../../device/DeviceContext";
import { useCareAreas } from "../../hooks/useCareAreas";
import { useCurrentChild } from "../../hooks/useChildren";
import { t } from "../../i18n";
import { getAreaStyle } from "../../theme";
import { proposeGoal } from "./goalProposal";
import { planImport, type ColumnChoice, type ColumnPlan } from "./importPlan";
import { suggestAreaKey } from "./titleHints";

export interface ImportPlan {
  columns: ColumnPlan[];
  /** The goals that the child had before this import. */
  goals: Goal[];
  /** The new goals that get entries. The `areaKey` of each is empty until it is suggested or chosen. */
  newGoals: Goal[];
  /** The areas in which the user may add goals. */
  areaOptions: ChipOption<string>[];
  chooseForColumn(column: SheetColumn, choice: ColumnChoice): void;
  editNewGoal(goalId: string, changes: Partial<NewGoal>): void;
}

export function useImportPlan(
  preview: SheetPreview | undefined,
  storedGoals: Goal[] | undefined,
): ImportPlan {
  const { id: childId, dob, membership } = useCurrentChild();
  const { crypto } = useDevice();
  const allAreas = useCareAreas();
  const [choices, setChoices] = useState(new Map<string, ColumnChoice>());
  const [edits, setEdits] = useState<Record<string, Partial<NewGoal>>>({});
  // Every attempt sends the same ids, so a retry after a lost response adds no goal twice.
  const [goalIdsByTitle] = useState(new Map<string, string>());

  const plan = useMemo(() => {
    const areas = allAreas.filter(({ key, active }) => active && canManageGoalsInArea(membership, key));

    function buildNewGoal(title: string, entries: SheetPreview["entries"]): Goal {
      const id = goalIdsByTitle.get(foldSearchText(title)) ?? crypto.generateUuid();
      goalIdsByTitle.set(foldSearchText(title), id);
      const area = areas.length === 1 ? areas[0] : areas.find(({ key }) => key === suggestAreaKey(title));
      const validTitle =
        [...title].length < LIMITS.goalTitleMin ? t("imports.newGoal.shortTitle", { title }) : title;
      return {
        ...proposeGoal({ id, childId, title: validTitle, areaKey: area?.key ?? "" }, entries),
        ...edits[id],
      };
    }

    // After a lost response, the stored goals include the new ones.
    const newGoalIds = new Set(goalIdsByTitle.values());
    const goals = storedGoals?.filter(({ id }) => !newGoalIds.has(id)) ?? [];
    const context = { goals, dob, buildNewGoal: areas.length > 0 ? buildNewGoal : undefined };
    const columns = preview && storedGoals ? planImport(preview, choices, context) : [];
    return {
      columns,
      goals,
      newGoals: uniq(
        columns.flatMap(({ goal, choice, entries }) =>
          choice.newGoalTitle && entries.length > 0 ? goal! : [],
        ),
      ),
      areaOptions: areas.map(({ key, plainName }) => ({
        value: key,
        label: plainName,
        icon: getAreaStyle(key).icon,
      })),
    };
  }, [preview, storedGoals, choices, edits, allAreas, membership, childId, dob, crypto, goalIdsByTitle]);

  return {
    ...plan,
    chooseForColumn: ({ name }, choice) => setChoices(new Map(choices).set(name, choice)),
    editNewGoal: (goalId, changes) =>
      setEdits((current) => ({ ...current, [goalId]: { ...current[goalId], ...changes } })),
  };
}
