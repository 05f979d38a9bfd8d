export type LabelSuggestion = {
  name: string;
  strength?: string;
  labelSetId?: string;
};

export type LabelLookup = {
  /** Resolves to an empty list when offline. Rejects on a timeout or a failed request. */
  search: (text: string) => Promise<LabelSuggestion[]>;
};
