import type { Sqlite } from "./sqlite";
import type { Vault } from "./vault";

export type Migration = (sqlite: Sqlite, vault: Vault) => Promise<void>;

/** The first takes an empty file to format 1, the second would take format 1 to 2. Never edit a released one. */
export const MIGRATIONS: Migration[] = [
  // Values are base64 text, because expo-sqlite's web build returns wrong bytes for a BLOB.
  (sqlite) => sqlite.exec("CREATE TABLE sealed (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)"),
];

/** 0 for a file that has never been set up. */
export async function formatOf(sqlite: Sqlite): Promise<number> {
  const [row] = await sqlite.query<{ user_version: number }>("PRAGMA user_version");
  return row!.user_version;
}

/** Call inside a transaction, so that the format number and the data change together. */
export async function migrate(sqlite: Sqlite, vault: Vault, from: number): Promise<void> {
  for (const migration of MIGRATIONS.slice(from)) await migration(sqlite, vault);
  await sqlite.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
