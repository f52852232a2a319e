import type { ReactNode } from "react";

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

/** A figure that opens its calculation. Tiles sit two to a row, or one when large text needs the room. */
export function FigureTile({ calculation, label = calculation.title, edge }: Props): ReactNode {
  const styles = useStyles();
  const value = printFigure(calculation.result);
  return (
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
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: "47%",
    maxWidth: "100%",
    padding: 12,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderTopWidth: 3,
    borderColor: colors.rule,
  },
}));
