import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState, type AppStateStatus, Platform } from "react-native";

import { authenticate, lockObstacle } from "@/lib/device/authentication";
import { useCurrent } from "@/lib/store/current";
import { toast, toastError } from "@/lib/store/feedback";
import { useLock } from "@/lib/store/lock";

import { database, showStored } from "./useDatabase";

async function storeSetting(biometricLock: boolean): Promise<void> {
  showStored(await (await database()).commit({ device: (device) => ({ ...device, biometricLock }) }));
}

/** Shows one prompt at a time. An answer counts only if the user did not leave the app while it was up. */
async function ask(prompt: string): ReturnType<typeof authenticate> {
  if (useLock.getState().isAsking) return "failed";
  useLock.setState({ isAsking: true, owesPrompt: false });
  const answer = await authenticate(prompt);
  useLock.setState(({ owesPrompt }) => ({ isAsking: false, isUnlocked: answer !== "failed" && !owesPrompt }));
  return answer;
}

export async function unlock(): Promise<void> {
  if ((await ask("Unlock your tax records")) !== "noPasscode") return;
  // Only someone who knew the passcode could remove it, and now there is nothing left to check.
  toast("The app lock is off, because this phone no longer has a passcode.");
  await storeSetting(false).catch(toastError);
}

/** The Face ID prompt makes the app inactive, so only `background` locks it. Otherwise the prompt would loop. */
function followAppState(state: AppStateStatus): void {
  // Android's passcode screen puts the app in the background.
  const isOwnPrompt = Platform.OS === "android" && useLock.getState().isAsking;
  const hasLeft = state === "background" && !isOwnPrompt;
  useLock.setState({ isInFront: state === "active", ...(hasLeft && { isUnlocked: false, owesPrompt: true }) });
}

function useIsLockOn(): boolean {
  return useCurrent(({ snapshot }) => snapshot?.device.biometricLock ?? false);
}

/** Locks on launch and on leaving, and prompts once on each return. `hidden` is unlocked, but not in front. */
export function useAppLock(): "open" | "hidden" | "locked" {
  const isOn = useIsLockOn();
  const { isUnlocked, isAsking, owesPrompt, isInFront } = useLock();

  useEffect(() => {
    followAppState(AppState.currentState);
    const subscription = AppState.addEventListener("change", followAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isOn && owesPrompt && isInFront && !isAsking && AppState.currentState === "active") void unlock();
  }, [isOn, owesPrompt, isInFront, isAsking]);

  if (!isOn) return "open";
  return !isUnlocked ? "locked" : isInFront ? "open" : "hidden";
}

/** Turning it on asks first, so that nobody turns on a lock that they cannot open. */
async function setLock(wanted: boolean): Promise<void> {
  if (wanted && (await ask("Turn on the app lock")) !== "passed") return;
  await storeSetting(wanted).catch(toastError);
}

interface LockSetting {
  isOn: boolean;
  /** Why it cannot be turned on. Null if it can, and undefined until the phone has answered. */
  obstacle: string | null | undefined;
  setLock: (wanted: boolean) => Promise<void>;
}

export function useLockSetting(): LockSetting {
  // Asked again on return, since the user may have gone to enroll a fingerprint.
  const isInFront = useLock((lock) => lock.isInFront);
  const obstacle = useQuery({ queryKey: ["lockObstacle"], queryFn: lockObstacle, staleTime: 0, enabled: isInFront });
  return { isOn: useIsLockOn(), obstacle: obstacle.data, setLock };
}
