import { createContext } from 'react';

/** Tells a button that it is in a dock. */
export const InDockContext = createContext(false);

/** Tells a button that it shares out the width of its line. */
export const StretchContext = createContext(false);
