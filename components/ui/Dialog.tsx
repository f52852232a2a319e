import { type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import type { OpenQuestion } from "@/lib/store/feedback";
import { GUTTER, themedStyles } from "@/lib/theme/theme";

import { Button } from "./Button";
import { Text } from "./Text";

export function Dialog({ title, message, choices, cancelLabel = "Cancel", answer }: OpenQuestion): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      answer(null);
      return true;
    });
    return () => subscription.remove();
  }, [answer]);

  return (
    <SafeAreaView style={styles.scrim}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="title" level={2}>
            {title}
          </Text>
          {message !== undefined && <Text>{message}</Text>}
          {choices.map((choice, i) => (
            <Button key={i} label={choice.label} look={choice.look ?? "secondary"} onPress={() => answer(choice)} />
          ))}
          <Button label={cancelLabel} look="secondary" onPress={() => answer(null)} />
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    padding: GUTTER,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: "100%",
    maxWidth: 420,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopWidth: 3,
    borderTopColor: colors.gold,
  },
  content: { padding: 20, gap: 12 },
}));
