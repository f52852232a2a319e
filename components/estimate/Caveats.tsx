import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { notIncluded, provisionalNotice } from "@/lib/services/estimate/caveats";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { printSentence } from "@/lib/services/steps/print";

/** What bears on the set-aside but is not in it. These show without opening a line. */
export function Warnings({ estimate }: { estimate: Estimate }): ReactNode {
  const { setAside, w2Offset } = estimate.lines;
  const provisional = provisionalNotice(estimate);
  return (
    <>
      {[...(setAside.notes ?? []), ...(w2Offset.notes ?? [])].map((note, i) => (
        <Notice key={i} text={printSentence(note)} />
      ))}
      {provisional !== null && <Notice icon="time-outline" title="Partly provisional" text={provisional} />}
    </>
  );
}

export function LeftOut({ estimate }: { estimate: Estimate }): ReactNode {
  return (
    <Section label="What this leaves out">
      <Card>
        {notIncluded(estimate).map((notice) => (
          <Text key={notice} variant="small">
            {notice}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
