import type { SqlValue } from '../../src/services/SqlDatabase';

export type DatabaseCommand =
  | { type: 'open'; /** A SQLite file to start from when the browser has no database yet. */ seedUrl?: string }
  | { type: 'exec'; sql: string; parameters?: SqlValue[] };

export type DatabaseResponse = { rows: unknown[] } | { errorMessage: string };
