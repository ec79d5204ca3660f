import type { ReactElement } from 'react';
import { useSession } from '../services/core';
import { Workspace } from './Workspace';

export function Gate(): ReactElement | null {
  const { phase } = useSession();
  return phase === 'ready' ? <Workspace /> : null;
}
