import type { ReactNode } from "react";
import { ChipGroup } from "../../components/Chips";
import { Field } from "../../components/form/Field";
import { usePreferences } from "../../components/preferences/PreferencesProvider";
import { SwitchCard } from "../../components/SwitchCard";
import { formatMinutes } from "../../format/numbers";
import { useHasVisits } from "../../hooks/useSchedule";
import { t } from "../../i18n";

const LEAD_MINUTES = [10, 30, 60, 120];
const DEFAULT_LEAD_MINUTES = 30;

/** Absent until the user has a timetable. */
export function VisitReminderCard({ ensurePermission }: { ensurePermission(): Promise<boolean> }): ReactNode {
  const { preferences, updatePreferences } = usePreferences();
  const leadMinutes = preferences.visitLeadMinutes;
  if (!useHasVisits() && !leadMinutes) return null;

  async function toggleReminders(isOn: boolean): Promise<void> {
    updatePreferences({
      visitLeadMinutes: isOn && (await ensurePermission()) ? DEFAULT_LEAD_MINUTES : undefined,
    });
  }

  return (
    <SwitchCard
      title={t("reminders.visit.title")}
      description={t("reminders.visit.description")}
      icon="calendar-outline"
      tone="teal"
      isOn={leadMinutes !== undefined}
      onToggle={toggleReminders}
    >
      {leadMinutes !== undefined && (
        <Field label={t("reminders.visit.lead")}>
          <ChipGroup
            label={t("reminders.visit.lead")}
            options={LEAD_MINUTES.map((value) => ({ value, label: formatMinutes(value) }))}
            value={leadMinutes}
            onChange={(visitLeadMinutes) => updatePreferences({ visitLeadMinutes })}
          />
        </Field>
      )}
    </SwitchCard>
  );
}
