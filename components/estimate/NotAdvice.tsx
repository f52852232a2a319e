import type { ReactNode } from "react";

import { Text } from "@/components/ui/Text";
import { NOT_TAX_ADVICE } from "@/lib/services/not-advice";

export function NotAdvice(): ReactNode {
  return (
    <Text variant="small" color="muted">
      {NOT_TAX_ADVICE}
    </Text>
  );
}
