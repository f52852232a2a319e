import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { eraseAllData } from "@/lib/hooks/useRecovery";

export function EraseButton(): ReactNode {
  return <Button label="Erase all data" icon="trash-outline" look="danger" onPress={eraseAllData} />;
}
