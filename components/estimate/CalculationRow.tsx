import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { ValueRow, type ValueRowProps } from "@/components/ui/ValueRow";
import type { Calculation } from "@/lib/services/steps/calculation";
import { printFigure } from "@/lib/services/steps/print";
import { GUTTER } from "@/lib/theme/theme";

import { Explanation } from "./Explanation";

// Reanimated skips it when the user has asked for reduced motion.
const OPENING = FadeIn.duration(150);

interface Props extends Partial<Pick<ValueRowProps, "label" | "hint" | "total">> {
  calculation: Calculation;
  /** Shows the amount as taken off the rows above. */
  subtracted?: boolean;
}

/** A row of a `RuledCard` that opens in place to show how its figure was worked out. */
export function CalculationRow({ calculation, subtracted, label = calculation.title, ...row }: Props): ReactNode {
  const [expanded, setExpanded] = useState(false);
  const { result } = calculation;
  const value = printFigure(subtracted ? { ...result, value: -result.value } : result);
  return (
    <>
      <ValueRow {...row} label={label} value={value} expanded={expanded} onPress={() => setExpanded(!expanded)} />
      {expanded && (
        <Animated.View entering={OPENING} style={[styles.panel, row.total && styles.underTotal]}>
          <Explanation calculation={calculation} />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  underTotal: { paddingTop: 12 },
});
