import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { useSnapshot } from "@/lib/hooks/useCurrent";
import { useReminderActions } from "@/lib/hooks/useReminders";
import { syncReminders } from "@/lib/hooks/useReminderSync";
import { useReminderStatus } from "@/lib/store/reminders";

/** Asks for permission, for a place where the user can see a due date. Shows nothing once that has been asked. */
export function PermissionAsk(): ReactNode {
  const { enabled } = useSnapshot().setup.reminders;
  const { permission } = useReminderStatus();
  const actions = useReminderActions();
  if (!enabled || permission !== "unasked") return null;
  return (
    <Notice
      icon="notifications-outline"
      title="Get a reminder before each date"
      text="Nobody sends a bill for this tax. Get one reminder a week ahead and one on the day, and nothing else."
    >
      <Row spread>
        <Button look="link" label="Turn on reminders" onPress={actions.askPermission} />
        <Button look="link" label="No thanks" onPress={() => actions.change({ enabled: false })} />
      </Row>
    </Notice>
  );
}

/** Whatever stands between the user and their reminders, with the way past it. */
export function ReminderPrompt(): ReactNode {
  const { enabled } = useSnapshot().setup.reminders;
  const { permission, problem } = useReminderStatus();
  const actions = useReminderActions();
  if (!enabled) return null;
  if (problem !== null) {
    return (
      <Notice isError title="Reminders could not be set" text={problem}>
        <Button look="link" label="Try again" onPress={syncReminders} />
      </Notice>
    );
  }
  if (permission !== "denied") return <PermissionAsk />;
  return (
    <Notice
      icon="notifications-off-outline"
      title="Reminders are blocked"
      text="Allow notifications for this app in your phone's settings. Reminders then start by themselves."
    >
      <Button look="link" label="Open Settings" onPress={actions.openPhoneSettings} />
    </Notice>
  );
}
