import type { Reminder, Snooze } from "@/lib/services/reminders/plan";

export type Permission = "granted" | "unasked" | "denied" | "unsupported";

/** A reminder that the phone holds, with the instant at which it will show. */
export interface Scheduled extends Reminder {
  firesAt: number;
}

export interface Schedule {
  permission: Permission;
  /** As read back from the phone, earliest first. */
  scheduled: Scheduled[];
}

export interface ReminderResponse extends Pick<Reminder, "dueOn" | "taxYear"> {
  action: "open" | "record" | "snooze";
}

export interface Notifier {
  /** Makes the phone's schedule match the plan. The plan starts on the morning of today. */
  sync(plan: (snoozes: readonly Snooze[]) => Reminder[]): Promise<Schedule>;
  askPermission(): Promise<void>;
  /** Takes effect at the next `sync`. */
  snooze(snooze: Snooze): Promise<void>;
  sendTest(): Promise<void>;
  /** Also reports the response that launched the app. Returns the function that stops listening. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}
