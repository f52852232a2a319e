import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import type { ColorName } from "@/lib/theme/palette";
import { useColors } from "@/lib/theme/theme";

/** Write a name out whole, since a release ships only the icons that `scripts/subset-icons.js` finds. */
export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = "muted",
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
