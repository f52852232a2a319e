import { shareFile } from "@/lib/device/share";
import { estimateText } from "@/lib/services/estimate/estimate-text";
import { toastError } from "@/lib/store/feedback";

import { useEstimate } from "./useCurrent";

/** Returns the function that shares the whole calculation as a text file. */
export function useShareEstimate(): () => Promise<void> {
  const estimate = useEstimate();
  const name = `gig-tax-estimate-${estimate.records.taxYear}.txt`;
  return () => shareFile({ name, mimeType: "text/plain", text: estimateText(estimate) }).catch(toastError);
}
