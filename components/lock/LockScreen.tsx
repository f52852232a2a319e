import { type ReactNode, useEffect } from "react";
import { BackHandler, Keyboard, ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { unlock } from "@/lib/hooks/useAppLock";
import { themedStyles } from "@/lib/theme/theme";

function UnlockPrompt(): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button would otherwise close the screens behind the lock.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Column gap={24} style={styles.prompt}>
      <Text color="mutedOnNavy" style={styles.centered}>
        Your records are locked. Use your face, fingerprint or passcode to open them.
      </Text>
      <Button label="Unlock" onPress={unlock} />
    </Column>
  );
}

/** Covers the whole app. When not `isLocked`, it only keeps the app out of sight in the app switcher. */
export function LockScreen({ isLocked }: { isLocked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.cover}>
      <ScrollView contentContainerStyle={styles.content}>
        <Icon name="lock-closed-outline" size={44} color="gold" />
        <Text variant="title" color="onNavy" level={1} style={styles.centered}>
          Gig Tax Set Aside
        </Text>
        {isLocked && <UnlockPrompt />}
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.navy },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 12, padding: 24 },
  prompt: { width: "100%", maxWidth: 340 },
  centered: { textAlign: "center" },
}));
