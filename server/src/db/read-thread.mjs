// A thread of `ReadThreads`. It is JavaScript because a thread starts without the TypeScript loader.
import { parentPort, workerData } from "node:worker_threads";
import Database from "better-sqlite3";

const database = new Database(workerData, { readonly: true });
database.pragma("temp_store = MEMORY");

function answer({ sql, parameters }) {
  try {
    const statement = database.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    statement.run(parameters);
    return { rows: [] };
  } catch (error) {
    return { failure: error.message };
  }
}

parentPort.on("message", (query) => {
  if (query) return parentPort.postMessage(answer(query));
  database.close();
  parentPort.close();
});
