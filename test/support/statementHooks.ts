import { executeSqlJsStatement } from '../fakes/sqlJsDatabase';
import type { TestApp } from './backupHelpers';

type DatabaseOwner = Pick<TestApp, 'setStatementHook' | 'sqlJsHandle'>;

/** Fails every later statement that starts with `sqlPrefix`, as a full disk would. */
export const failStatements = (app: DatabaseOwner, sqlPrefix: string): void =>
  app.setStatementHook(sql => {
    if (sql.startsWith(sqlPrefix)) {
      throw new Error('database or disk is full');
    }
  });

/** Returns an array that receives the query plan steps of every later statement. */
export const recordPlanSteps = (app: DatabaseOwner): string[] => {
  const planSteps: string[] = [];
  app.setStatementHook((sql, parameters) => {
    const rows = executeSqlJsStatement(app.sqlJsHandle, `explain query plan ${sql}`, parameters);
    planSteps.push(...(rows as { detail: string }[]).map(({ detail }) => detail));
  });
  return planSteps;
};
