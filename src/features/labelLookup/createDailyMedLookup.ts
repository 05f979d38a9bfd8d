import { z } from 'zod';

import type { LabelLookup } from '../../shared/services/labelLookup';
import { formatLabelName } from './formatLabelName';
import { rankSuggestions } from './rankSuggestions';

const LABELS_URL = 'https://dailymed.nlm.nih.gov/dailymed/services/v2/spls.json';
const TIMEOUT_MS = 5000;

const labelsResponseSchema = z.object({
  data: z.array(z.object({ setid: z.string(), title: z.string() })),
});

const fetchLabels = async (drugName: string) => {
  const abortController = new AbortController();
  const timeout = setTimeout(() => abortController.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${LABELS_URL}?drug_name=${encodeURIComponent(drugName)}`, {
      credentials: 'omit',
      signal: abortController.signal,
    });
    if (!response.ok) {
      throw new Error(`DailyMed responded with status ${response.status}`);
    }
    return labelsResponseSchema.parse(await response.json()).data;
  } finally {
    clearTimeout(timeout);
  }
};

type DailyMedLookupOptions = {
  isConnected: () => Promise<boolean>;
};

export const createDailyMedLookup = ({ isConnected }: DailyMedLookupOptions): LabelLookup => ({
  search: async text => {
    const query = text.trim();
    if (query === '' || !(await isConnected())) {
      return [];
    }
    const labels = await fetchLabels(query);
    return rankSuggestions(
      labels.map(({ setid, title }) => ({ name: formatLabelName(title), labelSetId: setid })),
      query,
    );
  },
});
