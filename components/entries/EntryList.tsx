import { useIsFocused } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { CONTENT } from "@/components/ui/Screen";
import { LoadError, Loading } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { useSnapshot } from "@/lib/hooks/useCurrent";
import { type EntryFilter, useEntries } from "@/lib/hooks/useEntries";
import { formatDay, weekdayName } from "@/lib/services/calendar";

import { EntryRow } from "./EntryRow";

interface Props {
  filter: EntryFilter;
  header?: ReactElement;
  empty: ReactElement;
}

/** Entries by date, newest first. Only the rows in view are read and drawn. */
export function EntryList({ filter, header, empty }: Props): ReactNode {
  const { setup } = useSnapshot();
  const {
    data: entries = [],
    error,
    isPending,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useEntries(filter, useIsFocused());
  return (
    <FlatList
      data={entries}
      keyExtractor={({ kind, id }) => `${kind} ${id}`}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {entries[index - 1]?.date !== item.date && (
            <Text variant="label" color="muted" level={2} style={styles.day}>
              {weekdayName(item.date).slice(0, 3)}, {formatDay(item.date)}
            </Text>
          )}
          <EntryRow entry={item} setup={setup} />
        </View>
      )}
      windowSize={5}
      onEndReached={() => hasNextPage && !isFetching && !error && void fetchNextPage()}
      contentContainerStyle={[CONTENT, styles.content]}
      ListHeaderComponent={header}
      ListFooterComponent={
        error ? (
          <LoadError error={error} onRetry={refetch} />
        ) : isPending || hasNextPage ? (
          <Loading />
        ) : entries.length === 0 ? (
          empty
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 88 },
  item: { marginTop: -1 },
  day: { marginTop: 18, marginBottom: 8 },
  footer: { marginTop: 12 },
});
