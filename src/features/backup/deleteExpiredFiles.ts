import { millisecondsInDay } from 'date-fns/constants';

import type { Services } from '../../shared/services/services';

/**
 * Deletes the cached copies of files that were shared or picked at least a day ago. The receiving
 * app can still be reading a newer one. A copy that is dated ahead by a wrong clock also expires.
 */
export const deleteExpiredFiles = ({
  clock,
  fileSystem,
}: Pick<Services, 'clock' | 'fileSystem'>): Promise<void> =>
  fileSystem.deleteCachedFiles(
    modifiedAt => Math.abs(clock.getNow() - modifiedAt) >= millisecondsInDay,
  );
