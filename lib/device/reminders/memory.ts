import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Snooze } from "@/lib/services/reminders/plan";

/** What the phone's schedule cannot tell us. It is stored in the clear, and holds only dates. */
export interface Memory {
  /** Android reports a permission that was never asked for as denied. */
  hasAsked: boolean;
  snoozes: Snooze[];
  /** The instant for which each reminder was last scheduled, by id. Once that has passed, it is not sent again. */
  instants: Record<string, number>;
}

const KEY = "reminders";

export async function recall(): Promise<Memory> {
  return { hasAsked: false, snoozes: [], instants: {}, ...JSON.parse((await AsyncStorage.getItem(KEY)) ?? "{}") };
}

export async function remember(changes: Partial<Memory>): Promise<void> {
  await AsyncStorage.setItem(KEY, JSON.stringify({ ...(await recall()), ...changes }));
}
