export const doses = {} as const;
