import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Screen } from "@/components/ui/Screen";
import { EmptyCard, LoadError, Loading } from "@/components/ui/States";
import { useEntry } from "@/lib/hooks/useEntries";
import type { EntryKind } from "@/lib/services/records/entries";

import { EntryForm } from "./EntryForm";

export function EditEntryScreen(): ReactNode {
  const {
    kind = "earning",
    id = "",
    date = "",
  } = useLocalSearchParams<{ kind?: EntryKind; id?: string; date?: string }>();
  const { data: entry, error, refetch } = useEntry({ kind, id, date });
  if (entry) return <EntryForm original={entry} />;
  return (
    <Screen title="Edit entry">
      {error && <LoadError error={error} onRetry={refetch} />}
      {!error && entry === undefined && <Loading />}
      {entry === null && (
        <EmptyCard
          icon="search-outline"
          title="Entry not found"
          text="It may have been deleted. Go back to see your entries."
        />
      )}
    </Screen>
  );
}
