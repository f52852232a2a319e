// A browser has no secure store, so the key is wrapped with a WebCrypto key that scripts cannot export.
import { del, get, set } from "idb-keyval";

const NAME = "database-key";

interface WrappedKey {
  wrapper: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  wrapped: ArrayBuffer;
}

export async function loadKey(): Promise<string | null> {
  const stored = await get<WrappedKey>(NAME);
  if (!stored) return null;
  const { wrapper, iv, wrapped } = stored;
  return new TextDecoder().decode(await crypto.subtle.decrypt({ name: "AES-GCM", iv }, wrapper, wrapped));
}

export async function saveKey(key: string): Promise<void> {
  const wrapper = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, ["encrypt", "decrypt"]);
  const iv = crypto.getRandomValues(new Uint8Array(12));
  const wrapped = await crypto.subtle.encrypt({ name: "AES-GCM", iv }, wrapper, new TextEncoder().encode(key));
  await set(NAME, { wrapper, iv, wrapped } satisfies WrappedKey);
}

export const deleteKey = (): Promise<void> => del(NAME);
