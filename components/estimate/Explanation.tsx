import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { lineOf, lineWithNotes } from "@/lib/services/estimate/line-notes";
import type { Calculation } from "@/lib/services/steps/calculation";
import { explanationMarkdown, type ExplanationMarkdown } from "@/lib/services/steps/markdown";
import { printFigure } from "@/lib/services/steps/print";
import { themedStyles } from "@/lib/theme/theme";

import { Prose, ProseLinks } from "./Prose";
import { StepView } from "./StepView";

function useMarkdown(calculation: Calculation): ExplanationMarkdown {
  const estimate = useEstimate();
  return useMemo(() => {
    const line = lineOf(estimate, calculation);
    return explanationMarkdown(line ? lineWithNotes(estimate, line) : calculation);
  }, [estimate, calculation]);
}

/** What a figure is, the numbered steps to it, the result, and its source. */
export function Explanation({ calculation }: { calculation: Calculation }): ReactNode {
  const styles = useStyles();
  const markdown = useMarkdown(calculation);
  const { title, steps, result, source, entries } = calculation;
  return (
    <ProseLinks value={markdown.links}>
      <Column gap={16} role="group" aria-label={`${title}, step by step`}>
        <Prose markdown={markdown.summary} />
        {steps.map((step, i) => (
          <StepView key={i} step={step} number={i + 1} markdown={markdown.steps[i]!} />
        ))}
        <Row spread style={styles.result}>
          <Text variant="strong">{title}</Text>
          <Text variant="amount" color="accent">
            {printFigure(result)}
          </Text>
        </Row>
        {markdown.notes.map((note, i) => (
          <View key={i} style={styles.note}>
            <Icon name="bulb-outline" color="accent" />
            <Column fill>
              <Prose markdown={note} />
            </Column>
          </View>
        ))}
        {entries && (
          <Button
            look="link"
            icon="list-outline"
            label={`See the ${entries.kind}s behind this`}
            onPress={() => router.push({ pathname: "/entries-behind", params: entries })}
          />
        )}
        <Text variant="caption" color="muted">
          Source: {source}
        </Text>
      </Column>
    </ProseLinks>
  );
}

const useStyles = themedStyles((colors) => ({
  result: { padding: 10, backgroundColor: colors.tint },
  note: { flexDirection: "row", gap: 10 },
}));
