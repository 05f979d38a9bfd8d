import type { LabelLookup } from '../../shared/services/labelLookup';
import { fetchLabels } from './fetchLabels';
import { formatLabelName } from './formatLabelName';
import { rankSuggestions } from './rankSuggestions';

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
