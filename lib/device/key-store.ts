import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED } from "expo-secure-store";

const NAME = "database-key";

// `requireAuthentication` would lose the key when a fingerprint changes, and a this-device-only key would not
// follow the database to a new iPhone.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED };

export const loadKey = (): Promise<string | null> => getItemAsync(NAME, OPTIONS);

export const saveKey = (key: string): Promise<void> => setItemAsync(NAME, key, OPTIONS);

export const deleteKey = (): Promise<void> => deleteItemAsync(NAME, OPTIONS);
