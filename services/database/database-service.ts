export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeQuery(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

/** Keeps one SQLite file per account, so that accounts on one phone share no data. */
export interface DatabaseService {
  openConnection(userId: string): Promise<SqlConnection>;
  /** The account's connection must be closed first. */
  deleteDatabase(userId: string): Promise<void>;
}
