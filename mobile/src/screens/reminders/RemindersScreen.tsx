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
import { ReminderCard } from "./ReminderCard";

const PERMISSION_DENIED_MESSAGE =
  "Notifications are off for Inchstones. Allow them in your phone's settings to get reminders.";

function SessionReminderCard({ stored }: { stored: Reminder }): ReactNode {
  const { openSystemSettings, announceMessage } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  const editor = useReminderEditor(stored);

  async function toggleReminder(enabled: boolean): Promise<void> {
    if (enabled && (await requestPermission()) !== "granted") announceMessage(PERMISSION_DENIED_MESSAGE);
    else editor.updateReminder({ enabled });
  }

  return (
    <ReminderCard
      title="Session reminders"
      description="A nudge on this phone, unless you've already logged that day."
      icon="create-outline"
      editor={editor}
      onToggle={toggleReminder}
    >
      {permission === "denied" && (
        <Notice tone="warning" icon="notifications-off-outline" message={PERMISSION_DENIED_MESSAGE}>
          <ActionButton
            label="Open settings"
            icon="settings-outline"
            tone="warning"
            onPress={openSystemSettings}
          />
        </Notice>
      )}
    </ReminderCard>
  );
}

/** Digests come from the server by email, so they need no notification permission. */
function BoardDigestCard({ stored }: { stored: Reminder }): ReactNode {
  const editor = useReminderEditor(stored);
  return (
    <ReminderCard
      title="Board digest"
      description="An email about posts you haven't read, once a day at most."
      icon="chatbubbles-outline"
      editor={editor}
      onToggle={(enabled) => editor.updateReminder({ enabled })}
    />
  );
}

export function RemindersScreen(): ReactNode {
  const query = useReminders();
  return (
    <Page title="Reminders" subtitle="Only if they help. Changes save as you go.">
      <QueryContent query={query}>
        {(reminders) =>
          reminders.map((reminder) =>
            reminder.type === "sessionLog" ? (
              <SessionReminderCard key={reminder.type} stored={reminder} />
            ) : (
              <BoardDigestCard key={reminder.type} stored={reminder} />
            ),
          )
        }
      </QueryContent>
      <AppText variant="small" tone="neutral">
        Reminders and digests never name a child or quote a post.
      </AppText>
    </Page>
  );
}
