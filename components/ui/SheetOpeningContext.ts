import { createContext } from 'react';

/** True inside a sheet until its presentation has finished. */
export const SheetOpeningContext = createContext(false);
