import type { ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { MenuRow } from "@/components/ui/MenuRow";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { useFilingPdf } from "@/lib/hooks/useFilingRecords";
import { usePremium } from "@/lib/hooks/usePremium";

import { FEATURES } from "./features";

export function PdfRow(): ReactNode {
  const { isPremium, openPaywall } = usePremium();
  const { share, progress } = useFilingPdf();
  const { icon, title, hint } = FEATURES.pdf;
  return (
    <MenuRow
      icon={icon}
      title={`${title} for ${useEstimate().records.taxYear}`}
      hint={progress === null ? hint : `Making the PDF: ${Math.round(progress * 100)}%`}
      extra={progress !== null && <Bar whole={1} parts={[{ size: progress, color: "gold" }]} />}
      locked={!isPremium}
      onPress={isPremium ? share : openPaywall}
    />
  );
}
