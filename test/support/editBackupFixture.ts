import { set } from 'es-toolkit/compat';

import { readFixture } from './backupHelpers';

/**
 * Returns the text of a backup fixture with values set by path. A path starts with `file`, the id
 * of a record, or the state of a group of scheduled doses.
 */
export const editBackupFixture = (
  fileName: string,
  valueByPath: Record<string, unknown>,
): string => {
  const content = JSON.parse(readFixture(fileName));
  const roots: Record<string, unknown> = { file: content };
  for (const record of [...content.medication, ...content.note, ...(content.schedule ?? [])]) {
    roots[record.id] = record;
  }
  for (const group of content.doseEvent) {
    roots[group.idPrefix ? group.shared.state : 'unscheduled'] = group;
  }
  Object.entries(valueByPath).forEach(([path, value]) => set(roots, path, value));
  return JSON.stringify(content);
};
