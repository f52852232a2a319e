import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import type { Step } from "@/lib/services/steps/calculation";
import { provisionalFigures, provisionalRemark } from "@/lib/services/steps/provisional";
import { themedStyles } from "@/lib/theme/theme";

import { BracketGauge } from "./BracketGauge";
import { EquationView } from "./EquationView";
import { Prose } from "./Prose";

export function StepView({ step, number, markdown }: { step: Step; number: number; markdown: string }): ReactNode {
  const styles = useStyles();
  const provisional = provisionalFigures([step]);
  return (
    <Column gap={10}>
      {step.heading !== undefined && (
        <Text variant="label" color="accent" style={styles.heading}>
          {step.heading}
        </Text>
      )}
      <View style={styles.step}>
        <View style={styles.number}>
          <Text variant="tab" color="onStrong">
            {number}
          </Text>
        </View>
        <Column fill gap={8}>
          <Prose markdown={markdown} />
          {step.equation && <EquationView equation={step.equation} />}
          {provisional.length > 0 && (
            <Column gap={4}>
              <Badge label="Provisional" color="accent" />
              <Text variant="small" color="muted">
                {provisionalRemark(provisional)}
              </Text>
            </Column>
          )}
          {step.gauge && <BracketGauge gauge={step.gauge} />}
        </Column>
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.rule },
  step: { flexDirection: "row", alignItems: "flex-start", gap: 10 },
  number: { width: 22, height: 22, alignItems: "center", justifyContent: "center", backgroundColor: colors.strong },
}));
