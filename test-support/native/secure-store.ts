// expo-secure-store over a map that a test can read and change.
export const keychain = new Map();

export const WHEN_UNLOCKED = 5;

export const getItemAsync = jest.fn(async (name) => keychain.get(name) ?? null);
export const setItemAsync = jest.fn(async (name, value) => void keychain.set(name, value));
export const deleteItemAsync = jest.fn(async (name) => void keychain.delete(name));
