import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import type { Equation } from "@/lib/services/steps/calculation";
import type { Figure } from "@/lib/services/steps/figure";
import { printFigure, type Sign, tokensOf } from "@/lib/services/steps/print";
import { speakEquation } from "@/lib/services/steps/speech";
import { themedStyles } from "@/lib/theme/theme";

import { openCalculation } from "./open-calculation";

/** A figure with the signs that must stay on its line. */
interface Piece {
  before: Sign[];
  figure: Figure;
  after: Sign[];
}

/** A line may break only before an operator, so that each line starts with what it does. */
function piecesOf(equation: Equation): Piece[] {
  const pieces: Piece[] = [];
  let before: Sign[] = [];
  for (const token of tokensOf(equation)) {
    if (token === ")") pieces.at(-1)!.after.push(token);
    else if (typeof token === "string") before.push(token);
    else {
      pieces.push({ before, figure: token, after: [] });
      before = [];
    }
  }
  return pieces;
}

function FigureView({ figure, isResult }: { figure: Figure; isResult: boolean }): ReactNode {
  const styles = useStyles();
  const { from, name } = figure;
  const content = (
    <>
      <Text variant={isResult || from ? "strong" : "body"} color={from ? "accent" : "ink"} style={from && styles.link}>
        {printFigure(figure)}
      </Text>
      <Text variant="caption" color="muted">
        {name}
      </Text>
    </>
  );
  return from ? (
    <Tap
      aria-label={`Open ${name}, ${printFigure(figure)}`}
      onPress={() => openCalculation(from)}
      style={styles.figure}
    >
      {content}
    </Tap>
  ) : (
    <View aria-hidden style={styles.figure}>
      {content}
    </View>
  );
}

function Signs({ signs }: { signs: readonly Sign[] }): ReactNode {
  const styles = useStyles();
  return signs.map((sign, i) => (
    <Text key={i} aria-hidden color="muted" style={styles.sign}>
      {sign}
    </Text>
  ));
}

/** Each number has its name under it. One that another calculation produced opens that calculation. */
export function EquationView({ equation }: { equation: Equation }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.equation}>
      <View accessible role="math" aria-label={speakEquation(equation)} style={styles.spoken} />
      {piecesOf(equation).map(({ before, figure, after }, i, pieces) => (
        <View key={i} style={styles.piece}>
          <Signs signs={before} />
          <FigureView figure={figure} isResult={i === pieces.length - 1} />
          <Signs signs={after} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  equation: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 7,
    paddingHorizontal: 10,
    paddingTop: 8,
    paddingBottom: 2,
    backgroundColor: colors.inset,
  },
  spoken: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  piece: { flexDirection: "row", alignItems: "flex-start", gap: 7, maxWidth: "100%" },
  figure: { flexShrink: 1, justifyContent: "flex-start", paddingBottom: 6 },
  link: { textDecorationLine: "underline" },
  sign: { flexShrink: 0 },
}));
