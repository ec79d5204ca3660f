import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';

/** How far the tab bar, or a dock without one, floats above the window's lower edge. */
export const useFloatingGap = (): number => Math.max(useSafeAreaInsets().bottom, space.card);

export const ClearanceContext = createContext<number>(space.card);

/** The padding under a screen's own scrolling content that keeps its end clear of the tab bar and dock. */
export const useBottomClearance = (): number => useContext(ClearanceContext);
