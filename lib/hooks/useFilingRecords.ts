import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { OnProgress } from "@/lib/db/contract";
import { sharePdf } from "@/lib/device/print";
import { firstDayOfYear, lastDayOfYear } from "@/lib/services/calendar";
import { type MileageLog, mileageLog } from "@/lib/services/premium/mileage-log";
import { documentName, filingDocument } from "@/lib/services/premium/pdf/document";
import { toastError } from "@/lib/store/feedback";

import { useEstimate } from "./useCurrent";
import { database, ENTRIES_KEY } from "./useDatabase";

async function readLog(taxYear: number, onProgress?: OnProgress): Promise<MileageLog> {
  const filter = { kind: "trip", from: firstDayOfYear(taxYear), to: lastDayOfYear(taxYear) } as const;
  return mileageLog(await (await database()).readEntries(filter, onProgress));
}

/** Oldest first. While not `enabled` it does not reload, so a hidden log adds nothing to a save. */
export function useMileageLog(taxYear: number, enabled: boolean): UseQueryResult<MileageLog> {
  return useQuery({ queryKey: [ENTRIES_KEY, "mileage log", taxYear], queryFn: () => readLog(taxYear), enabled });
}

interface FilingPdf {
  share: () => void;
  /** From 0 to 1 while the PDF is being made, and otherwise null. */
  progress: number | null;
}

/** Reading and decrypting the trips is most of the wait that can be measured. The rest is the system's printing. */
const READING_SHARE = 0.9;

/** The active year's filing PDF. */
export function useFilingPdf(): FilingPdf {
  const estimate = useEstimate();
  const [read, setRead] = useState(0);
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      setRead(0);
      const log = await readLog(estimate.records.taxYear, setRead);
      await sharePdf(documentName(estimate), filingDocument(estimate, log));
    },
    onError: toastError,
  });
  return { share: () => isPending || mutate(), progress: isPending ? read * READING_SHARE : null };
}
