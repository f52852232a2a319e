import { closeDatabase, openDatabase } from "@/lib/db/open";

import { keychain } from "./native/secure-store";
import { disk } from "./native/sqlite";

/** Leaves no database and no key, as on a new install. */
export async function wipeStorage() {
  await closeDatabase();
  disk.reset();
  keychain.clear();
}

/** A new install's database, holding `records` if given. */
export async function freshDatabase(records) {
  await wipeStorage();
  const database = await openDatabase();
  if (records) await database.replaceAll(records);
  return database;
}

/** The database as the next launch finds it. */
export async function reopenDatabase() {
  await closeDatabase();
  return openDatabase();
}
