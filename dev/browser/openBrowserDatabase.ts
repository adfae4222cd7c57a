import type { SqlDatabase, SqlValue } from '../../src/services/SqlDatabase';
import type { DatabaseCommand, DatabaseResponse } from './databaseProtocol';

declare global {
  /** Set by end-to-end tests that start from a prepared library. */
  var seedDatabaseUrl: string | undefined;
}

export async function openBrowserDatabase(): Promise<SqlDatabase> {
  // `npm run build:dev-assets` writes this script.
  const workerUrl = '/generated/databaseWorker.js';
  const worker = new Worker(workerUrl, { type: 'module' });

  function sendCommand(command: DatabaseCommand): Promise<unknown[]> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data }: MessageEvent<DatabaseResponse>) => {
        port1.close();
        if ('rows' in data) resolve(data.rows);
        else reject(new Error(data.errorMessage));
      };
      worker.postMessage(command, [port2]);
    });
  }

  async function query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return (await sendCommand({ type: 'exec', sql, parameters })) as Row[];
  }

  await sendCommand({ type: 'open', seedUrl: globalThis.seedDatabaseUrl });
  return {
    query,
    execute: async (sql) => void (await query(sql)),
    run: async (sql, parameters) => void (await query(sql, parameters)),
    close: async () => worker.terminate(),
  };
}
