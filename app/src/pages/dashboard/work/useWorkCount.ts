import { useWorkLists, waitingIn } from './useWorkLists';

/** The count on the Dashboard's tab. */
export const useWorkCount = (): number => waitingIn(useWorkLists({ withRows: false }));
