import { router } from "expo-router";
import type { ReactNode } from "react";

import { MenuRow } from "@/components/ui/MenuRow";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { describeProfile } from "@/lib/services/estimate/describe-profile";

export function ProfileRow(): ReactNode {
  return (
    <MenuRow
      icon="person-outline"
      title="Tax profile"
      hint={describeProfile(useEstimate().records.profile)}
      onPress={() => router.navigate("/profile")}
    />
  );
}
