import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { OnProgress } from "@/lib/db/contract";
import { sharePdf } from "@/lib/device/print";
import { firstDayOfYear, lastDayOfYear } from "@/lib/services/calendar";
import { type MileageLog, mileageLog } from "@/lib/services/premium/mileage-log";
import { documentName, filingDocument } from "@/lib/services/premium/pdf/document";

import { useEstimate } from "./useCurrent";
import { database, ENTRIES_KEY } from "./useDatabase";
import { type LongJob, useLongJob } from "./useLongJob";

async function readLog(taxYear: number, onProgress?: OnProgress): Promise<MileageLog> {
  const filter = { kind: "trip", from: firstDayOfYear(taxYear), to: lastDayOfYear(taxYear) } as const;
  return mileageLog(await (await database()).readEntries(filter, onProgress));
}

/** Oldest first. While not `enabled` it does not reload, so a hidden log adds nothing to a save. */
export function useMileageLog(taxYear: number, enabled: boolean): UseQueryResult<MileageLog> {
  return useQuery({ queryKey: [ENTRIES_KEY, "mileage log", taxYear], queryFn: () => readLog(taxYear), enabled });
}

/** The active year's filing PDF. */
export function useFilingPdf(): LongJob {
  const estimate = useEstimate();
  return useLongJob(async (stages) => {
    const log = await readLog(estimate.records.taxYear, stages.begin("Reading your trips"));
    stages.begin("Making the PDF");
    await sharePdf(documentName(estimate), filingDocument(estimate, log));
  });
}
