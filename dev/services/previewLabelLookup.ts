import { delay } from 'es-toolkit';

import type { LabelLookup } from '../../src/shared/services/labelLookup';
import { createFakeLabelLookup } from '../../test/fakes/fakeLabelLookup';
import { getSettings } from '../previewSettings';

const RESPONSE_DELAY_MS = 3000;

const fixedListLookup = createFakeLabelLookup();

export const previewLabelLookup: LabelLookup = {
  search: async text => {
    const { lookupMode } = getSettings();
    if (lookupMode === 'fail') {
      throw new TypeError('Network request failed');
    }
    if (lookupMode === 'refuse') {
      throw new Error('The label lookup responded with status 429');
    }
    if (lookupMode === 'delay') {
      await delay(RESPONSE_DELAY_MS);
    }
    return fixedListLookup.search(text);
  },
};
