import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";

export interface LabeledProps {
  label: string;
  hint?: string;
  optional?: boolean;
}

/** A control with its label above it, and its error and hint below. */
export function Labeled({
  label,
  hint,
  optional,
  error,
  children,
}: LabeledProps & { error?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text variant="smallStrong">
        {label}
        {optional && (
          <Text variant="small" color="muted">
            {" (optional)"}
          </Text>
        )}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="smallStrong" color="danger">
          {error}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** Two short fields side by side, or stacked when there is no room. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  half: { flexGrow: 1, flexBasis: 140 },
});
