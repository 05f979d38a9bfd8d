/** Keeps one statement under SQLite's limit of 32,766 parameters. */
export const ROWS_PER_INSERT = 500;
