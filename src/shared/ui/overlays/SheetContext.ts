import { createContext } from 'react';

/** Null outside a sheet. */
export const SheetContext = createContext<{ title: string; onClose: () => void } | null>(null);
