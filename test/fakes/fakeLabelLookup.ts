import type { LabelLookup, LabelSuggestion } from '../../src/shared/services/labelLookup';

const LABELS: LabelSuggestion[] = [
  { name: 'Acetaminophen', strength: '500 mg' },
  { name: 'Amlodipine', strength: '5 mg' },
  { name: 'Amoxicillin', strength: '500 mg' },
  { name: 'Aspirin', strength: '81 mg' },
  { name: 'Atorvastatin', strength: '20 mg' },
  { name: 'Ibuprofen', strength: '200 mg' },
  { name: 'Ibuprofen and Famotidine' },
  { name: 'Levothyroxine', strength: '50 mcg' },
  { name: 'Lisinopril', strength: '10 mg' },
  { name: 'Metformin', strength: '500 mg' },
  { name: 'Metoprolol', strength: '25 mg' },
  { name: 'Omeprazole', strength: '20 mg' },
  { name: 'Prednisone' },
  { name: 'Warfarin', strength: '5 mg' },
].map((label, index) => ({ ...label, labelSetId: `label-set-${index}` }));

type FakeLabelLookup = LabelLookup & {
  /** The text of every search, in order. */
  queries: string[];
};

/** Creates a lookup that matches the search text against a fixed list of names. */
export const createFakeLabelLookup = (): FakeLabelLookup => {
  const queries: string[] = [];
  return {
    search: async text => {
      queries.push(text);
      return LABELS.filter(({ name }) => name.toLowerCase().includes(text.trim().toLowerCase()));
    },
    queries,
  };
};
