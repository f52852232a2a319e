import type { ReactNode } from "react";

import { PdfRow } from "@/components/premium/PdfRow";
import { Card, RuledCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useBackupExport, useCsvExport } from "@/lib/hooks/useExports";

import { JobButton } from "./JobButton";
import { RestoreButton } from "./RestoreButton";

export function ExportScreen(): ReactNode {
  const backup = useBackupExport();
  const csv = useCsvExport();
  return (
    <Screen title="Export and backup">
      <Notice
        icon="lock-open-outline"
        text="These files are not encrypted. Anyone who gets one can read it, so keep it somewhere private."
      />

      <Section label="Backup">
        <Card>
          <Text>
            Your records are only on this device. Save a backup somewhere else in case you lose it or get a new one.
          </Text>
          <JobButton job={backup} label="Save a backup" icon="save-outline" failure="No backup was made" />
          <RestoreButton />
        </Card>
      </Section>

      <Section label="Spreadsheet">
        <Card>
          <Text>Every earning, expense and trip from all years, for Excel, Numbers or Google Sheets.</Text>
          <JobButton job={csv} label="Export CSV" icon="grid-outline" look="secondary" failure="No file was made" />
        </Card>
      </Section>

      <Section label="For filing">
        <RuledCard>
          <PdfRow />
        </RuledCard>
      </Section>
    </Screen>
  );
}
