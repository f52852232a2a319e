import { create } from "zustand";

import type { Permission, Scheduled } from "@/lib/device/reminders/contract";

interface Reminders {
  /** Null until the phone has been asked. */
  permission: Permission | null;
  scheduled: Scheduled[];
  /** Why the last attempt to schedule failed. */
  problem: string | null;
}

export const useReminderStatus = create<Reminders>(() => ({ permission: null, scheduled: [], problem: null }));
