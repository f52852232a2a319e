import { router } from "expo-router";
import type { ReactNode } from "react";

import { Icon } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { themedStyles } from "@/lib/theme/theme";

export const openLog = (): void => router.navigate("/log");

/** The floating +. */
export function LogButton(): ReactNode {
  return (
    <Tap aria-label="Log an entry" onPress={openLog} style={useStyles().button}>
      <Icon name="add" size={32} color="onGold" />
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { width: 56, height: 56, alignItems: "center", backgroundColor: colors.gold },
}));
