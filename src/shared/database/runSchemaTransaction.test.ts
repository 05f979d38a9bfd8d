import { sql } from 'kysely';
import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../../../test/fakes/sqlJsDatabase';
import { executeStatements } from './executeStatements';
import { runSchemaTransaction } from './runSchemaTransaction';
import type { Database } from './schema';

let database: Database;

beforeEach(async () => {
  database = createSqlJsDatabase(new (await initSqlJs()).Database());
  await executeStatements(database, [
    'create table medication (id text primary key)',
    'create table dose (medicationId text references medication (id) on delete cascade)',
    "insert into medication values ('metformin')",
    "insert into dose values ('metformin')",
  ]);
});

const runStatements = (statements: string[]) =>
  runSchemaTransaction(database, transaction => executeStatements(transaction, statements));

const listDoses = async () => (await sql`select * from dose`.execute(database)).rows;

const REBUILD_STATEMENTS = [
  'create table newMedication (id text primary key, purpose text)',
  'insert into newMedication (id) select id from medication',
  'drop table medication',
  'alter table newMedication rename to medication',
];

it('keeps the children of a rebuilt parent table', async () => {
  await runStatements(REBUILD_STATEMENTS);

  expect(await listDoses()).toEqual([{ medicationId: 'metformin' }]);
});

it('rolls back a change that leaves a child without its parent', async () => {
  await expect(runStatements(['delete from medication'])).rejects.toThrow(
    'dose refers to a missing medication',
  );

  expect(await database.selectFrom('medication').select('id').execute()).toHaveLength(1);
});

it.each([
  ['a commit', REBUILD_STATEMENTS],
  ['a rollback', ['invalid statement']],
])('cascades deletions again after %s', async (_, statements) => {
  await Promise.allSettled([runStatements(statements)]);

  await database.deleteFrom('medication').execute();

  expect(await listDoses()).toEqual([]);
});

it('runs a concurrent statement only after foreign keys are enforced again', async () => {
  await Promise.all([
    runStatements(REBUILD_STATEMENTS),
    database.deleteFrom('medication').execute(),
  ]);

  expect(await listDoses()).toEqual([]);
});
