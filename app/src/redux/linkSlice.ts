import type { Instant } from '@hqms/domain/calendar';
import type { Id } from '@hqms/domain/records';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** How things stand between the device, its disk and the server. */
export interface LinkState {
  /** Whether our server answered the last request. */
  online: boolean;
  /** Sending is taking more than a moment, or has failed and will be tried again. */
  stalled: boolean;
  lastSyncAt: Instant | null;
  storageFull: boolean;
  /** Stored changes in a format that this version of the app cannot read. They are left as they are. */
  unreadable: number;
  /** The entry whose conflict the user chose to decide later. */
  postponed: Id | null;
}

export const initialLink: LinkState = {
  online: true,
  stalled: false,
  lastSyncAt: null,
  storageFull: false,
  unreadable: 0,
  postponed: null,
};

export const linkSlice = createSlice({
  name: 'link',
  initialState: initialLink,
  reducers: {
    changed(link, { payload }: PayloadAction<Partial<LinkState>>) {
      Object.assign(link, payload);
    },
  },
});
