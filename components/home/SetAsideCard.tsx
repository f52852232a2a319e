import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { openCalculation } from "@/components/estimate/open-calculation";
import { Hero } from "@/components/ui/Hero";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Layout";
import { Tap } from "@/components/ui/Tap";
import { Text } from "@/components/ui/Text";
import type { Estimate } from "@/lib/services/estimate/estimate";
import { printFigure } from "@/lib/services/steps/print";
import { themedStyles } from "@/lib/theme/theme";

export function SetAsideCard({ estimate: { lines } }: { estimate: Estimate }): ReactNode {
  const styles = useStyles();
  const setAside = printFigure(lines.setAside.result);
  const spendable = printFigure(lines.yoursToSpend.result);
  return (
    <View>
      <Tap aria-label={`Set aside for taxes, ${setAside}. See the math`} onPress={() => router.navigate("/estimate")}>
        <Hero label="Set aside for taxes" value={setAside} testID="set-aside">
          <Row gap={6}>
            <Text variant="smallStrong" color="gold">
              See the math
            </Text>
            <Icon name="arrow-forward" size={14} color="gold" />
          </Row>
        </Hero>
      </Tap>
      <Tap
        aria-label={`Yours to spend, ${spendable}`}
        onPress={() => openCalculation(lines.yoursToSpend)}
        style={styles.spend}
      >
        <Row spread>
          <Text color="mutedOnNavy">Yours to spend</Text>
          <Text variant="figure" color="onNavy">
            {spendable}
          </Text>
        </Row>
      </Tap>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  spend: {
    paddingHorizontal: 20,
    paddingVertical: 12,
    backgroundColor: colors.navy,
    borderTopWidth: 1,
    borderTopColor: colors.navyRule,
  },
}));
