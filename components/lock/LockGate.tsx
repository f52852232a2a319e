import type { ReactNode } from "react";

import { Covered } from "@/components/ui/Covered";
import { useAppLock } from "@/lib/hooks/useAppLock";

import { LockScreen } from "./LockScreen";

/** The app stays mounted under the lock, so a half-filled form survives and a link opens behind it. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const lock = useAppLock();
  return (
    <>
      <Covered when={lock !== "open"}>{children}</Covered>
      {lock !== "open" && <LockScreen isLocked={lock === "locked"} />}
    </>
  );
}
