// expo-sqlite's async API over real SQLite (sql.js), with a disk that a test can read, replace and break.
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

const ready = initSqlJs();
const isWrite = (source) => !/^(SELECT|ROLLBACK|PRAGMA \w+$)/.test(source);

let connection = null;
let file = null;

export const disk = {
  /** Every statement run since the last reset, with its parameters. */
  log: [],
  /** Runs before each statement that writes. Throw from it to make the statement fail. */
  beforeWrite: null,

  /** The file as the next launch would find it. Closing the connection drops what was not committed. */
  cutPower() {
    // sql.js cannot export a file that is not a database, and then no statement can have changed it.
    if (connection && isReadable(connection)) file = connection.export();
    connection?.close();
    connection = null;
    return file;
  },
  reset(bytes = null) {
    disk.cutPower();
    file = bytes;
    disk.log = [];
    disk.beforeWrite = null;
  },
  /** Runs SQL behind the app's back and gives the rows. */
  async run(source, params = []) {
    return rowsOf(await connect(), source, params);
  },
};

function isReadable(database) {
  try {
    return database.exec("SELECT count(*) FROM sqlite_master").length > 0;
  } catch {
    return false;
  }
}

async function connect() {
  const { Database } = await ready;
  connection ??= new Database(file?.slice());
  return connection;
}

function rowsOf(database, source, params) {
  const [{ columns, values } = { values: [] }] = database.exec(source, params);
  return values.map((row) => Object.fromEntries(row.map((value, i) => [columns[i], value])));
}

export async function openDatabaseAsync() {
  const own = await connect();
  const run = async (source, params = []) => {
    if (isWrite(source)) disk.beforeWrite?.(source, params);
    if (connection !== own) throw new Error("Access to closed resource");
    disk.log.push({ source, params });
    return rowsOf(own, source, params);
  };
  return {
    execAsync: async (source) => void (await run(source)),
    prepareAsync: async (source) => ({
      async executeAsync(params) {
        const rows = await run(source, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
    closeAsync: async () => void (connection === own && disk.cutPower()),
  };
}

export async function deleteDatabaseAsync() {
  if (connection) throw new Error("Unable to delete the database that is currently open");
  if (!file) throw new Error("Database not found");
  file = null;
}
