import { useWindowDimensions } from 'react-native';
import { breakpoints, space } from './values';

export interface Layout {
  width: number;
  isPhone: boolean;
  /** A list and its detail fit side by side. */
  isWide: boolean;
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isPhone = width < breakpoints.phone;
  return { width, isPhone, isWide: width >= breakpoints.wide, gutter: isPhone ? space.card : space.gutter };
}
