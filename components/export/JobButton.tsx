import type { ComponentProps, ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { LongJob } from "@/lib/hooks/useLongJob";

type Props = Pick<ComponentProps<typeof Button>, "label" | "icon" | "look"> & { job: LongJob; failure: string };

/** Starts a job, and shows its progress or why it failed. */
export function JobButton({ job: { start, progress, problem }, failure, ...button }: Props): ReactNode {
  return (
    <>
      <Button {...button} busy={progress !== null} onPress={start} />
      {progress && (
        <Column gap={6} accessible role="progressbar" aria-label={progress.label} aria-valuenow={progress.percent}>
          <Bar parts={[{ size: progress.percent, color: "gold" }]} whole={100} height={6} />
          <Text variant="small" color="muted">
            {progress.label}… {progress.percent}%
          </Text>
        </Column>
      )}
      {problem !== null && <Notice isError title={failure} text={problem} />}
    </>
  );
}
