import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { claimStorage } from "@/lib/device/storage-claim";

import { failStorage, StorageError } from "./errors";

const FILE_NAME = "records.db";

/** One connection. Every method rejects with a `StorageError`, and callers must not overlap transactions. */
export interface Sqlite {
  exec(source: string): Promise<void>;
  query<Row>(source: string, params?: string[]): Promise<Row[]>;
  transaction<T>(work: () => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

const ignore = (): void => {};

export async function connect(): Promise<Sqlite> {
  if (!(await claimStorage().catch(failStorage))) throw new StorageError("otherTab");
  const db = await openDatabaseAsync(FILE_NAME).catch(failStorage);
  const exec = (source: string): Promise<void> => db.execAsync(source).catch(failStorage);

  // When a statement fails, so does finalizing it, and on a full disk so does ROLLBACK. expo-sqlite's `runAsync`
  // and `withTransactionAsync` report that second error, which hides the cause.
  return {
    exec,
    async query<Row>(source: string, params: string[] = []) {
      const statement = await db.prepareAsync(source).catch(failStorage);
      try {
        return await (await statement.executeAsync<Row>(params)).getAllAsync();
      } catch (error) {
        return failStorage(error);
      } finally {
        await statement.finalizeAsync().catch(ignore);
      }
    },
    async transaction(work) {
      try {
        await exec("BEGIN IMMEDIATE");
        const result = await work();
        await exec("COMMIT");
        return result;
      } catch (error) {
        await exec("ROLLBACK").catch(ignore);
        throw error;
      }
    },
    close: () => db.closeAsync().catch(failStorage),
  };
}

/** Connects first, because deleting a file that does not exist is an error and another tab may be using it. */
export async function deleteFile(): Promise<void> {
  await (await connect()).close();
  await deleteDatabaseAsync(FILE_NAME).catch(failStorage);
}
