import type { Cipher } from "./cipher";
import { failStorage, StorageError } from "./errors";
import type { Sqlite } from "./sqlite";

/** Named values, each sealed in a row of its own. Only the names are stored in the clear. */
export interface Vault {
  /** Rejects as damaged when a row is missing or was altered. */
  read<T>(name: string): Promise<T>;
  readMany<T>(names: readonly string[]): Promise<T[]>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
  transaction: Sqlite["transaction"];
}

export function vaultOf(sqlite: Sqlite, cipher: Cipher): Vault {
  async function readMany<T>(names: readonly string[]): Promise<T[]> {
    const rows = await sqlite.query<{ name: string; value: string }>(
      "SELECT name, value FROM sealed WHERE name IN (SELECT value FROM json_each(?))",
      [JSON.stringify(names)],
    );
    const sealed = new Map(rows.map(({ name, value }) => [name, value]));
    if (names.some((name) => !sealed.has(name))) throw new StorageError("damaged");
    return Promise.all(names.map((name) => cipher.unseal<T>(name, sealed.get(name)!)));
  }

  return {
    readMany,
    read: async <T>(name: string) => (await readMany<T>([name]))[0]!,
    async write(name, value) {
      const sealed = await cipher.seal(name, value).catch(failStorage);
      await sqlite.query("INSERT OR REPLACE INTO sealed (name, value) VALUES (?, ?)", [name, sealed]);
    },
    async remove(name) {
      await sqlite.query("DELETE FROM sealed WHERE name = ?", [name]);
    },
    clear: () => sqlite.exec("DELETE FROM sealed"),
    transaction: sqlite.transaction,
  };
}
