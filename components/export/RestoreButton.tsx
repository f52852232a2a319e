import type { ReactNode } from "react";

import { useRestore } from "@/lib/hooks/useRestore";

import { JobButton } from "./JobButton";

export function RestoreButton({ look = "secondary" }: { look?: "secondary" | "link" }): ReactNode {
  return (
    <JobButton
      job={useRestore()}
      label="Restore a backup"
      icon="folder-open-outline"
      look={look}
      failure="Nothing was restored"
    />
  );
}
