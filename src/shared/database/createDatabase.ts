import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';

import type { Database } from './schema';

export type SqlValue = string | number | null;

/** Runs one SQL statement on an open SQLite connection and returns its rows. */
export type ExecuteSql = (sql: string, parameters: SqlValue[]) => Promise<unknown[]>;

// secure_delete overwrites deleted rows with zeros, so deleted text does not stay in the file.
const CONNECTION_PRAGMAS = ['pragma foreign_keys = on', 'pragma secure_delete = on'];

const createConnection = (executeSql: ExecuteSql): DatabaseConnection => ({
  executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
    rows: (await executeSql(sql, [...parameters] as SqlValue[])) as Row[],
  }),
  streamQuery: () => {
    throw new Error('The SQLite driver does not support streamQuery');
  },
});

const runStatement = async (connection: DatabaseConnection, sql: string): Promise<void> => {
  await connection.executeQuery(CompiledQuery.raw(sql));
};

const createDriver = (openConnection: () => Promise<ExecuteSql>): Driver => {
  let connection: DatabaseConnection;
  return {
    init: async () => {
      connection = createConnection(await openConnection());
      for (const pragma of CONNECTION_PRAGMAS) {
        await runStatement(connection, pragma);
      }
    },
    acquireConnection: async () => connection,
    beginTransaction: () => runStatement(connection, 'begin'),
    commitTransaction: () => runStatement(connection, 'commit'),
    // On a full disk SQLite rolls back by itself, and the explicit rollback then fails. Ignoring
    // that failure lets the caller receive the original error.
    rollbackTransaction: () => runStatement(connection, 'rollback').catch(() => {}),
    releaseConnection: async () => {},
    destroy: async () => {},
  };
};

/**
 * Creates a Kysely instance over one SQLite connection. Kysely calls `openConnection` before the
 * first query, again after a failed attempt, and serialises all statements and transactions.
 */
export const createDatabase = (openConnection: () => Promise<ExecuteSql>): Database =>
  new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(openConnection),
      createIntrospector: database => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
