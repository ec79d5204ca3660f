import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import { linkSlice, type LinkState } from './linkSlice';
import { queueSlice, type QueueState } from './queueSlice';
import { sessionSlice, type SessionState } from './sessionSlice';

export interface AppState {
  session: SessionState;
  queue: QueueState;
  link: LinkState;
}

export type AppStore = Store<AppState>;

export function createAppStore(): AppStore {
  return configureStore({
    reducer: { session: sessionSlice.reducer, queue: queueSlice.reducer, link: linkSlice.reducer },
    // The default checks walk the whole queue on every action.
    middleware: () => new Tuple(),
    devTools: false,
  });
}
