import { DatabaseSync } from 'node:sqlite';
import type { SqlDatabase, SqlValue } from '../../src/services/SqlDatabase';

/** Opens the SQLite file at `path`. Foreign keys start off, as they do in expo-sqlite. */
export async function openNodeDatabase(path = ':memory:'): Promise<SqlDatabase> {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    async execute(sql) {
      database.exec(sql);
    },
    async run(sql, parameters = []) {
      database.prepare(sql).run(...parameters);
    },
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const rows = database.prepare(sql).all(...parameters);
      // node:sqlite returns rows without a prototype; expo-sqlite returns plain objects.
      return Array.from(rows, (row) => ({ ...row }) as Row);
    },
    async close() {
      database.close();
    },
  };
}
