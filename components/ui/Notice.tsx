import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/lib/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

interface Props {
  text: string;
  title?: string;
  icon?: IconName;
  /** Red, and announced to screen readers when it appears. */
  isError?: boolean;
  /** Actions, shown under the text. */
  children?: ReactNode;
}

export function Notice({ text, title, icon, isError, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role={isError ? "alert" : undefined} style={[styles.notice, isError && styles.error]}>
      <Icon
        name={icon ?? (isError ? "alert-circle-outline" : "information-circle-outline")}
        color={isError ? "danger" : "accent"}
      />
      <Column fill gap={4}>
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text variant="small">{text}</Text>
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    gap: 10,
    padding: 12,
    backgroundColor: colors.tint,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  error: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
}));
