import { once } from "node:events";
import { Worker } from "node:worker_threads";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from "kysely";
import { SQLITE_GRAMMAR } from "./sqlite";

type Answer<Row> = { rows: Row[] } | { failure: string };

class ReadThread implements DatabaseConnection {
  #worker: Worker | undefined;

  constructor(private readonly file: string) {}

  #start(): Worker {
    const script = new URL("./read-thread.mjs", import.meta.url);
    const worker = new Worker(script, { workerData: this.file, execArgv: [] });
    // The query under way fails with the error, and the next one starts a new thread.
    return worker.on("error", () => (this.#worker = undefined));
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    this.#worker ??= this.#start();
    this.#worker.postMessage({ sql, parameters });
    const [answer] = (await once(this.#worker, "message")) as [Answer<Row>];
    if ("failure" in answer) throw new Error(answer.failure);
    return answer;
  }

  streamQuery(): never {
    throw new Error("Read a page at a time instead");
  }

  async stop(): Promise<void> {
    if (!this.#worker) return;
    this.#worker.postMessage(null);
    await once(this.#worker, "exit");
  }
}

/** Read-only connections to a SQLite file, each on a thread that starts when it is first needed. */
class ReadThreads implements Driver {
  readonly #idle: ReadThread[];
  readonly #waiting: ((thread: ReadThread) => void)[] = [];

  constructor(
    file: string,
    private readonly size: number
  ) {
    this.#idle = Array.from({ length: size }, () => new ReadThread(file));
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<ReadThread> {
    return this.#idle.pop() ?? new Promise((take) => this.#waiting.push(take));
  }

  async releaseConnection(thread: ReadThread): Promise<void> {
    const take = this.#waiting.shift();
    if (take) take(thread);
    else this.#idle.push(thread);
  }

  async beginTransaction(thread: ReadThread): Promise<void> {
    await thread.executeQuery(CompiledQuery.raw("begin"));
  }

  async commitTransaction(thread: ReadThread): Promise<void> {
    await thread.executeQuery(CompiledQuery.raw("commit"));
  }

  async rollbackTransaction(thread: ReadThread): Promise<void> {
    await thread.executeQuery(CompiledQuery.raw("rollback"));
  }

  async destroy(): Promise<void> {
    const threads = Array.from({ length: this.size }, () => this.acquireConnection());
    for (const thread of threads) await (await thread).stop();
  }
}

export function readThreadsDialect(file: string, size: number): Dialect {
  return { ...SQLITE_GRAMMAR, createDriver: () => new ReadThreads(file, size) };
}
