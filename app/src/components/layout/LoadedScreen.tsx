import type { ReactNode } from 'react';
import type { Read } from '../../services/core';
import { ReadFallback } from '../lists/ReadStates';
import { Screen } from './Screen';

interface LoadedScreenProps<T> {
  read: Read<T>;
  /** The title until the record is there. */
  title: string;
  /** Gives the whole `Screen` or `FormScreen`. */
  children: (data: T) => ReactNode;
}

/** For a screen whose title or form needs its record. */
export function LoadedScreen<T>({ read, title, children }: LoadedScreenProps<T>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  return (
    <Screen title={title}>
      <ReadFallback read={read} />
    </Screen>
  );
}
