import { sql, type RawBuilder } from 'kysely';

/**
 * Builds a subquery whose value is the JSON text of an array, with one object for each row of
 * `rows`. One statement can then read a record with its children.
 */
export const selectJsonArray = <Row>(
  columns: readonly (keyof Row & string)[],
  rows: RawBuilder<unknown>,
): RawBuilder<string> => {
  const properties = sql.raw(columns.map(column => `'${column}', ${column}`).join(', '));
  return sql`(select json_group_array(json_object(${properties})) from (${rows}))`;
};
