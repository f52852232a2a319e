import type { ReactNode } from "react";
import { View } from "react-native";

import { openCalculation } from "@/components/estimate/open-calculation";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import type { Calculation } from "@/lib/services/steps/calculation";
import { printFigure } from "@/lib/services/steps/print";
import type { ColorName } from "@/lib/theme/palette";
import { themedStyles, useColors } from "@/lib/theme/theme";

interface Props {
  calculation: Calculation;
  label?: string;
  edge: ColorName;
}

/** Tiles sit two to a row, or one when large text needs the room. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().tiles}>{children}</View>;
}

/** A figure that opens its calculation. */
export function FigureTile({ calculation, label = calculation.title, edge }: Props): ReactNode {
  const styles = useStyles();
  const value = printFigure(calculation.result);
  return (
    <View style={styles.cell}>
      <Tap
        aria-label={`${label}, ${value}`}
        onPress={() => openCalculation(calculation)}
        style={[styles.tile, { borderTopColor: useColors()[edge] }]}
      >
        <Text variant="figure">{value}</Text>
        <Text variant="small" color="muted">
          {label}
        </Text>
      </Tap>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -5 },
  cell: { flexGrow: 1, minWidth: "50%", maxWidth: "100%", padding: 5 },
  tile: {
    flexGrow: 1,
    padding: 12,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 3,
    borderColor: colors.rule,
  },
}));
