import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useColors } from "@/lib/theme/theme";

import { Button } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Notice } from "./Notice";
import { Text } from "./Text";

interface EmptyProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  text: string;
  children?: ReactNode;
}

export function EmptyCard({ icon, title, text, children }: EmptyProps): ReactNode {
  return (
    <Card>
      <Column gap={6} style={styles.empty}>
        <Icon name={icon} size={32} color="accent" />
        <Text variant="title" level={2} style={styles.centered}>
          {title}
        </Text>
        <Text color="muted" style={styles.centered}>
          {text}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

export function Loading(): ReactNode {
  return <ActivityIndicator aria-label="Loading" size="large" color={useColors().accent} style={styles.loading} />;
}

export function LoadError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  return (
    <Notice isError text={error.message}>
      <Button look="link" label="Try again" onPress={onRetry} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", paddingVertical: 8 },
  centered: { textAlign: "center", maxWidth: "100%" },
  loading: { padding: 32 },
});
