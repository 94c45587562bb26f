import { createContext } from 'react';

/** Holds `registerOpenSheet()`, which returns the function that unregisters the sheet. */
export const SheetContext = createContext(null);
