import { queryOptions, useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Change, Database, Snapshot } from "@/lib/db/contract";
import { openDatabase } from "@/lib/db/open";
import { publish } from "@/lib/store/current";

import { queryClient } from "./query-client";

/** Every query that reads entries has a key that starts with this. */
export const ENTRIES_KEY = "entries";

const databaseQuery = queryOptions({
  queryKey: ["database"],
  queryFn: async () => {
    const opened = await openDatabase();
    publish(opened.snapshot());
    return opened;
  },
});

/** Opens the database. The root layout shows no screen until this succeeds. */
export function useOpenDatabase(): UseQueryResult<Database> {
  return useQuery(databaseQuery);
}

export function database(): Promise<Database> {
  return queryClient.ensureQueryData(databaseQuery);
}

/** After an erase or a restore, which can leave a different database behind. */
export async function reloadDatabase(): Promise<void> {
  await queryClient.refetchQueries(databaseQuery);
  void queryClient.invalidateQueries({ queryKey: [ENTRIES_KEY] });
}

/** Shows newly stored data on every screen. */
export function showStored(snapshot: Snapshot): void {
  publish(snapshot);
  void queryClient.invalidateQueries({ queryKey: [ENTRIES_KEY] });
}

/** Returns the function that stores a change. It rejects with a message fit to show, and then nothing has changed. */
export function useCommit(): (change: Change) => Promise<Snapshot> {
  return useMutation({ mutationFn: async (change: Change) => (await database()).commit(change), onSuccess: showStored })
    .mutateAsync;
}
