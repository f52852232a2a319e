import { markup } from "./html";

/** In points. iOS ignores the margin of `@page`, and takes it as an option of the print call. */
export const PAGE = { width: 612, height: 792, margin: 43 };

/** The height in points of a line of text in the mileage log, and what each row adds to its lines. */
export const LOG_ROW = { line: 11, padding: 5 };

export const STYLE = markup`
@page { size: letter; margin: ${PAGE.margin}pt; }
body { margin: 0; font: 10pt/1.35 Helvetica, Arial, sans-serif; color: #1f2937; background: #fff; }
section + section { page-break-before: always; }
header { margin-bottom: 10pt; padding-bottom: 5pt; border-bottom: 2pt solid #D4A843; }
header p, .note { margin: 3pt 0 0; font-size: 8.5pt; color: #565E6C; }
h1 { margin: 0; font-size: 15pt; color: #0F2A42; }
h2 { margin: 16pt 0 4pt; font-size: 11pt; color: #0F2A42; page-break-after: avoid; }
table { width: 100%; margin-bottom: 6pt; border-collapse: collapse; table-layout: fixed; }
tr, li { page-break-inside: avoid; }
th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid #d1d5db; text-align: left; vertical-align: top; overflow-wrap: break-word; }
th { border-bottom: 1pt solid #0F2A42; font-size: 8.5pt; color: #0F2A42; }
ol { margin: 0; padding-left: 16pt; }
li { margin-bottom: 3pt; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.amount { width: 24%; }
.part td { font-size: 9pt; color: #565E6C; }
.part td:first-child { padding-left: 20pt; }
.total td { border-top: 1pt solid #0F2A42; font-weight: bold; }
.log td { padding: ${(LOG_ROW.padding - 1) / 2}pt 4pt; font-size: 8.5pt; line-height: ${LOG_ROW.line}pt; }
.log .date { width: 8%; }
.log .miles { width: 8%; }
.log .number { padding-right: 8pt; }
.missing { font-style: italic; color: #B91C1C; }
`;
