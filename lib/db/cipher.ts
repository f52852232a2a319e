import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import { loadKey, saveKey } from "@/lib/device/key-store";

import { StorageError } from "./errors";

/** AES-256-GCM over JSON. The row's name is authenticated too, so a sealed value opens only in its own row. */
export interface Cipher {
  seal(name: string, value: unknown): Promise<string>;
  unseal<T>(name: string, sealed: string): Promise<T>;
}

/** The 12-byte nonce fills exactly 16 characters of base64, so the text can be cut there. */
const NONCE_CHARACTERS = 16;
const TAG_BYTES = 16;

const utf8 = (text: string): Uint8Array => new TextEncoder().encode(text);

// Android's `fromCombined` refuses base64, and both phones ignore the `encoding` option of `ciphertext`.
// Writing with `combined` and reading with `fromParts` behaves the same everywhere.
function cipherFor(key: AESEncryptionKey): Cipher {
  return {
    async seal(name, value) {
      const sealed = await aesEncryptAsync(utf8(JSON.stringify(value)), key, { additionalData: utf8(name) });
      return sealed.combined("base64");
    },
    async unseal(name, sealed) {
      try {
        const nonce = sealed.slice(0, NONCE_CHARACTERS);
        const parts = AESSealedData.fromParts(nonce, sealed.slice(NONCE_CHARACTERS), TAG_BYTES);
        return JSON.parse(new TextDecoder().decode(await aesDecryptAsync(parts, key, { additionalData: utf8(name) })));
      } catch (error) {
        throw new StorageError("damaged", error);
      }
    },
  };
}

/** Null when this device holds no key. */
export async function storedCipher(): Promise<Cipher | null> {
  const key = await loadKey();
  return key === null ? null : cipherFor(await AESEncryptionKey.import(key, "base64"));
}

/** Makes and stores a key. Anything sealed with the previous one is lost. */
export async function newCipher(): Promise<Cipher> {
  const key = await AESEncryptionKey.generate();
  await saveKey(await key.encoded("base64"));
  return cipherFor(key);
}
