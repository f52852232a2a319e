import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { Platform, type TextStyle } from "react-native";

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

const FONTS = { regular: "Inter_400Regular", strong: "Inter_600SemiBold", heavy: "Inter_800ExtraBold" } as const;

/** Phones scale points by the user's text size. A browser scales only rem, so the web build uses that. */
function scalable(points: number, maxScale: number): number {
  if (Platform.OS !== "web") return points;
  return `min(${points / 16}rem, ${points * maxScale}px)` as unknown as number;
}

interface TextVariant {
  style: TextStyle;
  /** Text that is already large, or that sits in a fixed bar, grows less. */
  maxScale: number;
}

function variant(fontFamily: string, size: number, line: number, style: TextStyle = {}, maxScale = 3): TextVariant {
  const sized = { fontFamily, fontSize: scalable(size, maxScale), lineHeight: scalable(line, maxScale) };
  return { style: { ...sized, ...style }, maxScale };
}

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export const TEXT_VARIANTS = {
  hero: variant(FONTS.heavy, 38, 46, { ...TABULAR, letterSpacing: -0.8 }, 1.1),
  title: variant(FONTS.heavy, 19, 25, { letterSpacing: -0.3 }, 1.5),
  figure: variant(FONTS.heavy, 19, 25, { ...TABULAR, letterSpacing: -0.3 }, 1.6),
  amount: variant(FONTS.strong, 15, 22, TABULAR),
  number: variant(FONTS.regular, 15, 22, TABULAR),
  strong: variant(FONTS.strong, 15, 22),
  body: variant(FONTS.regular, 15, 22),
  input: variant(FONTS.regular, 17, 22, TABULAR, 2),
  small: variant(FONTS.regular, 13, 19),
  smallStrong: variant(FONTS.strong, 13, 19),
  caption: variant(FONTS.regular, 12, 16),
  label: variant(FONTS.strong, 12, 16, { letterSpacing: 1, textTransform: "uppercase" }, 2),
  tab: variant(FONTS.strong, 12, 16, { letterSpacing: -0.2 }, 1.05),
} satisfies Record<string, TextVariant>;

export type TextVariantName = keyof typeof TEXT_VARIANTS;
