import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from "expo-local-authentication";
import { Platform } from "react-native";

/** What iOS and Android answer when the phone has no passcode. They also give these for other reasons. */
const NO_PASSCODE_ERRORS = ["passcode_not_set", "not_enrolled", "not_available"];

/** Why the lock cannot be turned on, or null if it can. */
export async function lockObstacle(): Promise<string | null> {
  if (Platform.OS === "web") return "The lock works in the phone app. It isn't available in a browser.";
  if (!(await hasHardwareAsync())) {
    // iOS also answers this way once the user has refused Face ID to the app.
    return "This phone has no face or fingerprint unlock, or its settings don't let this app use it.";
  }
  return (await isEnrolledAsync()) ? null : "Set up face or fingerprint unlock in your phone's settings first.";
}

/** Asks for a face or fingerprint. The phone itself falls back to its passcode. */
export async function authenticate(promptMessage: string): Promise<"passed" | "failed" | "noPasscode"> {
  try {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) return "passed";
    const hasNoPasscode =
      NO_PASSCODE_ERRORS.includes(result.error) && (await getEnrolledLevelAsync()) === SecurityLevel.NONE;
    return hasNoPasscode ? "noPasscode" : "failed";
  } catch {
    return "failed";
  }
}
