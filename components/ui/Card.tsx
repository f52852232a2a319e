import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import { GUTTER, themedStyles } from "@/lib/theme/theme";

/** A padded surface for text, fields and buttons. */
export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded]}>{children}</View>;
}

/** A surface of rows with a rule between each two. */
export function RuledCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((child, i) => (
        <View key={isValidElement(child) ? child.key : i} style={i > 0 && styles.ruled}>
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.rule },
  padded: { padding: GUTTER, gap: 12 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
}));
