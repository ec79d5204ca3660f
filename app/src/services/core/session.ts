import type { Day } from '@hqms/domain/calendar';
import type { NewOrganisation, Organisation, SignIn } from '@hqms/domain/people';
import type { Membership, Occasion, Viewpoint } from '@hqms/domain/records';
import { useMemo } from 'react';
import type { Preferences, SessionState } from '../../redux';
import { useAppState, useData, useDerived } from './context';

export interface SessionActions {
  /** Checks that a server answers there. Null asks for the address again. */
  setServer: (address: string | null) => Promise<void>;
  signIn: (input: SignIn) => Promise<void>;
  setUp: (input: NewOrganisation) => Promise<void>;
  signOut: () => Promise<void>;
  /** Asks again whether the user has a membership. */
  reload: () => Promise<void>;
  /** Opens the device's data again, taking it over from another tab if need be. */
  takeOver: () => Promise<void>;
  setPreferences: (changes: Partial<Preferences>) => Promise<void>;
}

export function useSession(): SessionState & SessionActions {
  const { runtime } = useData();
  const state = useAppState(({ session }) => session);
  const actions = useMemo(
    (): SessionActions => ({
      setServer: (address) => runtime.setServer(address),
      signIn: (input) => runtime.signIn(input),
      setUp: (input) => runtime.setUp(input),
      signOut: () => runtime.signOut(),
      reload: () => runtime.reloadMe(),
      takeOver: () => runtime.start({ steal: true }),
      setPreferences: (changes) => runtime.setPreferences(changes),
    }),
    [runtime],
  );
  return useMemo(() => ({ ...state, ...actions }), [state, actions]);
}

/** Moves at midnight, and when the organisation or the user's role changes. */
export const VIEWPOINT = 'organisation';

export const useViewpoint = (): Viewpoint => useDerived([VIEWPOINT], (workspace) => workspace.viewpoint());

export const useActor = (): Membership => useDerived([VIEWPOINT], (workspace) => workspace.actor);

export const useToday = (): Day => useViewpoint().today;

export const useOrganisation = (): Organisation =>
  useDerived([VIEWPOINT], (workspace) => workspace.organisation);

/** For trying a rule while drawing, as in `refusalOf(() => rule(record, occasion()))`. */
export const useOccasion = (): (() => Occasion) =>
  useDerived([VIEWPOINT], (workspace) => () => workspace.occasion());

export const useIsOnline = (): boolean => useAppState(({ link }) => link.online);
