import { create } from "zustand";

/** It matters only while the lock setting is on. */
interface Lock {
  /** The owner has proved who they are since the app was last opened. */
  isUnlocked: boolean;
  /** The phone's prompt is showing. */
  isAsking: boolean;
  /** The app has been opened, and has not yet shown the prompt by itself. */
  owesPrompt: boolean;
  /** False in the app switcher, and under the iOS prompt. */
  isInFront: boolean;
}

export const useLock = create<Lock>(() => ({ isUnlocked: false, isAsking: false, owesPrompt: true, isInFront: true }));
