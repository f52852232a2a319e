import { useRef, useState } from "react";

import type { OnProgress } from "@/lib/db/contract";
import type { Sliced } from "@/lib/services/slices";

/** How long work may hold the thread before the screen gets a turn. */
const TURN_MS = 40;

export interface Progress {
  label: string;
  percent: number;
}

export interface Stages {
  /** Starts a stage, and returns the function that reports its progress. */
  begin(label: string): OnProgress;
  /** Runs sliced work as a stage. */
  run<Result>(label: string, work: Sliced<Result>): Promise<Result>;
  /** Hides the progress while the job waits on the user. */
  pause(): void;
}

export interface LongJob {
  /** Does nothing while the job is already running. */
  start(): Promise<void>;
  progress: Progress | null;
  /** Why the last run failed. */
  problem: string | null;
}

const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

function stagesOf(show: (progress: Progress | null) => void): Stages {
  function begin(label: string): OnProgress {
    let shownAt = performance.now();
    show({ label, percent: 0 });
    return (done) => {
      if (performance.now() - shownAt < TURN_MS) return;
      shownAt = performance.now();
      show({ label, percent: Math.floor(done * 100) });
    };
  }

  async function run<Result>(label: string, work: Sliced<Result>): Promise<Result> {
    const report = begin(label);
    for (let done = 0; ;) {
      report(done);
      await letScreenDraw();
      for (const turnEnds = performance.now() + TURN_MS; performance.now() < turnEnds;) {
        const step = work.next();
        if (step.done) return step.value;
        done = step.value;
      }
    }
  }

  return { begin, run, pause: () => show(null) };
}

export function useLongJob(job: (stages: Stages) => Promise<void>): LongJob {
  const [progress, setProgress] = useState<Progress | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const isRunning = useRef(false);

  async function start(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setProblem(null);
    try {
      await job(stagesOf(setProgress));
    } catch (error) {
      setProblem((error as Error).message);
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  return { start, progress, problem };
}
