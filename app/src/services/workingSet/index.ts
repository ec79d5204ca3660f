import { isRefusal } from '../../api';
import type { Workspace } from '../../sync';
import { auditsSet } from './audits';
import { complaintsSet } from './complaints';
import { documentsSet } from './documents';
import { maintenanceSet } from './maintenance';
import { planningSet } from './planning';
import { standardsSet } from './standards';
import { trainingSet } from './training';

/** Training and documents come last, since their pages take longest. */
const SETS = [auditsSet, standardsSet, planningSet, complaintsSet, maintenanceSet, trainingSet, documentsSet];

/** What the user's role may not read is passed over. */
export async function fetchWorkingSet(workspace: Workspace): Promise<void> {
  for (const prefetch of SETS.flat()) {
    await prefetch(workspace).catch((error: unknown) => {
      if (!isRefusal(error, 'forbidden', 'notFound')) throw error;
    });
  }
}
