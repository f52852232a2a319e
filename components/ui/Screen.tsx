import { router } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, themedStyles } from "@/lib/theme/theme";

import { IconButton } from "./Button";
import { Text } from "./Text";

/** Goes back, or to Home when this screen was opened directly by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The padding and width of a screen's content, for a list that scrolls by itself. */
export const CONTENT: ViewStyle = { width: "100%", maxWidth: 680, alignSelf: "center", padding: GUTTER };

interface Props {
  title: string;
  /** A `tab` sits above the tab bar, a `pushed` screen has a back button, and a `lone` one has neither. */
  kind?: "tab" | "pushed" | "lone";
  headerRight?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom right corner. */
  floating?: ReactNode;
  /** False when the child is a list. */
  scrolls?: boolean;
  /** Room for `TwoColumns`. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  kind = "pushed",
  headerRight,
  footer,
  floating,
  scrolls = true,
  wide,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: kind === "tab" ? 0 : insets.bottom };
  return (
    // The offset lets the keyboard cover the home bar's padding instead of stacking on top of it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom.paddingBottom} style={styles.page}>
      <View role="banner" style={[styles.header, sides, { paddingTop: insets.top }]}>
        <View style={[styles.headerRow, kind === "pushed" && styles.withBack]}>
          {kind === "pushed" && <IconButton icon="arrow-back" label="Back" color="gold" onPress={goBack} />}
          <Text variant="title" color="onNavy" level={1} style={styles.fill}>
            {title}
          </Text>
          {headerRight}
        </View>
      </View>
      <View role="main" style={[styles.fill, sides, !footer && bottom]}>
        {scrolls ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <View
              style={[CONTENT, styles.content, wide && styles.wide, floating !== undefined && styles.clearOfFloating]}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          children
        )}
        {floating !== undefined && <View style={styles.floating}>{floating}</View>}
        {footer && (
          <View style={[styles.footer, bottom]}>
            <View style={[CONTENT, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1, minWidth: 0 },
  header: { backgroundColor: colors.header },
  headerRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: 54,
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
  withBack: { paddingLeft: 4 },
  content: { gap: 12, paddingBottom: 32 },
  wide: { maxWidth: 1080 },
  clearOfFloating: { paddingBottom: 88 },
  floating: { position: "absolute", right: GUTTER, bottom: GUTTER },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.rule },
  footerContent: { gap: 8, paddingVertical: 10 },
}));
