type SqlValue = string | number | null;

export interface SqlReader {
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ changes: number }>;
}

export interface SqlConnection extends SqlWriter {
  closeAsync(): Promise<void>;
}

export interface Sqlite {
  /** Resolves once this copy of the app is the only one using the files. */
  claim(onHeldElsewhere: () => void): Promise<void>;
  open(name: string): Promise<SqlConnection>;
  /** The file must be closed. */
  remove(name: string): Promise<void>;
  /** Starts the app again if SQLite could not otherwise recover from a failure to open, and says so. */
  restartIfStalled(): boolean;
}
