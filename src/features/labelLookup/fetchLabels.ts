// Metro evaluates this module at the first search, which keeps zod out of the app's start-up.
import { z } from 'zod';

const LABELS_URL = 'https://dailymed.nlm.nih.gov/dailymed/services/v2/spls.json';
const TIMEOUT_MS = 5000;

const labelsResponseSchema = z.object({
  data: z.array(z.object({ setid: z.string(), title: z.string() })),
});

export const fetchLabels = async (drugName: string) => {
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
