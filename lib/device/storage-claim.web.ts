/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let claimed = false;

/**
 * Whether this tab may use the database, which it then holds until it closes. SQLite's worker never recovers from
 * finding its files in use, so this is asked before the worker starts.
 */
export async function claimStorage(): Promise<boolean> {
  claimed ||= await new Promise<boolean>((resolve, reject) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve(true));
    const signal = AbortSignal.timeout(WAIT_MS);
    navigator.locks
      .request("database", { signal }, holdForever)
      .catch((error) => (signal.aborted ? resolve(false) : reject(error)));
  });
  // Asks the browser not to clear the data when space runs low. Firefox prompts, so the answer is not awaited.
  if (claimed) void navigator.storage.persist();
  return claimed;
}
