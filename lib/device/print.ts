import { printToFileAsync } from "expo-print";

import { PAGE } from "@/lib/services/premium/pdf/style";

import { shareExistingFile } from "./share";

const { width, height, margin } = PAGE;
const margins = { top: margin, right: margin, bottom: margin, left: margin };

/** Turns the document into a PDF and opens the share sheet. `name` has no extension. */
export async function sharePdf(name: string, html: string): Promise<void> {
  // Android would otherwise scale the text by the phone's font size, and rows would run off their sheets.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 }).catch((cause: unknown) => {
    throw new Error("The PDF couldn't be made. Check that this device has free space, then try again.", { cause });
  });
  await shareExistingFile({ name: `${name}.pdf`, mimeType: "application/pdf", uri });
}
