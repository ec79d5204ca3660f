import type { Me } from '@hqms/domain/people';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SessionPhase =
  | 'starting'
  /** The device's storage could not be opened. */
  | 'storageFailed'
  /** Another browser tab holds the queue. */
  | 'otherTab'
  | 'needsServer'
  | 'signedOut'
  | 'noMembership'
  | 'needsSetup'
  | 'ready';

export interface Preferences {
  /** Null follows the device. */
  language: string | null;
}

export interface SessionState {
  phase: SessionPhase;
  server: string | null;
  me: Me | null;
  /** True when the server ended the sign-in, not the user. */
  expired: boolean;
  preferences: Preferences;
}

const initialState: SessionState = {
  phase: 'starting',
  server: null,
  me: null,
  expired: false,
  preferences: { language: null },
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    changed: (session, { payload }: PayloadAction<Partial<SessionState>>) => ({ ...session, ...payload }),
  },
});
