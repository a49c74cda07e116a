import type { Reminder } from "@inchstones/core";
import type { ReactNode } from "react";
import { ActionButton } from "../../components/ActionButton";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/Notice";
import { Page } from "../../components/Page";
import { QueryContent } from "../../components/QueryContent";
import { useDevice } from "../../device/DeviceContext";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import { useReminderEditor, useReminders } from "../../hooks/useReminders";
import { t } from "../../i18n";
import { ReminderCard } from "./ReminderCard";
import { VisitReminderCard } from "./VisitReminderCard";

/** The reminders that this phone shows itself, which share one permission. */
function LocalReminderCards({ stored }: { stored: Reminder }): ReactNode {
  const { openSystemSettings, announceMessage } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  const editor = useReminderEditor(stored);

  async function ensurePermission(): Promise<boolean> {
    const isGranted = (await requestPermission()) === "granted";
    if (!isGranted) announceMessage(t("reminders.permissionDenied"));
    return isGranted;
  }

  async function toggleReminder(enabled: boolean): Promise<void> {
    if (!enabled || (await ensurePermission())) editor.updateReminder({ enabled });
  }

  return (
    <>
      <ReminderCard
        title={t("reminders.session.title")}
        description={t("reminders.session.description")}
        icon="create-outline"
        tone="orange"
        editor={editor}
        onToggle={toggleReminder}
      >
        {permission === "denied" && (
          <Notice tone="neutral" icon="notifications-off-outline" message={t("reminders.permissionDenied")}>
            <ActionButton
              label={t("common.openSettings")}
              icon="settings-outline"
              variant="plain"
              onPress={openSystemSettings}
            />
          </Notice>
        )}
      </ReminderCard>
      <VisitReminderCard ensurePermission={ensurePermission} />
    </>
  );
}

/** Digests come from the server by email, so they need no notification permission. */
function BoardDigestCard({ stored }: { stored: Reminder }): ReactNode {
  const editor = useReminderEditor(stored);
  return (
    <ReminderCard
      title={t("reminders.digest.title")}
      description={t("reminders.digest.description")}
      icon="chatbubbles-outline"
      tone="blue"
      editor={editor}
      onToggle={(enabled) => editor.updateReminder({ enabled })}
    />
  );
}

export function RemindersScreen(): ReactNode {
  const query = useReminders();
  return (
    <Page title={t("reminders.title")} subtitle={t("reminders.subtitle")}>
      <QueryContent query={query}>
        {(reminders) =>
          reminders.map((reminder) =>
            reminder.type === "sessionLog" ? (
              <LocalReminderCards key={reminder.type} stored={reminder} />
            ) : (
              <BoardDigestCard key={reminder.type} stored={reminder} />
            ),
          )
        }
      </QueryContent>
      <AppText variant="small" tone="neutral">
        {t("reminders.privacy")}
      </AppText>
    </Page>
  );
}
