// expo-local-authentication on a phone with a face enrolled. A prompt stays open until a test answers it.
export const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };

const NEW_PHONE = { hasHardware: true, isEnrolled: true, hasPasscode: true, prompts: 0, answer: null };

/** `answer({ success: true })` closes the open prompt. */
export const biometrics = { ...NEW_PHONE, reset: () => Object.assign(biometrics, NEW_PHONE) };

export const hasHardwareAsync = async () => biometrics.hasHardware;
export const isEnrolledAsync = async () => biometrics.isEnrolled;

export async function getEnrolledLevelAsync() {
  if (!biometrics.hasPasscode) return SecurityLevel.NONE;
  return biometrics.isEnrolled ? SecurityLevel.BIOMETRIC_STRONG : SecurityLevel.SECRET;
}

export const authenticateAsync = jest.fn(async () => {
  if (!biometrics.hasPasscode) {
    return { success: false, error: process.env.EXPO_OS === "ios" ? "passcode_not_set" : "not_enrolled" };
  }
  biometrics.prompts++;
  const result = await new Promise((resolve) => (biometrics.answer = resolve));
  biometrics.answer = null;
  return result;
});
