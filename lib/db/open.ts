import { deleteKey } from "@/lib/device/key-store";
import { createQueue } from "@/lib/services/queue";
import type { Records } from "@/lib/services/records/books";
import { EMPTY_SETUP } from "@/lib/services/records/defaults";
import { NEW_DEVICE } from "@/lib/services/records/device-state";

import { type Cipher, newCipher, storedCipher } from "./cipher";
import type { Database, OnProgress } from "./contract";
import { databaseOf } from "./database";
import { failStorage, StorageError } from "./errors";
import { formatOf, migrate, MIGRATIONS } from "./migrations";
import { connect, deleteFile, type Sqlite } from "./sqlite";
import { readState, type State, writeRecords } from "./state";
import { type Vault, vaultOf } from "./vault";

type Loaded = [Vault, State];

const enqueue = createQueue();
let current: { sqlite: Sqlite; database: Database } | null = null;

/** Sets the file up to hold `records`, in one transaction with dropping whatever it held. */
async function create(sqlite: Sqlite, cipher: Cipher, records: Records, onProgress?: OnProgress): Promise<Loaded> {
  const vault = vaultOf(sqlite, cipher);
  return sqlite.transaction(async () => {
    await sqlite.exec("DROP TABLE IF EXISTS sealed");
    await migrate(sqlite, vault, 0);
    return [vault, await writeRecords(vault, records, NEW_DEVICE, onProgress)];
  });
}

async function load(sqlite: Sqlite): Promise<Loaded> {
  const format = await formatOf(sqlite);
  if (format > MIGRATIONS.length) throw new StorageError("newerFormat");
  const cipher = await storedCipher();
  if (format < 1) {
    const tables = await sqlite.query("SELECT name FROM sqlite_master");
    if (tables.length > 0) throw new StorageError("damaged");
    return create(sqlite, cipher ?? (await newCipher()), { setup: EMPTY_SETUP, entries: [] });
  }
  if (!cipher) throw new StorageError("missingKey");
  const vault = vaultOf(sqlite, cipher);
  if (format === MIGRATIONS.length) return [vault, await readState(vault)];
  // Reading inside the transaction undoes a migration whose result cannot be read.
  return sqlite.transaction(async () => {
    await migrate(sqlite, vault, format);
    return [vault, await readState(vault)];
  });
}

async function start(prepare: (sqlite: Sqlite) => Promise<Loaded>): Promise<Database> {
  const sqlite = await connect();
  try {
    current = { sqlite, database: databaseOf(...(await prepare(sqlite)), enqueue) };
    return current.database;
  } catch (error) {
    // The first failure is the one to report.
    await sqlite.close().catch(() => {});
    return failStorage(error);
  }
}

async function stop(): Promise<void> {
  const closing = current;
  current = null;
  await closing?.sqlite.close();
}

/** The app's one database. When it cannot be read, this rejects with a `StorageError` and changes nothing. */
export function openDatabase(): Promise<Database> {
  return enqueue(async () => current?.database ?? start(load));
}

/** Waits for pending work, then lets go of the file. */
export function closeDatabase(): Promise<void> {
  return enqueue(stop);
}

/** Deletes the file and its key. The file goes first, so an interruption cannot leave data without a key. */
export function eraseDatabase(): Promise<void> {
  return enqueue(async () => {
    await stop();
    await deleteFile();
    await deleteKey().catch(failStorage);
  });
}

/** The old rows stay until the new ones are all written, unless the file's own structure is broken. */
async function rebuild(records: Records, onProgress?: OnProgress): Promise<void> {
  const prepare = async (sqlite: Sqlite): Promise<Loaded> => {
    const cipher = (await storedCipher().catch(() => null)) ?? (await newCipher());
    return create(sqlite, cipher, records, onProgress);
  };
  await stop();
  await start(prepare).catch(async (error: StorageError) => {
    if (error.problem !== "damaged") throw error;
    await deleteFile();
    await start(prepare);
  });
}

/** Puts `records` in place of what is stored, even when that cannot be read. Call `openDatabase` again afterward. */
export async function restoreDatabase(records: Records, onProgress?: OnProgress): Promise<void> {
  try {
    if (current) return void (await current.database.replaceAll(records, onProgress));
  } catch (error) {
    if ((error as StorageError).problem !== "damaged") throw error;
  }
  await enqueue(() => rebuild(records, onProgress));
}
