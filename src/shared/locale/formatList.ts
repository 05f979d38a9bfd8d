/** Joins `items` with commas and no conjunction, which is correct in every supported language. */
export const formatList = (items: string[]): string => items.join(', ');
