import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/lib/theme/palette";
import { useColors } from "@/lib/theme/theme";
import { TEXT_VARIANTS, type TextVariantName } from "@/lib/theme/type";

interface Props extends NativeTextProps {
  variant?: TextVariantName;
  color?: ColorName;
  /** Makes it a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = "body", color = "ink", level, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const { style: type, maxScale } = TEXT_VARIANTS[variant];
  const heading = level && { role: "heading" as const, "aria-level": level };
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...heading}
      {...props}
      style={[type, { color: colors[color], flexShrink: 1 }, style]}
    />
  );
}
