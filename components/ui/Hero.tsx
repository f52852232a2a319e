import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/lib/theme/theme";

import { Text } from "./Text";

interface Props {
  label: string;
  value: string;
  caption?: string;
  testID?: string;
  /** Shown below. Text there takes the `onNavy`, `mutedOnNavy` or `gold` color. */
  children?: ReactNode;
}

/** The navy card with a screen's one main figure. */
export function Hero({ label, value, caption, testID, children }: Props): ReactNode {
  return (
    <View style={useStyles().card}>
      <Text variant="label" color="gold">
        {label}
      </Text>
      <Text variant={value.length > 11 ? "figure" : "hero"} color="onNavy" testID={testID}>
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="small" color="mutedOnNavy">
          {caption}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({ card: { backgroundColor: colors.navy, padding: 20, gap: 4 } }));
