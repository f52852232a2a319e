import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { printSentence } from "@/lib/services/steps/print";
import type { Sentence } from "@/lib/services/steps/sentence";

export function Cautions({ sentences }: { sentences: readonly Sentence[] }): ReactNode {
  return sentences.map(printSentence).map((text) => <Notice key={text} text={text} />);
}
