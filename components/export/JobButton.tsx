import type { ComponentProps, ReactNode } from "react";

import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { LongJob } from "@/lib/hooks/useLongJob";

interface StatusProps {
  job: LongJob;
  /** The title over the reason for a failure. */
  failure: string;
}

/** A job's progress, or why it failed. */
export function JobStatus({ job: { progress, problem }, failure }: StatusProps): ReactNode {
  return (
    <>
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

export function JobButton({
  job,
  failure,
  ...button
}: StatusProps & Pick<ComponentProps<typeof Button>, "label" | "icon" | "look">): ReactNode {
  return (
    <>
      <Button {...button} busy={job.progress !== null} onPress={job.start} />
      <JobStatus job={job} failure={failure} />
    </>
  );
}
