import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the pane that holds `part` until it shows. */
export const RevealContext = createContext<((part: View) => void) | null>(null);
