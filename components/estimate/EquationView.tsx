import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import type { Equation } from "@/lib/services/steps/calculation";
import { type LedgerLine, ledgerLines } from "@/lib/services/steps/ledger";
import { speakEquation } from "@/lib/services/steps/speech";
import { themedStyles } from "@/lib/theme/theme";

import { openCalculation } from "./open-calculation";

function Line({ name, text, link, isResult }: LedgerLine & { isResult: boolean }): ReactNode {
  const styles = useStyles();
  const content = (
    <View style={[styles.line, isResult && styles.result]}>
      <Text
        variant={isResult || link ? "smallStrong" : "small"}
        color={link ? "accent" : isResult ? "ink" : "muted"}
        style={[styles.name, link && styles.link]}
      >
        {name}
      </Text>
      <Text variant={isResult ? "amount" : "number"} color={link ? "accent" : "ink"} style={styles.value}>
        {text}
      </Text>
    </View>
  );
  return link ? (
    <Tap aria-label={link.label} onPress={() => openCalculation(link.from)}>
      {content}
    </Tap>
  ) : (
    <View aria-hidden>{content}</View>
  );
}

/** Set out like a receipt, with each number named. One that another calculation produced opens that calculation. */
export function EquationView({ equation }: { equation: Equation }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.equation}>
      <View accessible role="math" aria-label={speakEquation(equation)} style={styles.spoken} />
      {ledgerLines(equation).map((line, i, lines) => (
        <Line key={i} {...line} isResult={i === lines.length - 1} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  equation: { paddingHorizontal: 10, paddingVertical: 2, backgroundColor: colors.inset },
  spoken: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, paddingVertical: 5 },
  result: { borderTopWidth: 1, borderTopColor: colors.outline },
  name: { flexGrow: 1 },
  link: { textDecorationLine: "underline" },
  value: { marginLeft: "auto", textAlign: "right" },
}));
