import type { PreviousAudit } from '@hqms/domain/audits';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { RoundController } from './controller';
import type { ViewState } from './view';

/** What all rows share. It must not change with an answer, or they would all redraw. */
export interface Round {
  controller: RoundController;
  /** The audit is in progress, and this user may run it. */
  isLive: boolean;
  /** The audit is not yet final, and this user may raise actions on its findings. */
  takesActions: boolean;
  /** A question fits beside its answers. */
  isRoomy: boolean;
  /** The audit is completed or closed, so its score is no longer provisional. */
  isScored: boolean;
  standardCode: string;
  previous: PreviousAudit | null;
}

export const RoundContext = createContext<Round | null>(null);

export function useRound(): Round {
  const round = useContext(RoundContext);
  if (!round) throw new Error('This may be used only within the round’s screen.');
  return round;
}

/** Redraws its caller only when what `select` picks has changed. */
export function useView<T>(select: (state: ViewState) => T): T {
  const { view } = useRound().controller;
  return useSyncExternalStore(view.subscribe, () => select(view.state));
}
