import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { RuledCard } from "@/components/ui/Card";
import { ValueRow } from "@/components/ui/ValueRow";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { usePremium } from "@/lib/hooks/usePremium";
import { vehicleMiles } from "@/lib/services/premium/mileage-log";

/** Schedule C, Part IV. */
export function VehicleMiles(): ReactNode {
  const { isPremium } = usePremium();
  return (
    <>
      <RuledCard>
        {vehicleMiles(useEstimate()).map(([label, value]) => (
          <ValueRow key={label} label={label} value={value} />
        ))}
      </RuledCard>
      {isPremium && (
        <Button
          look="link"
          icon="create-outline"
          label="Enter the year's total miles"
          onPress={() => router.navigate("/total-miles")}
        />
      )}
    </>
  );
}
