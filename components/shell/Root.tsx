import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LockGate } from "@/components/lock/LockGate";
import { RecoveryScreen } from "@/components/recovery/RecoveryScreen";
import { Feedback } from "@/components/ui/Feedback";
import { ICON_FONT } from "@/components/ui/Icon";
import { queryClient } from "@/lib/hooks/query-client";
import { useOpenDatabase } from "@/lib/hooks/useDatabase";
import { useDayChange } from "@/lib/hooks/useDayChange";
import { useSharedFileCleanup } from "@/lib/hooks/useExports";
import { useReminderSync } from "@/lib/hooks/useReminderSync";
import { useColors } from "@/lib/theme/theme";
import { FONT_FILES } from "@/lib/theme/type";

void SplashScreen.preventAutoHideAsync();

/** Screens draw their own headers. */
export function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().page } }} />;
}

function OpenedApp(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const database = useOpenDatabase();
  const isReady = (fontsLoaded || fontError !== null) && !database.isPending;
  useDayChange();
  useReminderSync();
  useSharedFileCleanup();
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LockGate>
      <Feedback>{database.isError ? <RecoveryScreen error={database.error} /> : <ScreenStack />}</Feedback>
    </LockGate>
  );
}

export function Root(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().page }}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        <OpenedApp />
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
