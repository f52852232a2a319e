import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card, RuledCard } from "@/components/ui/Card";
import { Column, Row, Section } from "@/components/ui/Layout";
import { Select } from "@/components/ui/Select";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { ValueRow } from "@/components/ui/ValueRow";
import { useSnapshot } from "@/lib/hooks/useCurrent";
import { useReminderActions } from "@/lib/hooks/useReminders";
import { formatDay } from "@/lib/services/calendar";
import { NUDGE_DAYS } from "@/lib/services/reminders/plan";
import { useReminderStatus } from "@/lib/store/reminders";
import { GUTTER } from "@/lib/theme/theme";

import { CalendarRow } from "./CalendarRow";
import { ReminderPrompt } from "./ReminderPrompt";

/** From 6 in the morning to 9 at night. */
const TIMES = Array.from({ length: 16 }, (_, i) => `${`${i + 6}`.padStart(2, "0")}:00`);

/** `18:30` gives `6:30 PM`. */
function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

/** What the phone says that it holds, which is the proof that reminders will come. */
function ScheduledList(): ReactNode {
  const { scheduled } = useReminderStatus();
  const [expanded, setExpanded] = useState(false);
  return (
    <RuledCard>
      <ValueRow
        label="Scheduled on this phone"
        value={`${scheduled.length}`}
        hint={scheduled[0] && `Next on ${formatDay(scheduled[0].at.slice(0, 10))}`}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded &&
        scheduled.map(({ id, at, title, body }) => (
          <Column key={id} gap={2} style={{ padding: GUTTER }}>
            <Text variant="smallStrong">
              {formatDay(at.slice(0, 10))}, {formatTime(at.slice(11))}
            </Text>
            <Text variant="small">{title}</Text>
            <Text variant="small" color="muted">
              {body}
            </Text>
          </Column>
        ))}
    </RuledCard>
  );
}

export function RemindersSection(): ReactNode {
  const { enabled, time, showAmounts, nudgeAfterMissed } = useSnapshot().setup.reminders;
  const { permission } = useReminderStatus();
  const { change, askPermission, sendTest } = useReminderActions();
  const isSupported = permission !== "unsupported";
  const isOn = enabled && isSupported;
  const toggle = async (value: boolean): Promise<void> => {
    await change({ enabled: value });
    if (value && permission === "unasked") await askPermission();
  };
  return (
    <Section label="Reminders">
      <Card>
        <SwitchRow
          label="Due date reminders"
          hint={isSupported ? "A week before each date, and on the day." : "These need the phone app."}
          value={isOn}
          disabled={!isSupported}
          onChange={toggle}
        />
        <Row spread>
          <Text variant="strong">Time of day</Text>
          <Row>
            <Select
              label="Time of day"
              options={[...new Set([...TIMES, time])].sort().map((value) => ({ value, label: formatTime(value) }))}
              value={time}
              onChange={(chosen) => change({ time: chosen })}
            />
          </Row>
        </Row>
        {isOn && (
          <>
            <SwitchRow
              label="Nudge after a missed date"
              hint={`One more, ${NUDGE_DAYS} days later, if the payment is not recorded.`}
              value={nudgeAfterMissed}
              onChange={(value) => change({ nudgeAfterMissed: value })}
            />
            <SwitchRow
              label="Show amounts"
              hint="Anyone who sees your locked phone can read them."
              value={showAmounts}
              onChange={(value) => change({ showAmounts: value })}
            />
          </>
        )}
      </Card>
      <ReminderPrompt />
      {isOn && permission === "granted" && (
        <>
          <ScheduledList />
          <Button look="secondary" icon="notifications-outline" label="Send a test reminder" onPress={sendTest} />
        </>
      )}
      <RuledCard>
        <CalendarRow />
      </RuledCard>
    </Section>
  );
}
