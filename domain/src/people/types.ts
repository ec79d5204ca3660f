import type { Instant } from '../calendar';
import type { Id, Membership, Role, Stored } from '../records';

export interface Organisation extends Stored {
  name: string;
  timeZone: string;
  /** Weekdays that are not working days, from 0 for Sunday. */
  weekend: number[];
  createdAt: Instant;
}

export interface Department extends Stored {
  name: string;
  active: boolean;
}

/** What any colleague may know of a user. */
export interface Person extends Stored {
  displayName: string;
  role: Role;
  departmentIds: Id[];
  active: boolean;
}

export interface User extends Person {
  identitySubject: string;
}

/** The code is shown once and never stored in readable form, so a replayed reply lacks it. */
export interface InvitedUser extends User {
  inviteCode?: string;
}

export interface Me {
  membership: Membership | null;
  needsSetup: boolean;
  identity: string;
  displayName: string;
  /** Null without a membership. */
  organisation: Organisation | null;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface Session extends Me, Tokens {}

/** The reply to a device's light poll. */
export interface Pulse {
  /** Differs after a restore, which tells a device to drop its cache. */
  databaseId: Id;
  /** Differs whenever any record has changed. */
  cursor: string;
  now: Instant;
  membership: Membership;
}
