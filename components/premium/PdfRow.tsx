import type { ReactNode } from "react";

import { JobStatus } from "@/components/export/JobButton";
import { MenuRow } from "@/components/ui/MenuRow";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { useFilingPdf } from "@/lib/hooks/useFilingRecords";
import { usePremium } from "@/lib/hooks/usePremium";

import { FEATURES } from "./features";

export function PdfRow(): ReactNode {
  const { isPremium, openPaywall } = usePremium();
  const job = useFilingPdf();
  const { icon, title, hint } = FEATURES.pdf;
  return (
    <MenuRow
      icon={icon}
      title={`${title} for ${useEstimate().records.taxYear}`}
      hint={hint}
      extra={<JobStatus job={job} failure="No PDF was made" />}
      locked={!isPremium}
      onPress={isPremium ? job.start : openPaywall}
    />
  );
}
