import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type Toast, useFeedback } from "@/lib/store/feedback";
import { GUTTER, themedStyles } from "@/lib/theme/theme";

import { Covered } from "./Covered";
import { Dialog } from "./Dialog";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TOAST_MS = 5000;
const ERROR_TOAST_MS = 9000;

/** Above the tab bar and beside the floating button. It takes no touches, so it never holds up the next entry. */
function ToastBar({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useFeedback.setState({ toast: null }), toast.isError ? ERROR_TOAST_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role={toast.isError ? "alert" : "status"} style={[styles.toastArea, { bottom: bottom + 76 }]}>
      <View style={styles.toast}>
        <Icon name={toast.isError ? "alert-circle" : "checkmark-circle"} color="gold" />
        <Text variant="small" color="onNavy">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

/** Shows the toasts and questions of `lib/store/feedback` over its children. */
export function Feedback({ children }: { children: ReactNode }): ReactNode {
  const { toast, question } = useFeedback();
  return (
    <>
      <Covered when={question !== null}>{children}</Covered>
      {toast && <ToastBar toast={toast} />}
      {question && <Dialog {...question} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  toastArea: { position: "absolute", left: GUTTER, right: 80, alignItems: "center", pointerEvents: "none" },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    width: "100%",
    maxWidth: 480,
    padding: 12,
    backgroundColor: colors.navy,
    borderWidth: 1,
    borderColor: colors.gold,
  },
}));
