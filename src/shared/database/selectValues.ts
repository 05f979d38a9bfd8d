import { sql } from 'kysely';

/** Passes `values` as one parameter, because SQLite limits their number. */
export const selectValues = (values: (string | number)[]) =>
  sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
