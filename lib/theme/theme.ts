import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";

import { usePreferences } from "@/lib/store/preferences";

import { DARK, LIGHT, type Palette } from "./palette";

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
const WIDE_FROM = 768;

export function useIsDark(): boolean {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  return (choice === "system" ? system : choice) === "dark";
}

export function useColors(): Palette {
  return useIsDark() ? DARK : LIGHT;
}

/** Tablets and browsers get a side rail and two columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
