import { router } from "expo-router";
import type { ReactNode } from "react";

import { MenuRow } from "@/components/ui/MenuRow";

export function ExportRow(): ReactNode {
  return (
    <MenuRow
      icon="download-outline"
      title="Export and backup"
      hint="Save or restore a backup, or get a CSV or PDF"
      onPress={() => router.navigate("/export")}
    />
  );
}
