import type { Logger } from '../../src/shared/services/logger';

type FakeLogger = Logger & { entries: { message: string; cause: unknown }[] };

export const createFakeLogger = (): FakeLogger => {
  const entries: FakeLogger['entries'] = [];
  return { entries, logError: (message, cause) => void entries.push({ message, cause }) };
};
