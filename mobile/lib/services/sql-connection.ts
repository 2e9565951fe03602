export type SqlValue = string | number | null | Uint8Array;

/** One open SQLite connection. Callers go through `Database`, which serialises access. */
export interface SqlConnection {
  executeScript: (script: string) => Promise<void>;
  /** Resolves to the number of rows changed. */
  runStatement: (statement: string, parameters: SqlValue[]) => Promise<number>;
  selectRows: <Row>(statement: string, parameters: SqlValue[]) => Promise<Row[]>;
}

/** Another browser tab holds the database. */
export class DatabaseInUseError extends Error {}
