import { createContext } from 'react';

/** Tells a button that it is in a dock, and whether it shares the dock's whole width. */
export const InDockContext = createContext<'natural' | 'stretched' | null>(null);
