import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { EntryFilter, EntryPage } from "@/lib/db/contract";
import type { Entry, EntryRef } from "@/lib/services/records/entries";

import { database, ENTRIES_KEY } from "./useDatabase";

export type { EntryFilter };

const joinPages = ({ pages }: InfiniteData<EntryPage>): Entry[] => pages.flatMap((page) => page.entries);

/** Newest first, a page at a time. While not `enabled` it does not reload, so a hidden list adds nothing to a save. */
export function useEntries(filter: EntryFilter, enabled = true): UseInfiniteQueryResult<Entry[]> {
  return useInfiniteQuery({
    queryKey: [ENTRIES_KEY, "pages", filter],
    queryFn: async ({ pageParam }) => (await database()).readPage(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: joinPages,
    enabled,
  });
}

/** The entry as it was when the screen opened, so that saving an edit does not pull it from under the form. */
export function useEntry(ref: EntryRef): UseQueryResult<Entry | null> {
  return useQuery({ queryKey: ["entry", ref], queryFn: async () => (await database()).readEntry(ref) });
}
