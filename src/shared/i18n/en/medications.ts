export const medications = {} as const;
