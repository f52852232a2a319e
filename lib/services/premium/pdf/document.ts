import { STATE_NAMES } from "@/data/schema/common";

import { formatDay } from "../../calendar";
import type { Basis } from "../../estimate/basis";
import { FILING_STATUS_NAMES } from "../../income-tax/filer";
import { NOT_TAX_ADVICE } from "../../not-advice";
import type { MileageLog } from "../mileage-log";
import { type Html, markup } from "./html";
import { sheetsOf, sheetTable } from "./log-sheets";
import { STYLE } from "./style";
import { logSummary, safeHarborPage, scheduleCPage } from "./summaries";

function page({ records, household }: Basis, title: string, content: Html | Html[]): Html {
  const { taxYear, today, profile } = records;
  const about = [
    FILING_STATUS_NAMES[profile.filingStatus],
    STATE_NAMES[profile.state],
    `Made ${formatDay(today)}${household.filer.yearEnded ? "" : ", before the year's end"}`,
  ].join(" · ");
  return markup`<section><header><h1>${taxYear} ${title}</h1><p>${about}</p><p>${NOT_TAX_ADVICE}</p></header>${content}</section>`;
}

/** The filing PDF as one HTML document. */
export function filingDocument(basis: Basis, log: MileageLog): string {
  const sheets = sheetsOf(log.trips);
  const pages = [
    page(basis, "Schedule C breakdown", [...scheduleCPage(basis), ...logSummary(log)]),
    page(basis, "safe-harbor summary", safeHarborPage(basis)),
    ...sheets.map((trips, i) => page(basis, `mileage log, sheet ${i + 1} of ${sheets.length}`, sheetTable(trips))),
  ];
  return markup`<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${documentName(basis)}</title><style>${STYLE}</style></head><body>${pages}</body></html>`
    .markup;
}

export const documentName = ({ records }: Basis): string => `gig-tax-filing-${records.taxYear}`;
